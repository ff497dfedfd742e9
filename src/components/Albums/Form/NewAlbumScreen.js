import AlbumForm from "./AlbumForm";

const NewAlbumScreen = () => <AlbumForm />;

export default NewAlbumScreen;
