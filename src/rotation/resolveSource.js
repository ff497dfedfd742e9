import { getModeAlbumId, isModeActive } from "./modes";
import { getWindowStartTime, isTimeRuleActive } from "./timeRules";

/**
 * Returns what a screen shows at `date`, or null when nothing resolves.
 *
 * `setup` is { config, modes, timeRules, device, filledAlbumIds }, with `modes` and the
 * screen's `timeRules` in winning order. The result has a `kind` ("mode", "rule",
 * "album" or "picture"), an `albumId` or a `pictureId`, and that same id as `id`.
 */
export const resolveSource = (setup, date) => {
    const { config, modes, timeRules, device, filledAlbumIds } = setup;

    const mode = modes.find(
        (candidate) =>
            isModeActive(candidate, device) &&
            filledAlbumIds.has(getModeAlbumId(candidate, config.screen))
    );
    if (mode) {
        const albumId = getModeAlbumId(mode, config.screen);
        return { kind: "mode", id: albumId, albumId, mode };
    }

    const rule = timeRules.find(
        (candidate) =>
            filledAlbumIds.has(candidate.albumId) && isTimeRuleActive(candidate, date)
    );
    if (rule) {
        const { albumId } = rule;
        const windowStartTime = getWindowStartTime(rule, date);
        return { kind: "rule", id: albumId, albumId, rule, windowStartTime };
    }

    const { defaultAlbumId: albumId, singlePictureId: pictureId } = config;
    if (filledAlbumIds.has(albumId)) return { kind: "album", id: albumId, albumId };
    return pictureId ? { kind: "picture", id: pictureId, pictureId } : null;
};
