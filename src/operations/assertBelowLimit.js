import { UserFacingError } from "@/utils/errors";

/** Throws when one more item would exceed `limit`. `pluralNoun` is shown on screen. */
export const assertBelowLimit = (itemCount, limit, pluralNoun) => {
    if (itemCount < limit) return;
    throw new UserFacingError(`count of ${pluralNoun} must be at most ${limit}`, {
        userMessage: `You can have up to ${limit} ${pluralNoun}. Delete one to add another.`
    });
};
