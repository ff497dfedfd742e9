import { useState } from "react";

import IconButton from "@/components/Common/IconButton";
import ListRow from "@/components/Common/ListRow";
import RowGroup from "@/components/Common/RowGroup";
import Sheet from "@/components/Common/Sheet";

import DeleteAlbumDialog from "../DeleteAlbumDialog";

/** The overflow button and its sheet. Without `onSelectPictures` that row is left out. */
const AlbumMenu = ({ album, actions, color, onSelectPictures }) => {
    const [openLayer, setOpenLayer] = useState(null);
    const closeLayer = () => setOpenLayer(null);

    const renderRow = (action, rowProps) => (
        <ListRow
            trailing={null}
            onPress={() => {
                closeLayer();
                action();
            }}
            {...rowProps}
        />
    );

    return (
        <>
            <IconButton
                icon="dots-vertical"
                label="More actions"
                color={color}
                onPress={() => setOpenLayer("menu")}
            />
            <Sheet
                visible={openLayer === "menu"}
                title={album.name}
                onDismiss={closeLayer}
            >
                <RowGroup>
                    {onSelectPictures &&
                        renderRow(onSelectPictures, {
                            icon: "checkbox-multiple-marked-outline",
                            title: "Select pictures"
                        })}
                    {album.source === "folder" &&
                        renderRow(actions.photoPicker.pickPhotos, {
                            icon: "image-plus-outline",
                            title: "Add photos"
                        })}
                    {renderRow(() => setOpenLayer("delete"), {
                        icon: "trash-can-outline",
                        title: "Delete album",
                        color: "error"
                    })}
                </RowGroup>
            </Sheet>
            {openLayer === "delete" && (
                <DeleteAlbumDialog album={album} onDismiss={closeLayer} />
            )}
        </>
    );
};

export default AlbumMenu;
