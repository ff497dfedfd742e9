import MissingAlbumScreen from "../MissingAlbumScreen";
import { useRouteAlbum } from "../useRouteAlbum";
import AlbumDetail from "./AlbumDetail";

const AlbumDetailScreen = () => {
    const album = useRouteAlbum();
    return album ? <AlbumDetail album={album} /> : <MissingAlbumScreen />;
};

export default AlbumDetailScreen;
