import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createAlbum } from "@/operations/albums";
import { rescanAlbum } from "@/operations/import/rescan";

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

/** Returns the labels of the mounted cells of an album's grid. */
export const getCellLabels = () =>
    screen
        .queryAllByLabelText(/^Picture \d+$/)
        .map(({ props }) => props.accessibilityLabel);

/** Moves the app to the background and back. */
export const reopenApp = async () => {
    const { calls, results } = AppState.addEventListener.mock;
    const listeners = calls
        .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
        .map(([, listener]) => listener);

    for (const appState of ["background", "active"]) {
        act(() => listeners.forEach((listener) => listener(appState)));
        await flushUpdates();
    }
};

/** Creates the album "Camera roll", which follows a directory "Camera" holding `files`. */
export const addFollowedAlbum = async ({ store, services }, files) => {
    services.directories.addFiles("Camera", files);
    const directory = services.directories.grantAccess("Camera");
    const albumId = await store.dispatch(createAlbum({ name: "Camera roll", directory }));
    await store.dispatch(rescanAlbum(albumId));
    return albumId;
};
