import { test as baseTest, expect } from "@playwright/test";

import { createAppDriver } from "./appDriver";

// Messages that come from libraries or the browser, whatever our code does.
const IGNORED_MESSAGES = [
    /props\.pointerEvents is deprecated/,
    /"(text)?shadow\*" style props are deprecated/i,
    /`useNativeDriver` is not supported/,
    /Reduced motion setting is enabled/,
    /GL Driver Message/
];

export const test = baseTest.extend({
    // A Monday. The clock runs from here.
    startTime: ["2027-01-11T12:00:00Z", { option: true }],
    screenSize: [{ width: 360, height: 800 }, { option: true }],
    photoDirectory: [undefined, { option: true }],

    /** Patterns of console errors that the test provokes; push to it. */
    // eslint-disable-next-line no-empty-pattern
    expectedMessages: ({}, provide) => provide([]),

    /** A page that fails its test on any console error or warning. */
    page: async ({ page, startTime, screenSize, expectedMessages }, provide) => {
        const messages = [];
        page.on("pageerror", (error) => messages.push(error.stack));
        page.on("console", (message) => {
            if (["error", "warning"].includes(message.type())) {
                messages.push(message.text());
            }
        });
        // Left unconnected, so that an edit to the source does not reload the page.
        await page.routeWebSocket(/\/(hot|message)$/, () => {});
        await page.addInitScript(
            (options) => {
                window.previewOptions = options;
            },
            { screenSize, clockOffsetMs: Date.parse(startTime) - Date.now() }
        );

        await provide(page);

        const patterns = [...IGNORED_MESSAGES, ...expectedMessages];
        const unexpectedMessages = messages.filter(
            (message) => !patterns.some((pattern) => pattern.test(message))
        );
        expect(unexpectedMessages, "console errors and warnings").toEqual([]);
    },

    app: ({ page, photoDirectory }, provide) =>
        provide(createAppDriver({ page, photoDirectory }))
});

/** Runs `openChooser`, and answers the file chooser with `{ name, bytes }` files. */
export const chooseFiles = async (page, openChooser, files) => {
    const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        openChooser()
    ]);
    await chooser.setFiles(
        files.map(({ name, bytes }) => ({
            name,
            mimeType: "application/octet-stream",
            buffer: Buffer.from(bytes)
        }))
    );
};

export { expect };
