import { lerp } from "../../drawing/math";

/** Rolling bands like light on oil. Size: scale of the currents. Weight: band contrast. */
export const drawLiquid = ({ painter, palette, getNoise, height, size, weight }) => {
    const scale = lerp(1700, 2800, size);
    const contrast = lerp(0.12, 0.36, weight);

    painter.fillColorField((x, y) => {
        const u = x / scale;
        const v = y / scale;
        const current = getNoise(
            u + 0.2 * getNoise(u + 5, v),
            v + 0.2 * getNoise(u, v + 11)
        );
        const depth = y / height;
        const band = Math.sin(current * 3.4 + depth * 9);
        return palette.getColor(
            lerp(0.1, 0.68, depth) + contrast * band * lerp(0.3, 1.1, depth)
        );
    }, 38);
};
