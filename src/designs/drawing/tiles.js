import { createLighting } from "./lighting";
import { clampUnit, smoothstep } from "./math";

// A tile is `{ path, tone }`, where `tone` in 0..1 selects a palette color. Tiles of nearly
// equal tone are merged into one path, which draws faster than separate paths.
const TONE_STEP_COUNT = 48;
const FLAT_TONE = 0.15;

const mergeTiles = (tiles) => {
    const pathsByStep = new Map();
    for (const { path, tone } of tiles) {
        const step = Math.round(clampUnit(tone) * TONE_STEP_COUNT);
        if (!pathsByStep.has(step)) pathsByStep.set(step, []);
        pathsByStep.get(step).push(...path);
    }
    return [...pathsByStep].map(([step, path]) => ({
        path,
        tone: step / TONE_STEP_COUNT
    }));
};

/** Fills `tiles` in no particular order. */
export const fillTiles = ({ painter, palette }, tiles) => {
    for (const { path, tone } of mergeTiles(tiles)) {
        painter.fillPath(path, palette.getColor(tone));
    }
};

/**
 * Fills `tiles` as slabs with a lit rim and a dark side. They are up to `maxDepth` units
 * thick and flatten as their tone nears the background.
 */
export const fillRaisedTiles = ({ painter, palette }, tiles, maxDepth) => {
    const applyLight = createLighting(palette);
    const slabs = mergeTiles(tiles).map(({ path, tone }) => ({
        path,
        tone,
        color: palette.getColor(tone),
        depth: maxDepth * smoothstep(FLAT_TONE, FLAT_TONE * 2, tone)
    }));
    const fillEdges = (depthRatio, getLight) => {
        for (const { path, tone, color, depth } of slabs) {
            if (depth === 0) continue;
            const offset = depth * depthRatio;
            painter.withTransform({ x: offset * 0.6, y: offset }, () =>
                painter.fillPath(path, applyLight(color, getLight(tone)))
            );
        }
    };

    fillEdges(1, (tone) => (palette.isDark ? -0.55 : -0.12 - 0.45 * tone));
    fillEdges(-0.35, (tone) => (palette.isDark ? 0.05 + 0.4 * tone : 0.5));
    for (const { path, color } of slabs) painter.fillPath(path, color);
};
