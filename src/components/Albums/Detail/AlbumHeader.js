import { useRouter } from "expo-router";

import Header from "@/components/Common/Header";
import IconButton from "@/components/Common/IconButton";
import LightStatusBar from "@/components/Common/LightStatusBar";

import AlbumMenu from "./AlbumMenu";

/** Over the cover it has no title, because the cover shows the name. */
const AlbumHeader = ({ album, overPicture, ...menuProps }) => {
    const router = useRouter();
    const color = overPicture ? "onPicture" : "text";

    return (
        <>
            {overPicture && <LightStatusBar />}
            <Header
                overPicture={overPicture}
                title={overPicture ? null : album.name}
                actions={
                    <>
                        <IconButton
                            icon="pencil-outline"
                            label="Edit album"
                            color={color}
                            onPress={() => router.navigate(`/albums/${album.id}/edit`)}
                        />
                        <AlbumMenu album={album} color={color} {...menuProps} />
                    </>
                }
            />
        </>
    );
};

export default AlbumHeader;
