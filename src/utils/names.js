import { countGraphemes } from "unicode-segmenter/grapheme";

import { UserFacingError } from "./errors";
import { MAX_NAME_LENGTH } from "./limits";

// One grapheme can hold any number of combining marks, so its size is bounded too.
const MAX_CODE_UNIT_COUNT = MAX_NAME_LENGTH * 16;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** Returns the on-screen reason why an album or mode name is invalid, or null. */
export const getNameError = (name) => {
    const trimmedName = name.trim();
    if (!VISIBLE_CHARACTER.test(trimmedName)) return "Enter a name";
    const isTooLong =
        trimmedName.length > MAX_CODE_UNIT_COUNT ||
        countGraphemes(trimmedName) > MAX_NAME_LENGTH;
    return isTooLong ? `Use ${MAX_NAME_LENGTH} characters or fewer` : null;
};

/** Returns the trimmed name, or throws a UserFacingError when it is invalid. */
export const parseName = (name) => {
    const userMessage = getNameError(name);
    if (userMessage) {
        throw new UserFacingError(
            `name must have 1..${MAX_NAME_LENGTH} visible characters`,
            { userMessage }
        );
    }
    return name.trim();
};
