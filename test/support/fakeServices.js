import { createStandIns } from "../../dev/services";
import { decodeImage } from "./skiaCodec";

// A Monday.
const START_TIME = Date.parse("2027-01-11T12:00:00Z");

/**
 * Returns the services of a new simulated device, with storage and files in memory and a
 * clock that stands still. The screen is small so that renders are quick. `options` may
 * also hold `documentUri`.
 */
export const createFakeServices = ({
    seed = 1,
    screenSize = { width: 54, height: 120 },
    ...options
} = {}) =>
    createStandIns({
        getTable: () => new Map(),
        getBaseTime: () => START_TIME,
        seed,
        screenSize,
        decodeImage,
        ...options
    });
