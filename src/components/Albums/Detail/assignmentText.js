import { selectAlbum } from "@/state/selectors/albums";
import { selectLeadScreen } from "@/state/selectors/rotation";
import { selectSource } from "@/state/selectors/schedule";
import { formatList } from "@/utils/format";
import { SCREEN_NAMES } from "@/utils/screens";

/** Returns what choosing an album for `screen` would replace. */
export const describeDefaultSource = (state, screen) => {
    const { mirrorHome, defaultAlbumId, singlePictureId } = state.screens[screen];
    if (mirrorHome) return "Now the same as Home";
    if (defaultAlbumId) return `Now uses ${selectAlbum(state, defaultAlbumId).name}`;
    return singlePictureId ? "Now uses a single picture" : "Not set up yet";
};

const describeScreens = (screens) =>
    formatList(screens.map((screen) => SCREEN_NAMES[screen]));

/** Returns the outcome of making `album` the default of `screens`, with whatever outranks it. */
export const describeAssignment = (state, { album, screens, now }) => {
    const failedScreens = screens.filter((screen) => state.rotation[screen].errorCode);
    if (failedScreens.length > 0) {
        return `Saved, but the ${describeScreens(failedScreens)} wallpaper couldn’t be changed. See Schedule.`;
    }

    const overrides = screens.flatMap((screen) => {
        const source = selectSource(state, selectLeadScreen(state, screen), now);
        if (!source?.albumId || source.albumId === album.id) return [];
        const cause = source.kind === "mode" ? `${source.mode.name} mode` : "A time rule";
        const { name } = selectAlbum(state, source.albumId);
        return [`${cause} shows ${name} on ${SCREEN_NAMES[screen]} for now.`];
    });
    return overrides.length > 0
        ? `Saved. ${overrides.join(" ")}`
        : `${album.name} is now on ${describeScreens(screens)}`;
};
