import { useRef, useState } from "react";
import { useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import DiscardDialog from "@/components/Common/DiscardDialog";
import Header from "@/components/Common/Header";
import Screen from "@/components/Common/Screen";
import TextField from "@/components/Common/TextField";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { selectImportProgress } from "@/state/selectors/albums";
import { getNameError } from "@/utils/names";

import ImportProgress from "../ImportProgress";
import DeleteAlbumButton from "./DeleteAlbumButton";
import OrderSection from "./OrderSection";
import SourceSection from "./SourceSection";
import { useAlbumDraft } from "./useAlbumDraft";
import { useAlbumSave } from "./useAlbumSave";

const getDirectoryError = ({ source, directory }, album) =>
    source === "folder" && !directory && !album?.folderUri
        ? "Choose a folder to follow"
        : null;

/** Edits `album`, or creates an album without one. */
const AlbumForm = ({ album }) => {
    const albumDraft = useAlbumDraft(album);
    const { draft, hasEdits, isLoading, changeDraft, handOverPhotos } = albumDraft;
    const { saveDraft, isSaving, savedAlbumId } = useAlbumSave({
        album,
        onImport: handOverPhotos
    });
    const { dialogProps, leaveScreen } = useDiscardGuard(
        hasEdits && savedAlbumId === null
    );
    const isImporting = useSelector((state) =>
        Boolean(selectImportProgress(state, savedAlbumId))
    );
    const nameFieldRef = useRef(null);
    const [wasSubmitted, setWasSubmitted] = useState(false);

    const isBusy = isLoading || isSaving;
    const nameError = getNameError(draft.name);
    const directoryError = getDirectoryError(draft, album);

    const submitForm = () => {
        setWasSubmitted(true);
        // Focus scrolls the field and its error into view.
        if (nameError) nameFieldRef.current.focus();
        else if (!directoryError) saveDraft(draft, leaveScreen);
    };

    const footer = isImporting ? (
        <ImportProgress albumId={savedAlbumId} />
    ) : (
        <Button label="Save" disabled={isBusy} onPress={submitForm} />
    );

    const header = (
        <Header
            title={album ? "Edit album" : "New album"}
            actions={
                album && <DeleteAlbumButton album={album} leaveScreen={leaveScreen} />
            }
        />
    );

    return (
        <Screen scrollable header={header} footer={footer}>
            <TextField
                ref={nameFieldRef}
                label="Name"
                value={draft.name}
                error={wasSubmitted || draft.name.trim() ? nameError : null}
                editable={!isSaving}
                returnKeyType="done"
                onChangeText={(name) => changeDraft({ name })}
            />
            <SourceSection
                album={album}
                albumDraft={albumDraft}
                directoryError={wasSubmitted ? directoryError : null}
                disabled={isBusy}
            />
            <OrderSection
                order={draft.order}
                disabled={isSaving}
                onChange={(order) => changeDraft({ order })}
            />
            <DiscardDialog {...dialogProps} />
        </Screen>
    );
};

export default AlbumForm;
