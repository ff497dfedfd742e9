import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { useIsMounted } from "@/hooks/useIsMounted";
import { useServices } from "@/hooks/useServices";
import { releaseUnusedDirectory } from "@/operations/albums";
import { logError } from "@/utils/errors";

import { useDirectoryPicker } from "../useDirectoryPicker";
import { usePhotoPicker } from "../usePhotoPicker";

const createDraft = (album) => ({
    name: album?.name ?? "",
    order: album?.order ?? "shuffle",
    source: album?.source ?? "picked",
    photos: [],
    // A newly picked directory; the one that `album` already follows is not repeated here.
    directory: null
});

/**
 * The form's unsaved values and the pickers that fill them. The picker's cache copies and
 * a directory grant that the draft still holds when the form closes are released.
 */
export const useAlbumDraft = (album) => {
    const dispatch = useDispatch();
    const isMounted = useIsMounted();
    const { pickers } = useServices();
    const [initialDraft] = useState(() => createDraft(album));
    const [draft, setDraft] = useState(initialDraft);
    const ownsPhotosRef = useRef(true);

    const changeDraft = (changes) =>
        setDraft((previous) => ({ ...previous, ...changes }));
    const releasePhotos = () => pickers.releasePhotos(draft.photos).catch(logError);
    const releaseDirectory = () => dispatch(releaseUnusedDirectory(draft.directory?.uri));

    const clearPhotos = () => {
        releasePhotos();
        changeDraft({ photos: [] });
    };

    const photoPicker = usePhotoPicker((photos) => {
        if (isMounted()) changeDraft({ photos: [...draft.photos, ...photos] });
        else pickers.releasePhotos(photos).catch(logError);
    });

    const directoryPicker = useDirectoryPicker((directory) => {
        if (directory.uri !== draft.directory?.uri) releaseDirectory();
        changeDraft({ directory });
    });

    // An import outlives the form and releases the photos itself.
    const handOverPhotos = () => {
        ownsPhotosRef.current = false;
    };

    const onClose = useEffectEvent(() => {
        if (ownsPhotosRef.current) releasePhotos();
        releaseDirectory();
    });
    useEffect(() => () => onClose(), []);

    const isLoading = photoPicker.isPicking || directoryPicker.isMeasuring;
    const hasEdits =
        isLoading ||
        ["name", "order", "source"].some((key) => draft[key] !== initialDraft[key]) ||
        draft.photos.length > 0 ||
        draft.directory !== null;

    return {
        draft,
        hasEdits,
        isLoading,
        photoPicker,
        directoryPicker,
        changeDraft,
        clearPhotos,
        handOverPhotos
    };
};
