import { isEqual } from "es-toolkit";
import { useRef, useState } from "react";
import { useSelector } from "react-redux";

import AlbumField from "@/components/Common/AlbumField";
import Banner from "@/components/Common/Banner";
import EditorScreen from "@/components/Common/EditorScreen";
import FieldNote from "@/components/Common/FieldNote";
import RowGroup from "@/components/Common/RowGroup";
import TextField from "@/components/Common/TextField";
import { deleteMode, saveMode } from "@/operations/modes";
import { isolateText } from "@/utils/isolateText";

import ModePreview from "./ModePreview";
import { getModeChanges, getModeErrors, hasAlbum } from "./modeForm";
import { MODE_EXPLANATIONS, MODE_ICONS } from "./modeKinds";

const NO_ALBUM_PROPS = { noneLabel: "Normal schedule", noneIcon: "clock-outline" };
const MIRROR_HINT = "Lock is set to Same as Home, so it follows the Home album.";

/** `initialMode` has no `id` when the mode is new. */
const ModeEditor = ({ initialMode }) => {
    const { id, kind, name } = initialMode;
    const [mode, setMode] = useState(initialMode);
    const nameFieldRef = useRef(null);
    const [showsErrors, setShowsErrors] = useState(false);
    const isMirrored = useSelector((state) => state.screens.lock.mirrorHome);
    const errors = getModeErrors(mode);
    const isManual = kind === "manual";
    const shownMode = isMirrored ? { ...mode, lockAlbumId: mode.homeAlbumId } : mode;

    const changeMode = (changes) => setMode((current) => ({ ...current, ...changes }));

    const getSaveOperation = () => {
        setShowsErrors(true);
        // Focus scrolls the field and its error into view.
        if (errors.name) nameFieldRef.current.focus();
        if (errors.name || errors.albums) return null;
        return saveMode(getModeChanges(mode, initialMode));
    };

    const deletion = id &&
        isManual && {
            label: "Delete mode",
            title: `Delete “${isolateText(name)}”?`,
            message: "Its shortcut stops working. Its albums and pictures are kept.",
            operation: deleteMode(id)
        };

    return (
        <EditorScreen
            title={id ? name : "New mode"}
            hasEdits={!isEqual(mode, initialMode)}
            getSaveOperation={getSaveOperation}
            deletion={deletion}
        >
            <Banner
                tone="info"
                icon={MODE_ICONS[kind]}
                message={MODE_EXPLANATIONS[kind]}
            />
            {isManual && (
                <TextField
                    ref={nameFieldRef}
                    label="Name"
                    value={mode.name}
                    error={showsErrors && errors.name}
                    returnKeyType="done"
                    onChangeText={(text) => changeMode({ name: text })}
                />
            )}
            <RowGroup>
                <AlbumField
                    label="Home screen"
                    {...NO_ALBUM_PROPS}
                    albumId={mode.homeAlbumId}
                    onChange={(homeAlbumId) => changeMode({ homeAlbumId })}
                />
                <AlbumField
                    label="Lock screen"
                    {...NO_ALBUM_PROPS}
                    albumId={mode.lockAlbumId}
                    onChange={(lockAlbumId) => changeMode({ lockAlbumId })}
                />
            </RowGroup>
            <FieldNote
                error={showsErrors && errors.albums}
                hint={isMirrored && MIRROR_HINT}
            />
            {hasAlbum(shownMode) && <ModePreview mode={shownMode} />}
        </EditorScreen>
    );
};

export default ModeEditor;
