import path from "node:path";

import { findAccessibilityViolations } from "../../test/e2e/support/accessibility";
import { expect, test } from "../../test/e2e/support/fixtures";
import { appendCapture } from "./captureIndex";

// Animations that run in JavaScript do not report their end.
const SETTLE_TIME_MS = 350;

const waitUntilSettled = async (page) => {
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.evaluate(() =>
        Promise.allSettled([
            document.fonts.ready,
            ...[...document.images]
                .filter((image) => image.loading !== "lazy")
                .map((image) => image.decode())
        ])
    );
};

/** Declares a scenario. It calls `capture(stateName)` in each state that it reaches. */
export const scenario = test.extend({
    captureOptions: [undefined, { option: true }],

    capture: async ({ page, viewport, captureOptions }, provide, testInfo) => {
        const { themes, runsAxe, outputDirectory, temporaryDirectory } = captureOptions;
        const feature = path.basename(testInfo.file, ".js");
        const { width } = viewport;

        const saveScreenshot = async (stateName, theme) => {
            const fileName = `${stateName.replace(/\W+/g, "-")}-${theme}-${width}.png`;
            const filePath = path.join(outputDirectory, feature, fileName);
            await page.screenshot({ path: filePath, animations: "disabled" });
            appendCapture(temporaryDirectory, {
                feature,
                stateName,
                theme,
                width,
                filePath
            });
        };

        await provide(async (stateName) => {
            for (const theme of themes) {
                await page.emulateMedia({ colorScheme: theme });
                await waitUntilSettled(page);
                await saveScreenshot(stateName, theme);
                if (runsAxe) {
                    const violations = await findAccessibilityViolations(page);
                    expect.soft(violations, `axe: ${stateName}, ${theme}`).toEqual([]);
                }
            }
        });

        if (testInfo.status !== testInfo.expectedStatus) {
            await saveScreenshot(`FAILED ${testInfo.title}`, themes[0]);
        }
    }
});
