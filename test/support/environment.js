const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

const STACK_FRAME_COUNT = 20;

/** Starts each test file in UTC and exposes `global.setTimeZone(ianaName)`. */
module.exports = class Environment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        // Tests get a copy of process.env, so only this realm can change the zone.
        this.global.setTimeZone = (timeZone) => {
            process.env.TZ = timeZone;
        };
        this.global.setTimeZone("UTC");
        // React captures a stack for every element, and Jest's limit is 100 frames.
        this.global.Error.stackTraceLimit = STACK_FRAME_COUNT;
    }
};
