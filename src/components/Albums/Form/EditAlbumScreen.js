import MissingAlbumScreen from "../MissingAlbumScreen";
import { useRouteAlbum } from "../useRouteAlbum";
import AlbumForm from "./AlbumForm";

const EditAlbumScreen = () => {
    const album = useRouteAlbum();
    return album ? <AlbumForm album={album} /> : <MissingAlbumScreen />;
};

export default EditAlbumScreen;
