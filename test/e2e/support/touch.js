import { range } from "es-toolkit";

const STEP_COUNT = 12;

/**
 * Moves one finger per `{ from, to }` path; points are `{ x, y }` in the viewport.
 * `beforeRelease` runs while the fingers are still down.
 */
export const dragTouches = async (page, paths, beforeRelease) => {
    const session = await page.context().newCDPSession(page);
    const sendTouches = (type, progress) =>
        session.send("Input.dispatchTouchEvent", {
            type,
            touchPoints: paths.map(({ from, to }, id) => ({
                id,
                x: from.x + (to.x - from.x) * progress,
                y: from.y + (to.y - from.y) * progress
            }))
        });

    await sendTouches("touchStart", 0);
    for (const step of range(1, STEP_COUNT + 1)) {
        await sendTouches("touchMove", step / STEP_COUNT);
    }
    await beforeRelease?.();
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await session.detach();
};

/** Spreads two fingers vertically around `center`, from one distance to another. */
export const pinch = (page, { center, fromDistance, toDistance }, beforeRelease) =>
    dragTouches(
        page,
        [-0.5, 0.5].map((side) => ({
            from: { x: center.x, y: center.y + side * fromDistance },
            to: { x: center.x, y: center.y + side * toDistance }
        })),
        beforeRelease
    );

/** Queues both taps at once, so that a slow machine cannot separate them. */
export const doubleTap = async (page, point) => {
    const session = await page.context().newCDPSession(page);
    const tap = [
        { type: "touchStart", touchPoints: [point] },
        { type: "touchEnd", touchPoints: [] }
    ];
    await Promise.all(
        [...tap, ...tap].map((event) => session.send("Input.dispatchTouchEvent", event))
    );
    await session.detach();
};

export const getCenter = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
};
