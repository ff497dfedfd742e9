// Hermes has no crypto.getRandomValues, which uuid needs.
import "react-native-get-random-values";

import { v4 as createUuid } from "uuid";

export const random = {
    /** Returns a number in [0, 1). */
    getNumber: () => Math.random(),

    createId: () => createUuid()
};
