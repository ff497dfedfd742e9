import { SCREENS } from "@/utils/screens";

import { getQueueKey } from "./reducers/queuesReducer";

const hasUniqueIds = (items) => new Set(items.map(({ id }) => id)).size === items.length;

/** Returns { path, message } for the first slice with an invalid reference, or null. */
export const findBrokenReference = (storedState) => {
    const {
        albums,
        pictures,
        ignoredFiles,
        queues,
        screens,
        timeRules,
        modes,
        rotation
    } = storedState;
    const allPictures = Object.values(pictures).flat(2);
    const albumIds = new Set(albums.map(({ id }) => id));
    const albumIdsByPicture = new Map(
        allPictures.map(({ id, albumId }) => [id, albumId])
    );
    const isAlbumId = (id) => id === null || albumIds.has(id);
    const isPictureId = (id) => id === null || albumIdsByPicture.has(id);
    const countModes = (kind) => modes.filter((mode) => mode.kind === kind).length;

    const cursors = SCREENS.flatMap((screen) =>
        Object.entries(rotation[screen].cursors).map(([albumId, { position }]) => ({
            albumId,
            position,
            pictureIds: queues[getQueueKey(screen, albumId)]?.flat()
        }))
    );

    const validityBySlice = {
        albums:
            hasUniqueIds(albums) &&
            albums.every(
                (album) => (album.source === "folder") === (album.folderUri !== null)
            ),
        pictures:
            hasUniqueIds(allPictures) &&
            new Set(allPictures.map(({ localPath }) => localPath)).size ===
                allPictures.length &&
            Object.entries(pictures).every(
                ([albumId, chunks]) =>
                    isAlbumId(albumId) &&
                    chunks.flat().every((picture) => picture.albumId === albumId)
            ),
        ignoredFiles: Object.keys(ignoredFiles).every(isAlbumId),
        queues:
            cursors.length === Object.keys(queues).length &&
            cursors.every(
                ({ albumId, position, pictureIds }) =>
                    isAlbumId(albumId) &&
                    position <= pictureIds?.length &&
                    pictureIds.every((id) => albumIdsByPicture.get(id) === albumId)
            ),
        screens: Object.values(screens).every(
            (config) =>
                isAlbumId(config.defaultAlbumId) && isPictureId(config.singlePictureId)
        ),
        timeRules:
            hasUniqueIds(timeRules) && timeRules.every((rule) => isAlbumId(rule.albumId)),
        modes:
            hasUniqueIds(modes) &&
            ["dnd", "dark", "charging"].every((kind) => countModes(kind) === 1) &&
            modes.filter(({ active }) => active).length <= 1 &&
            modes.every(
                (mode) => isAlbumId(mode.homeAlbumId) && isAlbumId(mode.lockAlbumId)
            ),
        rotation: Object.values(rotation).every(
            ({ currentPictureId, history, forwardHistory }) =>
                [currentPictureId, ...history, ...forwardHistory].every(isPictureId)
        )
    };

    const slice = Object.keys(validityBySlice).find((key) => !validityBySlice[key]);
    return slice
        ? { path: [slice], message: `${slice} has a duplicate or unknown reference` }
        : null;
};
