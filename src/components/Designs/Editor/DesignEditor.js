import { isEqual } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import AlbumSheet from "@/components/Common/AlbumSheet";
import Button from "@/components/Common/Button";
import ButtonRow from "@/components/Common/ButtonRow";
import DiscardDialog from "@/components/Common/DiscardDialog";
import FadingLayer from "@/components/Viewer/FadingLayer";
import { createSeed } from "@/designs/randomDesign";
import { useBackHandler } from "@/hooks/useBackHandler";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useServices } from "@/hooks/useServices";
import { DARK_COLORS } from "@/theme/tokens";

import { useAddToAlbum } from "../useAddToAlbum";
import EditorHeader from "./EditorHeader";
import EditorPanel from "./EditorPanel";
import EditorPreview from "./EditorPreview";
import GalleryPermissionDialog from "./GalleryPermissionDialog";
import { useSavePng } from "./useSavePng";

// Both labels fit this width, which keeps the buttons side by side at 320 dp.
const MIN_BUTTON_WIDTH = 132;

const DesignEditor = ({ originalDesign }) => {
    const { random } = useServices();
    const [design, setDesign] = useState(originalDesign);
    const [lastSave, setLastSave] = useState(null);
    const [tool, setTool] = useState(null);
    const [areControlsVisible, setAreControlsVisible] = useState(true);
    const { chooseAlbum, isAdding, sheetProps } = useAddToAlbum(setLastSave);
    const { savePng, isSaving, dialogProps } = useSavePng(design, setLastSave);

    const isEdited = !isEqual(design, originalDesign);
    const isSaved = isEqual(design, lastSave?.design);
    const isBusy = isAdding || isSaving;
    const discardGuard = useDiscardGuard(!tool && isEdited && !isSaved);
    useBackHandler(tool !== null, () => setTool(null));

    const changeDesign = (changes) =>
        setDesign((current) => ({ ...current, ...changes }));

    // The last confirmation must not stand beside the failure of a new attempt.
    const startSave = (save) => {
        setLastSave({ ...lastSave, message: null });
        save(design);
    };

    const resetDesign = () => {
        setTool(null);
        setDesign(originalDesign);
    };

    return (
        <View style={styles.screen}>
            <EditorPreview
                design={design}
                areControlsVisible={areControlsVisible}
                onPress={() => setAreControlsVisible(!areControlsVisible)}
            />
            {areControlsVisible && (
                <FadingLayer>
                    <EditorHeader
                        title={design.name}
                        canReset={isEdited}
                        onVary={() =>
                            changeDesign({ seed: createSeed(random.getNumber) })
                        }
                        onReset={resetDesign}
                    />
                    <EditorPanel
                        design={design}
                        tool={tool}
                        savedMessage={isSaved ? lastSave.message : null}
                        onChange={changeDesign}
                        onToolChange={setTool}
                    >
                        <ButtonRow minButtonWidth={MIN_BUTTON_WIDTH}>
                            <Button
                                variant="secondary"
                                label={isSaving ? "Saving…" : "Save PNG"}
                                disabled={isBusy}
                                onPress={() => startSave(savePng)}
                            />
                            <Button
                                label={isAdding ? "Adding…" : "Add to album"}
                                disabled={isBusy}
                                onPress={() => startSave(chooseAlbum)}
                            />
                        </ButtonRow>
                    </EditorPanel>
                </FadingLayer>
            )}
            <AlbumSheet {...sheetProps} />
            <GalleryPermissionDialog {...dialogProps} />
            <DiscardDialog {...discardGuard.dialogProps} />
        </View>
    );
};

const styles = StyleSheet.create({
    // Not a Screen, which would resize the preview for the keyboard of a sheet above it.
    screen: { flex: 1, backgroundColor: DARK_COLORS.background }
});

export default DesignEditor;
