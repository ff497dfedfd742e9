import {
    buildShuffleQueue,
    getAvoidedIds,
    getShuffleEntries,
    shuffleEntries
} from "./shuffleQueue";

// A queue is { pictureIds, position, albumRevision }; entries before `position` are
// consumed. A context is { album, pictures, recentPictureIds, getRandomNumber }.

const getIds = (pictures) => pictures.map(({ id }) => id);

const startCycle = (context) => ({
    pictureIds:
        context.album.order === "shuffle"
            ? buildShuffleQueue(context)
            : getIds(context.pictures),
    position: 0,
    albumRevision: context.album.revision
});

const subtractEntries = (entries, consumedIds) => {
    const consumedCounts = new Map();
    for (const id of consumedIds) {
        consumedCounts.set(id, (consumedCounts.get(id) ?? 0) + 1);
    }
    return entries.filter((id) => {
        const consumedCount = consumedCounts.get(id) ?? 0;
        if (consumedCount > 0) consumedCounts.set(id, consumedCount - 1);
        return consumedCount === 0;
    });
};

const rebuildRemainingEntries = (queue, context) => {
    const { album, pictures, recentPictureIds, getRandomNumber } = context;
    const consumedIds = queue.pictureIds.slice(0, queue.position);
    const remainingIds =
        album.order === "shuffle"
            ? shuffleEntries({
                  entries: subtractEntries(getShuffleEntries(pictures), consumedIds),
                  avoidedIds: getAvoidedIds(recentPictureIds, pictures.length),
                  getRandomNumber
              })
            : subtractEntries(getIds(pictures), consumedIds);
    return {
        pictureIds: consumedIds.concat(remainingIds),
        position: queue.position,
        albumRevision: album.revision
    };
};

// A cycle is built ahead of its first pick, and other pictures can show in between.
const startsWithRecentPicture = (queue, { album, pictures, recentPictureIds }) =>
    album.order === "shuffle" &&
    queue.position === 0 &&
    getAvoidedIds(recentPictureIds, pictures.length).includes(queue.pictureIds[0]);

/** Returns a queue that matches the album and has an entry at its position. */
const refreshQueue = (storedQueue, context) => {
    if (!storedQueue) return startCycle(context);
    const queue =
        storedQueue.albumRevision === context.album.revision
            ? storedQueue
            : rebuildRemainingEntries(storedQueue, context);
    const isExhausted = queue.position >= queue.pictureIds.length;
    return isExhausted || startsWithRecentPicture(queue, context)
        ? startCycle(context)
        : queue;
};

/**
 * Returns { pictureId, queue } for the next pick from a non-empty album. An entry for
 * the current picture is skipped, except that an automatic change consumes a star's
 * adjacent second entry, which keeps stars at 2:1.
 */
export const advanceQueue = (storedQueue, { isManual, ...context }) => {
    const queue = refreshQueue(storedQueue, context);
    const { pictureIds, position } = queue;
    const pictureId = pictureIds[position];
    const advancedQueue = { ...queue, position: position + 1 };

    const isCurrent = pictureId === context.recentPictureIds.at(-1);
    const consumesDuplicate = !isManual && pictureId === pictureIds[position - 1];
    if (isCurrent && !consumesDuplicate && context.pictures.length > 1) {
        return advanceQueue(advancedQueue, { isManual, ...context });
    }
    return { pictureId, queue: advancedQueue };
};

/** Returns `queue` without the entries of `removedIds`, at the same point of its cycle. */
export const removeQueueEntries = (queue, removedIds) => {
    const isKept = (id) => !removedIds.has(id);
    return {
        ...queue,
        pictureIds: queue.pictureIds.filter(isKept),
        position: queue.pictureIds.slice(0, queue.position).filter(isKept).length
    };
};
