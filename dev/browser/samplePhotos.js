import { range } from "es-toolkit";

import { createRandom } from "../services/random";
import { drawToBytes } from "./imageCodec";

const RIDGE_COUNT = 5;

// Hue and lightness of the sky's top and of its horizon.
const SKIES = {
    day: { hue: 205, hueShift: -25, topLightness: 52, horizonLightness: 86 },
    dusk: { hue: 275, hueShift: 110, topLightness: 28, horizonLightness: 68 },
    night: { hue: 235, hueShift: -35, topLightness: 6, horizonLightness: 28 }
};

const drawRidge = (context, { baseY, getNumber }) => {
    const { width, height } = context.canvas;
    const phases = range(4).map(() => getNumber() * 2 * Math.PI);
    const getOffset = (x) =>
        phases.reduce(
            (sum, phase, octave) =>
                sum + Math.sin((x / height) * 7 * 2.1 ** octave + phase) / 2.2 ** octave,
            0
        );
    context.beginPath();
    context.moveTo(0, height);
    range(0, width + 4, 4).forEach((x) =>
        context.lineTo(x, baseY + getOffset(x) * height * 0.035)
    );
    context.lineTo(width + 4, height);
    context.fill();
};

const drawLandscape = (context, { sky, getNumber }) => {
    const { width, height } = context.canvas;
    const hue = sky.hue + (getNumber() - 0.5) * 70;

    const gradient = context.createLinearGradient(0, 0, 0, height * 0.6);
    gradient.addColorStop(0, `hsl(${hue} 60% ${sky.topLightness}%)`);
    gradient.addColorStop(1, `hsl(${hue + sky.hueShift} 85% ${sky.horizonLightness}%)`);
    context.fillStyle = gradient;
    context.fillRect(0, 0, width, height);

    const sunX = width * (0.3 + getNumber() * 0.4);
    const sunY = height * (0.3 + getNumber() * 0.15);
    context.fillStyle = "#fff6e0e0";
    context.arc(sunX, sunY, height * (0.03 + getNumber() * 0.04), 0, 2 * Math.PI);
    context.fill();

    for (const ridgeIndex of range(RIDGE_COUNT)) {
        const lightness = sky.horizonLightness * (0.72 - ridgeIndex * 0.14);
        context.fillStyle = `hsl(${hue} 38% ${lightness}%)`;
        drawRidge(context, { baseY: height * (0.52 + ridgeIndex * 0.09), getNumber });
    }
};

/**
 * Draws `count` landscapes as `{ name, bytes }` JPEG files. `sky` is "day", "dusk" or
 * "night", and alternates when omitted. The same `seed` gives the same pictures.
 */
export const createSamplePhotos = ({
    count,
    sky,
    seed = Date.now(),
    width = 900,
    height = 1600
}) => {
    const { getNumber } = createRandom(seed);
    const skies = sky ? [SKIES[sky]] : Object.values(SKIES);

    const createPhoto = async (index) => ({
        name: `IMG_${seed}_${index}.jpg`,
        bytes: await drawToBytes({ width, height, format: "jpeg" }, (context) =>
            drawLandscape(context, { sky: skies[index % skies.length], getNumber })
        )
    });
    return Promise.all(range(count).map(createPhoto));
};
