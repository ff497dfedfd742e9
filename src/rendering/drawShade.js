import { Skia, TileMode } from "@shopify/react-native-skia";

import { CLOCK_ZONE } from "./screenZones";
import { runWithDisposal } from "./skiaResources";

// The clock shade is even down to the zone's lower edge and then fades out.
const FADE_START = CLOCK_ZONE.y + CLOCK_ZONE.height;
const FADE_END = FADE_START + 0.14;
// A smoothstep curve: a linear fade shows a line at each end.
const FADE_OPACITIES = [1, 0.96, 0.84, 0.68, 0.5, 0.32, 0.16, 0.04, 0];

const createBlack = (opacity) => Float32Array.of(0, 0, 0, opacity);

/** Darkens all of `size`, or only the top with the clock, by `darken` percent. */
export const drawShade = (canvas, { size, darken, clockShadeOnly }) =>
    runWithDisposal((track) => {
        if (darken === 0) {
            return;
        }

        const opacity = darken / 100;
        const paint = track(Skia.Paint());
        paint.setAntiAlias(false);
        if (clockShadeOnly) {
            const gradient = Skia.Shader.MakeLinearGradient(
                { x: 0, y: FADE_START * size.height },
                { x: 0, y: FADE_END * size.height },
                FADE_OPACITIES.map((fraction) => createBlack(fraction * opacity)),
                null,
                TileMode.Clamp
            );
            paint.setShader(track(gradient));
        } else {
            paint.setColor(createBlack(opacity));
        }

        const height = clockShadeOnly ? FADE_END * size.height : size.height;
        canvas.drawRect({ x: 0, y: 0, width: size.width, height }, paint);
    });
