import { fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates } from "./renderApp";

// A query by label is several times faster than one by role and name.
export const pressControl = async (role, label) => {
    const control = await screen.findByLabelText(label);
    expect(control.props.role ?? control.props.accessibilityRole).toBe(role);
    fireEvent.press(control);
    await flushUpdates();
};

export const pressButton = (label) => pressControl("button", label);

export const enterName = (name) =>
    fireEvent.changeText(screen.getByLabelText("Name"), name);
