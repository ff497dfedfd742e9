import { getRecentPictureIds, getReturnCandidates } from "@/rotation/history";
import { advanceQueue } from "@/rotation/queue";
import { storeQueue } from "@/state/actions";
import { selectAlbum } from "@/state/selectors/albums";
import { selectAlbumPictures } from "@/state/selectors/pictures";
import { selectQueue } from "@/state/selectors/rotation";

// A candidate is { pictureId, direction, extraActions }: a picture that a change may
// show, and what to store once it does. Later ones stand in for unreadable ones.

/** Returns the `context` of `advanceQueue` for one screen and album. */
export const selectQueueContext = (state, { screen, albumId, random }) => ({
    album: selectAlbum(state, albumId),
    pictures: selectAlbumPictures(state, albumId),
    recentPictureIds: getRecentPictureIds(state.rotation[screen]),
    getRandomNumber: random.getNumber
});

/** Yields each picture of the album at most once, in queue order. */
function* getAlbumCandidates(state, { screen, albumId, isManual, random }) {
    const context = {
        ...selectQueueContext(state, { screen, albumId, random }),
        isManual
    };
    const yieldedIds = new Set();
    let queue = selectQueue(state, screen, albumId);
    // The rest of this cycle and all of the next one hold at most four entries a picture.
    for (let step = 0; step < 4 * context.pictures.length; step += 1) {
        const pick = advanceQueue(queue, context);
        queue = pick.queue;
        if (yieldedIds.has(pick.pictureId)) continue;
        yieldedIds.add(pick.pictureId);
        yield {
            pictureId: pick.pictureId,
            extraActions: [storeQueue({ screen, albumId, queue })]
        };
    }
}

const getHistoryCandidates = (pictureIds, currentPictureId, direction) =>
    getReturnCandidates(pictureIds, currentPictureId).map((pictureId) => ({
        pictureId,
        direction
    }));

export function* getNextCandidates(state, { screen, source, isManual, random }) {
    const { sourceId, forwardHistory, currentPictureId } = state.rotation[screen];
    if (isManual && source.id === sourceId) {
        yield* getHistoryCandidates(forwardHistory, currentPictureId, "forward");
    }
    const { albumId, pictureId } = source;
    if (pictureId) yield { pictureId };
    else yield* getAlbumCandidates(state, { screen, albumId, isManual, random });
}

export const getPreviousCandidates = (state, screen) => {
    const { history, currentPictureId } = state.rotation[screen];
    return getHistoryCandidates(history, currentPictureId, "back");
};
