import { applyBias, lerp } from "../../drawing/math";

// The ramp position and the side of each pool, from top to bottom.
const POOL_SIDES = [1, -1, 1, -1, 1, 0.2];
const POOL_TONES = [0, 0.3, 0.12, 0.8, 0.36, 1.05];

/** Pools of color that melt together. Size: pool softness. Weight: share of the accents. */
export const drawBlend = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const firstSide = random.getSign();
    const pools = POOL_TONES.map((tone, index) => ({
        x: width * (0.5 + firstSide * POOL_SIDES[index] * random.getNumber(0.3, 0.65)),
        y: height * (index / (POOL_TONES.length - 1) + random.getNumber(-0.1, 0.1)),
        tone: tone * random.getNumber(0.85, 1.1)
    }));
    const softness = lerp(250, 800, size);

    // Blending ramp positions instead of colors keeps the midtones from turning gray.
    painter.fillColorField((x, y) => {
        const warpedX = x + 150 * getNoise(x / 1700, y / 1700);
        const warpedY = y + 200 * getNoise(x / 1700 + 9, y / 1700);
        let toneSum = 0;
        let influenceSum = 0;
        for (const pool of pools) {
            const distance = Math.hypot(warpedX - pool.x, warpedY - pool.y, softness);
            const influence = distance ** -5;
            toneSum += pool.tone * influence;
            influenceSum += influence;
        }
        return palette.getColor(applyBias(toneSum / influenceSum, 0.4 + weight * 0.7));
    }, 55);
};
