import { useRouter } from "expo-router";
import { useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import { selectAlbum } from "@/state/selectors/albums";
import { isolateText } from "@/utils/isolateText";
import { SCREEN_NAMES } from "@/utils/screens";

import { useScreenStatus } from "./useScreenStatus";

/** Shown when a screen is set up but no mode, rule or default gives it a picture. */
const NoSourceBanner = ({ screen, onChooseAlbum }) => {
    const router = useRouter();
    const { isSetUp, isMirrored, source } = useScreenStatus(screen);
    const defaultAlbum = useSelector((state) =>
        selectAlbum(state, state.screens[screen].defaultAlbumId)
    );
    if (!isSetUp || isMirrored || source) return null;

    const title = `Nothing to show on ${SCREEN_NAMES[screen]}`;
    return defaultAlbum ? (
        <Banner
            title={title}
            message={`${isolateText(defaultAlbum.name)} has no pictures, so the wallpaper stays as it is.`}
            actionLabel="Open album"
            onAction={() => router.navigate(`/albums/${defaultAlbum.id}`)}
        />
    ) : (
        <Banner
            title={title}
            message="No time rule or mode has pictures for this moment, so the wallpaper stays as it is."
            actionLabel="Choose a default album"
            onAction={onChooseAlbum}
        />
    );
};

export default NoSourceBanner;
