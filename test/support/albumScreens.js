import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { flushUpdates } from "./renderApp";
import { followTestDirectory } from "./scenarios";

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
export const addFollowedAlbum = (app, files) =>
    followTestDirectory(app, files, { name: "Camera roll" });
