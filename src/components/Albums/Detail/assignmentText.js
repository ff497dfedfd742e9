import { describeOverriddenChoice } from "@/components/Schedule/wording/overrideText";
import { selectAlbum } from "@/state/selectors/albums";
import { formatList } from "@/utils/format";
import { isolateText } from "@/utils/isolateText";
import { SCREEN_NAMES } from "@/utils/screens";

/** Returns what choosing an album for `screen` would replace. */
export const describeDefaultSource = (state, screen) => {
    const { mirrorHome, defaultAlbumId, singlePictureId } = state.screens[screen];
    if (mirrorHome) return "Now the same as Home";
    if (defaultAlbumId) {
        return `Now uses ${isolateText(selectAlbum(state, defaultAlbumId).name)}`;
    }
    return singlePictureId ? "Now uses a single picture" : "Not set up yet";
};

const describeScreens = (screens) =>
    formatList(screens.map((screen) => SCREEN_NAMES[screen]));

/** Returns the outcome of `choice`, the saved argument of `chooseSource`. */
export const describeAssignment = (state, choice, context) => {
    const { screens, albumId } = choice;
    const failedScreens = screens.filter((screen) => state.rotation[screen].errorCode);
    if (failedScreens.length > 0) {
        return `Saved, but the ${describeScreens(failedScreens)} wallpaper couldn’t be changed. See Schedule.`;
    }

    // A right-to-left name at the start would reverse the order of the whole sentence.
    const verb = screens.length > 1 ? "use" : "uses";
    return (
        describeOverriddenChoice(state, choice, context) ??
        `${describeScreens(screens)} now ${verb} ${context.albumNames[albumId]}`
    );
};
