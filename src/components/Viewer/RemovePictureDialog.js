import { useDispatch, useSelector } from "react-redux";

import ConfirmDialog from "@/components/Common/ConfirmDialog";
import { useOperation } from "@/hooks/useOperation";
import { removePictures } from "@/operations/pictures";
import { showMessage } from "@/state/reducers/sessionReducer";
import { selectAlbumNames } from "@/state/selectors/status";

/** Asks before it removes `picture` from its album. */
const RemovePictureDialog = ({ picture, onDismiss }) => {
    const dispatch = useDispatch();
    const runOperation = useOperation();
    const { id, albumId, origin } = picture;
    const albumName = useSelector((state) => selectAlbumNames(state)[albumId]);

    const removePicture = async () => {
        onDismiss();
        const { ok } = await runOperation(removePictures({ albumId, pictureIds: [id] }));
        if (ok) dispatch(showMessage(`Removed from ${albumName}`));
    };

    return (
        <ConfirmDialog
            visible
            destructive
            title="Remove this picture?"
            message={
                origin === "design"
                    ? `It will be removed from ${albumName}, along with any edits you made to the design.`
                    : `It will be removed from ${albumName}. The original photo stays on your phone.`
            }
            confirmLabel="Remove"
            onConfirm={removePicture}
            onDismiss={onDismiss}
        />
    );
};

export default RemovePictureDialog;
