import { useSelector } from "react-redux";

import Screen from "@/components/Common/Screen";
import TabHeader from "@/components/Common/TabHeader";
import { selectAlbums } from "@/state/selectors/albums";

import AlbumList from "./AlbumList";
import FirstRun from "./FirstRun";

const AlbumsScreen = () => {
    const albums = useSelector(selectAlbums);
    const isEmpty = albums.length === 0;

    return (
        <Screen header={<TabHeader title="Albums" />} scrollable={isEmpty}>
            {isEmpty ? <FirstRun /> : <AlbumList albums={albums} />}
        </Screen>
    );
};

export default AlbumsScreen;
