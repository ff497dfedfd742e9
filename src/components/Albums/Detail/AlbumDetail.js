import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import ProgressCard from "@/components/Common/ProgressCard";
import { dismissImportResult } from "@/state/reducers/sessionReducer";
import { selectImportProgress } from "@/state/selectors/albums";
import { selectAlbumPictures } from "@/state/selectors/pictures";

import ImportProgress from "../ImportProgress";
import LargeDirectoryDialog from "../LargeDirectoryDialog";
import PhotoPickerDialog from "../PhotoPickerDialog";
import { MEASURING_LABEL, PICKING_LABEL } from "../importText";
import EmptyAlbum from "./EmptyAlbum";
import FilledAlbum from "./FilledAlbum";
import { useAlbumActions } from "./useAlbumActions";

const AlbumDetail = ({ album }) => {
    const dispatch = useDispatch();
    const actions = useAlbumActions(album.id);
    const pictures = useSelector((state) => selectAlbumPictures(state, album.id));
    const hasImport = useSelector((state) =>
        Boolean(selectImportProgress(state, album.id))
    );
    const isCopying = useSelector(
        (state) => selectImportProgress(state, album.id)?.totalCount > 0
    );
    const { isMeasuring, dialogProps } = actions.directoryPicker;

    // The scan at each return to the app stays unseen unless it finds something to copy.
    const isImporting =
        isCopying || (hasImport && (actions.isRescanning || pictures.length === 0));

    // An import's result is shown for one visit.
    useEffect(() => {
        return () => {
            dispatch(dismissImportResult(album.id));
        };
    }, [dispatch, album.id]);

    const footer =
        (isImporting && <ImportProgress albumId={album.id} />) ||
        (isMeasuring && <ProgressCard label={MEASURING_LABEL} />) ||
        (actions.photoPicker.isPicking && <ProgressCard label={PICKING_LABEL} />);
    const contentProps = { album, actions, isImporting, footer };

    return (
        <>
            {pictures.length > 0 ? (
                <FilledAlbum pictures={pictures} {...contentProps} />
            ) : (
                <EmptyAlbum {...contentProps} />
            )}
            <PhotoPickerDialog {...actions.photoPicker} />
            <LargeDirectoryDialog {...dialogProps} />
        </>
    );
};

export default AlbumDetail;
