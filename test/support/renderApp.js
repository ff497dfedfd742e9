import MockNativeMethods from "@react-native/jest-preset/jest/MockNativeMethods";
import { act, cleanupAsync, configure, render } from "@testing-library/react-native";
import { delay } from "es-toolkit";
import { router } from "expo-router";

import App from "@/App";

import { createTestStore } from "./testStore";

// The tab navigator sets state on a timer after each transition.
const TAB_TRANSITION_MS = 60;

// `findBy` queries and `waitFor` give up after 1 s by default, too soon for a slow machine.
configure({ asyncUtilTimeout: 20000 });

// The library's own cleanup lets timers update the app outside `act` before it unmounts.
afterEach(cleanupAsync);

// Jest has no require.context. The testing library's index would also mock Reanimated.
jest.mock("@/routeContext", () => ({
    routeContext: require("expo-router/build/testing-library/mock-config").getMockContext(
        "./app"
    )
}));

// A dropdown opens only once it has measured itself.
MockNativeMethods.measureInWindow.mockImplementation((callback) =>
    callback(0, 100, 400, 56)
);

/** Lets pending service calls and the renders that follow them finish. */
export const flushUpdates = () => act(() => new Promise(setImmediate));

/**
 * Renders the whole app with its real routes, and navigates from the Albums tab to
 * `initialUrl`. Without `store`, one is started by `createTestStore(options)`.
 */
export const renderApp = async ({ initialUrl = "/", ...options } = {}) => {
    const testApp = options.store ? options : await createTestStore(options);
    render(<App store={testApp.store} services={testApp.services} />);
    await flushUpdates();
    if (initialUrl !== "/") {
        act(() => router.navigate(initialUrl));
        await flushUpdates();
    }
    await act(() => delay(TAB_TRANSITION_MS));
    return testApp;
};
