import { useSelector } from "react-redux";

import { selectCoverPicture } from "@/state/selectors/pictures";

import Thumbnail from "./Thumbnail";

const AlbumCover = ({ albumId, ...props }) => {
    const picture = useSelector((state) => selectCoverPicture(state, albumId));
    return <Thumbnail picture={picture} icon="image-multiple-outline" {...props} />;
};

export default AlbumCover;
