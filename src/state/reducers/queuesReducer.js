import { chunk, omit } from "es-toolkit";

import { SCREENS } from "@/utils/screens";

import { discardPictures, removeAlbum, storeQueue } from "../actions";
import { NO_CHUNKS, QUEUE_CHUNK_SIZE, flattenChunks } from "../chunks";

export const getQueueKey = (screen, albumId) => `${screen}/${albumId}`;

const setQueueEntries = (queues, { screen, albumId, queue: { pictureIds } }) => {
    const key = getQueueKey(screen, albumId);
    if (pictureIds === flattenChunks(queues[key] ?? NO_CHUNKS)) return queues;
    return { ...queues, [key]: chunk(pictureIds, QUEUE_CHUNK_SIZE) };
};

/** The entries of each screen's queue per album. Positions are in the rotation slice. */
const queuesReducer = (queues = {}, { type, payload }) => {
    switch (type) {
        case storeQueue.type:
            return setQueueEntries(queues, payload);
        case discardPictures.type:
            return payload.queueUpdates.reduce(setQueueEntries, queues);
        case removeAlbum.type:
            return omit(
                queues,
                SCREENS.map((screen) => getQueueKey(screen, payload.albumId))
            );
        default:
            return queues;
    }
};

export default queuesReducer;
