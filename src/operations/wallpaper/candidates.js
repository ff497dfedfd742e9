import {
    getForwardPictureIds,
    getPreviousPictureIds,
    getRecentPictureIds
} from "@/rotation/history";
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

const toCandidates = (pictureIds, direction) =>
    pictureIds.map((pictureId) => ({ pictureId, direction }));

/** `source` is null when nothing resolves, which leaves only the forward history. */
export function* getNextCandidates(state, { screen, source, isManual, random }) {
    if (isManual) {
        yield* toCandidates(
            getForwardPictureIds(state.rotation[screen], source),
            "forward"
        );
    }
    if (!source) return;
    const { albumId, pictureId } = source;
    if (pictureId) yield { pictureId };
    else yield* getAlbumCandidates(state, { screen, albumId, isManual, random });
}

export const getPreviousCandidates = (state, screen) =>
    toCandidates(getPreviousPictureIds(state.rotation[screen]), "back");
