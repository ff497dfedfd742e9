const { SLIDER_EXTREMES } = require("./cells");

const WARM_UP_COUNT = 8;

/**
 * Returns the time in ms of one render. Elapsed time includes other processes and CPU time
 * includes the compiler's threads, so the smaller one is the better estimate.
 */
const measureRender = (renderDesign, design, outputSize) => {
    const startTime = performance.now();
    const startUsage = process.cpuUsage();
    renderDesign(design, outputSize).dispose();
    const { user, system } = process.cpuUsage(startUsage);
    return Math.round(Math.min((user + system) / 1000, performance.now() - startTime));
};

/** Returns a design's thumbnail time and its slowest full-size time over the sliders. */
const measureDesign = (renderDesign, design, { thumbnailSize, fullSize }) => {
    const thumbnailTimes = Array.from({ length: WARM_UP_COUNT }, () =>
        measureRender(renderDesign, design, thumbnailSize)
    );
    const fullSizeTimes = SLIDER_EXTREMES.map((sliders) =>
        measureRender(renderDesign, { ...design, ...sliders }, fullSize)
    );
    return {
        template: design.template,
        thumbnailMs: Math.min(...thumbnailTimes),
        maxFullSizeMs: Math.max(...fullSizeTimes)
    };
};

module.exports = { measureDesign };
