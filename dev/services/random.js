import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";
import { v4 as createUuid } from "uuid";

/** Random numbers and ids that repeat for the same `seed`. */
export const createRandom = (seed) => {
    const generator = mersenne(seed);
    const getNumber = () => uniformFloat64(generator);
    const getByte = () => Math.floor(getNumber() * 256);

    return {
        getNumber,
        createId: () => createUuid({ random: Uint8Array.from({ length: 16 }, getByte) })
    };
};
