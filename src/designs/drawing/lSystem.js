import { TAU } from "./math";
import { getMeanPoint, getPolarPoint, offsetPoints } from "./points";

/**
 * Returns the points that a turtle visits with steps of 1, centered on their mean. "A" and
 * "B" step forward, "+" and "-" turn by 1/`directionCount` of a turn, others only rewrite.
 */
export const traceLSystem = ({ axiom, rules, depth, directionCount }) => {
    let symbols = axiom;
    for (let level = 0; level < depth; level++) {
        symbols = symbols.replace(/[A-Z]/g, (symbol) => rules[symbol] ?? symbol);
    }

    const points = [[0, 0]];
    let angle = 0;
    for (const symbol of symbols) {
        if (symbol === "+") angle += TAU / directionCount;
        if (symbol === "-") angle -= TAU / directionCount;
        if (symbol === "A" || symbol === "B") {
            const [x, y] = points[points.length - 1];
            points.push(getPolarPoint(x, y, 1, angle));
        }
    }

    const [meanX, meanY] = getMeanPoint(points);
    return offsetPoints(points, -meanX, -meanY);
};
