import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import DiscardDialog from "@/components/Common/DiscardDialog";
import Header from "@/components/Common/Header";
import Screen from "@/components/Common/Screen";
import MissingPicture from "@/components/Viewer/MissingPicture";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useOperation } from "@/hooks/useOperation";
import { savePictureCrop } from "@/operations/pictures";
import { showMessage } from "@/state/reducers/sessionReducer";
import { SPACING } from "@/theme/tokens";
import { SCREEN_NAMES } from "@/utils/screens";

import FitControl from "./FitControl";
import FramerStage from "./FramerStage";
import { useCropDraft } from "./useCropDraft";

const Framer = ({ picture, screen }) => {
    const dispatch = useDispatch();
    const runOperation = useOperation();
    const defaultFit = useSelector((state) => state.screens[screen].defaultFit);
    const cropDraft = useCropDraft({
        savedCrop: picture.crops[screen] ?? null,
        defaultFit
    });
    const { draft, crop, hasEdits, changeCrop, resetCrop } = cropDraft;
    const { dialogProps, leaveScreen } = useDiscardGuard(hasEdits);
    const [stageSize, onStageLayout] = useLayoutSize();
    const [isMissing, setIsMissing] = useState(false);
    const [isSaving, setIsSaving] = useState(false);

    const saveCrop = async () => {
        setIsSaving(true);
        const { ok } = await runOperation(
            savePictureCrop({ pictureId: picture.id, screen, crop: draft })
        );
        setIsSaving(false);
        if (!ok) return;
        dispatch(showMessage(`Framing saved for ${SCREEN_NAMES[screen]}`));
        leaveScreen();
    };

    const header = (
        <Header
            title={`Frame for ${SCREEN_NAMES[screen]}`}
            navigationIcon="close"
            navigationLabel="Close"
            actions={
                <Button
                    variant="text"
                    label="Reset"
                    disabled={draft === null}
                    onPress={resetCrop}
                />
            }
        />
    );

    if (isMissing) {
        return (
            <Screen scrollable header={header}>
                <MissingPicture style={styles.missing} />
            </Screen>
        );
    }

    const footer = (
        <>
            <FitControl
                label="Fit"
                value={crop.fit}
                onChange={(fit) => changeCrop({ ...crop, fit })}
            />
            <Button
                label="Save"
                loading={isSaving}
                disabled={isSaving}
                onPress={saveCrop}
            />
        </>
    );

    return (
        <Screen header={header} footer={footer}>
            <View testID="framer-stage" style={styles.stage} onLayout={onStageLayout}>
                {stageSize && (
                    <FramerStage
                        picture={picture}
                        screen={screen}
                        stageSize={stageSize}
                        cropDraft={cropDraft}
                        onError={() => setIsMissing(true)}
                    />
                )}
            </View>
            <DiscardDialog {...dialogProps} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    stage: { flex: 1, marginBottom: SPACING.sm, overflow: "hidden" },
    missing: { flexGrow: 1 }
});

export default Framer;
