import Banner from "@/components/Common/Banner";
import ButtonRow from "@/components/Common/ButtonRow";
import SectionHeader from "@/components/Common/SectionHeader";
import { isolateText } from "@/utils/isolateText";

import LargeDirectoryDialog from "../LargeDirectoryDialog";
import PhotoPickerDialog from "../PhotoPickerDialog";
import DirectoryRow from "./DirectoryRow";
import PickedPhotos from "./PickedPhotos";
import SourceCard from "./SourceCard";

/** The "Pictures" part of the form. `albumDraft` is the result of `useAlbumDraft`. */
const SourceSection = ({ album, albumDraft, directoryError, disabled }) => {
    const { draft, changeDraft, clearPhotos, photoPicker, directoryPicker } = albumDraft;
    const isPicked = draft.source === "picked";

    const choosePhotos = () => {
        changeDraft({ source: "picked" });
        if (isPicked || draft.photos.length === 0) photoPicker.pickPhotos();
    };

    const chooseDirectory = () => {
        changeDraft({ source: "folder" });
        if (!draft.directory && !album?.folderUri) directoryPicker.pickDirectory();
    };

    return (
        <>
            <SectionHeader title="Pictures" />
            <ButtonRow role="radiogroup" aria-label="Pictures">
                <SourceCard
                    icon="image-multiple-outline"
                    title="Pick photos"
                    subtitle="Choose them yourself"
                    isSelected={isPicked}
                    disabled={disabled}
                    onPress={choosePhotos}
                />
                <SourceCard
                    icon="folder-sync-outline"
                    title="Follow folder"
                    subtitle="New photos join in"
                    isSelected={!isPicked}
                    disabled={disabled}
                    onPress={chooseDirectory}
                />
            </ButtonRow>
            {isPicked && (
                <PickedPhotos
                    photos={draft.photos}
                    isNewAlbum={!album}
                    isPicking={photoPicker.isPicking}
                    disabled={disabled}
                    onAdd={photoPicker.pickPhotos}
                    onClear={clearPhotos}
                />
            )}
            {isPicked && Boolean(album?.folderUri) && (
                <Banner
                    tone="info"
                    message={`The album will stop following ${isolateText(album.folderName)}. It keeps its pictures.`}
                />
            )}
            {!isPicked && (
                <DirectoryRow
                    album={album}
                    directory={draft.directory}
                    error={directoryError}
                    isMeasuring={directoryPicker.isMeasuring}
                    disabled={disabled}
                    onPress={directoryPicker.pickDirectory}
                />
            )}
            <PhotoPickerDialog {...photoPicker} />
            <LargeDirectoryDialog {...directoryPicker.dialogProps} />
        </>
    );
};

export default SourceSection;
