import { format } from "node:util";

// Timers of the navigator and of Reanimated fire between two `act` scopes whenever the
// machine is slow enough, so this warning does not indicate a defect.
const TIMING_DEPENDENT_MESSAGE = /inside a test was not wrapped in act/;

const messages = [];

// A test that provokes a message replaces the method with `jest.spyOn`.
for (const methodName of ["error", "warn"]) {
    console[methodName] = (...args) => messages.push(format(...args));
}

afterEach(() => {
    const unexpectedMessages = messages
        .splice(0)
        .filter((message) => !TIMING_DEPENDENT_MESSAGE.test(message));
    if (unexpectedMessages.length > 0) {
        throw new Error(
            `Unexpected console output:\n\n${unexpectedMessages.join("\n\n")}`
        );
    }
});
