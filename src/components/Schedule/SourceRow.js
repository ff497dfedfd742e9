import { useRouter } from "expo-router";
import { useSelector } from "react-redux";

import AlbumField from "@/components/Common/AlbumField";
import Thumbnail from "@/components/Common/Thumbnail";
import { selectPicture } from "@/state/selectors/pictures";

import { useChooseSource } from "./useChooseSource";

const SINGLE_PICTURE = "singlePicture";
const THUMBNAIL_SIZE = 40;

/** Chooses what a screen shows when no mode or rule wins: an album or one picture. */
const SourceRow = ({ config }) => {
    const { screen, defaultAlbumId, singlePictureId } = config;
    const router = useRouter();
    const chooseScreenSource = useChooseSource(screen);
    const picture = useSelector((state) => selectPicture(state, singlePictureId));

    const pictureOption = {
        value: SINGLE_PICTURE,
        label: "Single picture",
        subtitle: "Keep one instead of rotating",
        ...(picture
            ? { leading: <Thumbnail picture={picture} size={THUMBNAIL_SIZE} /> }
            : { icon: "image-outline" })
    };

    const changeSource = (value) => {
        if (value === SINGLE_PICTURE) router.navigate(`/choose-picture?target=${screen}`);
        else chooseScreenSource({ albumId: value });
    };

    return (
        <AlbumField
            label={picture ? "Default picture" : "Default album"}
            albumId={picture ? SINGLE_PICTURE : defaultAlbumId}
            noneLabel={picture || defaultAlbumId ? "No default" : undefined}
            extraOptions={[pictureOption]}
            onChange={changeSource}
        />
    );
};

export default SourceRow;
