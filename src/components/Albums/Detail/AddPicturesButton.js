import Button from "@/components/Common/Button";

/** "Rescan folder" for a followed album and "Add photos" for any other. */
const AddPicturesButton = ({ album, actions, ...props }) =>
    album.source === "folder" ? (
        <Button
            icon="sync"
            label="Rescan folder"
            onPress={actions.rescanDirectory}
            {...props}
        />
    ) : (
        <Button
            icon="image-plus-outline"
            label="Add photos"
            onPress={actions.photoPicker.pickPhotos}
            {...props}
        />
    );

export default AddPicturesButton;
