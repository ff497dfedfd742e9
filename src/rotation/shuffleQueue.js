const swapEntries = (entries, firstIndex, secondIndex) => {
    const firstEntry = entries[firstIndex];
    entries[firstIndex] = entries[secondIndex];
    entries[secondIndex] = firstEntry;
};

/** Swaps the first entry from `index` on that is not in `avoidedIds` into `index`. */
const moveAllowedEntry = (entries, index, avoidedIds) => {
    for (let laterIndex = index; laterIndex < entries.length; laterIndex += 1) {
        if (avoidedIds.includes(entries[laterIndex])) continue;
        swapEntries(entries, index, laterIndex);
        return true;
    }
    return false;
};

/** Returns the ids that a cycle's first pick avoids: the last two, where it can. */
export const getAvoidedIds = (recentPictureIds, pictureCount) =>
    pictureCount === 1 ? [] : recentPictureIds.slice(pictureCount >= 3 ? -2 : -1);

/** Returns one id per picture and a second one per starred picture. */
export const getShuffleEntries = (pictures) => [
    ...pictures.map(({ id }) => id),
    ...pictures.filter(({ starred }) => starred).map(({ id }) => id)
];

/**
 * Shuffles ids that occur at most twice each. The result does not start with one of
 * `avoidedIds` and keeps equal ids apart, in that order of precedence.
 */
export const shuffleEntries = ({ entries, avoidedIds, getRandomNumber }) => {
    const queue = [...entries];
    for (let index = queue.length - 1; index > 0; index -= 1) {
        swapEntries(queue, index, Math.floor(getRandomNumber() * (index + 1)));
    }
    if (!moveAllowedEntry(queue, 0, avoidedIds)) {
        moveAllowedEntry(queue, 0, avoidedIds.slice(-1));
    }

    for (let index = 1; index < queue.length; index += 1) {
        if (queue[index] !== queue[index - 1]) continue;
        if (moveAllowedEntry(queue, index, [queue[index]])) continue;
        // Only the last two entries are equal: move one ahead of their predecessor.
        const canMove = index > 2 || (index === 2 && !avoidedIds.includes(queue[index]));
        if (canMove) swapEntries(queue, index - 2, index - 1);
    }
    return queue;
};

/** Returns the picture ids of one cycle. `recentPictureIds` ends with the current one. */
export const buildShuffleQueue = ({ pictures, recentPictureIds, getRandomNumber }) =>
    shuffleEntries({
        entries: getShuffleEntries(pictures),
        avoidedIds: getAvoidedIds(recentPictureIds, pictures.length),
        getRandomNumber
    });
