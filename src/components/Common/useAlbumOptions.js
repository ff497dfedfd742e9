import { shallowEqual, useSelector } from "react-redux";

import { selectAlbums } from "@/state/selectors/albums";
import { selectPictureCount } from "@/state/selectors/pictures";
import { formatCount } from "@/utils/format";

import AlbumCover from "./AlbumCover";

const COVER_SIZE = 40;

/** Returns one chooser option per album: `{ value, label, subtitle, leading }`. */
export const useAlbumOptions = () => {
    const albums = useSelector(selectAlbums);
    const pictureCounts = useSelector(
        (state) => albums.map(({ id }) => selectPictureCount(state, id)),
        shallowEqual
    );

    return albums.map(({ id, name }, index) => ({
        value: id,
        label: name,
        subtitle: formatCount(pictureCounts[index], "picture"),
        leading: <AlbumCover albumId={id} size={COVER_SIZE} />
    }));
};
