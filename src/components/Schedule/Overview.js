import { useRouter } from "expo-router";
import { Fragment, useState } from "react";
import { useSelector } from "react-redux";

import AlbumSheet from "@/components/Common/AlbumSheet";
import { SCREENS, SCREEN_NAMES } from "@/utils/screens";

import BatteryBanners from "./BatteryBanners";
import CurrentWallpapers from "./CurrentWallpapers";
import FailureBanner from "./FailureBanner";
import NoSourceBanner from "./NoSourceBanner";
import { useChooseSource } from "./useChooseSource";

/** The banners and current wallpapers. Both can ask for an album for `selectedScreen`. */
const Overview = ({ selectedScreen, onSelectScreen }) => {
    const router = useRouter();
    const chooseScreenSource = useChooseSource(selectedScreen);
    const hasAlbums = useSelector((state) => state.albums.length > 0);
    const [isChoosing, setIsChoosing] = useState(false);

    const askForAlbum = (screen) => {
        onSelectScreen(screen);
        if (hasAlbums) setIsChoosing(true);
        else router.navigate("/albums/new");
    };

    const chooseAlbum = (albumId) => {
        setIsChoosing(false);
        chooseScreenSource({ albumId });
    };

    return (
        <>
            {SCREENS.map((screen) => (
                <Fragment key={screen}>
                    <FailureBanner screen={screen} />
                    <NoSourceBanner
                        screen={screen}
                        onChooseAlbum={() => askForAlbum(screen)}
                    />
                </Fragment>
            ))}
            <BatteryBanners />
            <CurrentWallpapers onChooseAlbum={askForAlbum} />
            <AlbumSheet
                visible={isChoosing}
                title={`Album for ${SCREEN_NAMES[selectedScreen]}`}
                onSelect={chooseAlbum}
                onDismiss={() => setIsChoosing(false)}
            />
        </>
    );
};

export default Overview;
