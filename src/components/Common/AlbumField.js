import { useRouter } from "expo-router";
import { useSelector } from "react-redux";

import AlbumDropdown from "./AlbumDropdown";
import ListRow from "./ListRow";

/** An AlbumDropdown, or a row that leads to the first album while there is none. */
const AlbumField = (props) => {
    const router = useRouter();
    const hasAlbums = useSelector((state) => state.albums.length > 0);

    return hasAlbums ? (
        <AlbumDropdown {...props} />
    ) : (
        <ListRow
            icon="image-plus-outline"
            title="Create an album"
            subtitle={props.label}
            onPress={() => router.navigate("/albums/new")}
        />
    );
};

export default AlbumField;
