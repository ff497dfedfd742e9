import { fillGlowBackdrop } from "../../drawing/backdrop";
import { TAU, lerp } from "../../drawing/math";
import { createSpline } from "../../drawing/path";
import { getPolarPoint } from "../../drawing/points";
import { createLeaf } from "../../drawing/shapes";

const PINNA_COUNT = 25;
const MIN_SEGMENT_LENGTH = 5;

/** Returns the nodes `{ point, angle, length }` of a stem whose segments shrink and curl. */
const traceStem = ({ point, angle, length }, { curl, shrinkRatio, maxNodeCount }) => {
    const nodes = [];
    let node = { point, angle, length };
    while (nodes.length < maxNodeCount && node.length > MIN_SEGMENT_LENGTH) {
        nodes.push(node);
        node = {
            point: getPolarPoint(...node.point, node.length, node.angle),
            angle: node.angle + curl,
            length: node.length * shrinkRatio
        };
    }
    return nodes;
};

/** Fronds whose leaves repeat the frond's shape. Size: length. Weight: leaflet width. */
export const drawFern = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const direction = random.getSign();
    const leafletSpread = lerp(0.4, 1, weight);

    const createLeaflet = ({ point, angle, length }, side) => {
        const axis = angle + side * 1.05;
        return createLeaf(
            point,
            getPolarPoint(...point, length * 1.05, axis - leafletSpread),
            getPolarPoint(...point, length * 1.75, axis - side * 0.1),
            getPolarPoint(...point, length * 1.05, axis + leafletSpread)
        );
    };

    const drawFrond = ({ x, lean, scale, tone }) => {
        const root = {
            point: [width * (0.5 + direction * x), height + 30],
            angle: -TAU / 4 + direction * lean,
            length: lerp(150, 240, size) * scale
        };
        const curl = direction * random.getNumber(0.04, 0.065);
        const stem = traceStem(root, {
            curl,
            shrinkRatio: 0.9,
            maxNodeCount: PINNA_COUNT
        });
        painter.strokePath(
            createSpline(stem.map(({ point }) => point)),
            palette.getColor(tone * 0.6),
            7 * scale
        );

        stem.slice(1).forEach(({ point, angle, length }, index) => {
            const path = [-1, 1].flatMap((side) => {
                const base = { point, angle: angle + side * 1.25, length: length * 0.34 };
                return traceStem(base, {
                    curl: -side * 0.045,
                    shrinkRatio: 0.89,
                    maxNodeCount: 14
                }).flatMap((node) => [
                    ...createLeaflet(node, -1),
                    ...createLeaflet(node, 1)
                ]);
            });
            painter.fillPath(
                path,
                palette.getColor(tone * lerp(0.55, 1.1, index / PINNA_COUNT))
            );
        });
    };

    fillGlowBackdrop(scene, {
        x: width / 2,
        y: height * 0.75,
        radius: 1500,
        color: palette.getColor(0.13)
    });
    drawFrond({ x: 0.3, lean: -0.3, scale: 0.72, tone: 0.4 });
    drawFrond({ x: -0.17, lean: -0.12, scale: 1, tone: 1 });
};
