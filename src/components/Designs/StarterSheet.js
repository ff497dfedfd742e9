import { chunk } from "es-toolkit";
import { StyleSheet, View } from "react-native";

import Banner from "@/components/Common/Banner";
import Button from "@/components/Common/Button";
import ProgressCard from "@/components/Common/ProgressCard";
import Sheet from "@/components/Common/Sheet";
import { STARTER_DESIGNS } from "@/designs/catalog";
import { RADII, SPACING } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

import DesignThumbnail from "./DesignThumbnail";
import { useStarterAlbum } from "./useStarterAlbum";

const DESIGN_COUNT = STARTER_DESIGNS.length;
const COLUMN_COUNT = 6;

/** Shows the starter designs, and asks before it replaces the phone's wallpapers. */
const StarterSheet = ({ visible, onDismiss }) => {
    const { renderedCount, errorMessage, startCreation, cancelCreation } =
        useStarterAlbum(onDismiss);
    const isSaving = renderedCount === DESIGN_COUNT;

    const closeSheet = () => {
        cancelCreation();
        onDismiss();
    };

    const footer =
        renderedCount === null ? (
            <>
                {errorMessage && <Banner tone="error" message={errorMessage} />}
                <Button
                    label={errorMessage ? "Try again" : "Use on Home and Lock"}
                    onPress={startCreation}
                />
            </>
        ) : (
            <ProgressCard
                label={
                    isSaving
                        ? "Saving"
                        : `Drawing ${renderedCount + 1} of ${DESIGN_COUNT}`
                }
                progress={renderedCount / DESIGN_COUNT}
                onCancel={isSaving ? undefined : cancelCreation}
            />
        );

    return (
        <Sheet
            visible={visible}
            title="Start with designs"
            subtitle={`An album of ${formatCount(DESIGN_COUNT, "design")} that take turns as your wallpaper. Choose how often in Schedule.`}
            footer={footer}
            onDismiss={isSaving ? undefined : closeSheet}
        >
            <View style={styles.grid}>
                {chunk(STARTER_DESIGNS, COLUMN_COUNT).map((designs) => (
                    <View key={designs[0].id} style={styles.row}>
                        {designs.map((design) => (
                            <DesignThumbnail
                                key={design.id}
                                design={design}
                                borderRadius={RADII.thumbnail}
                                style={styles.tile}
                            />
                        ))}
                    </View>
                ))}
            </View>
        </Sheet>
    );
};

const styles = StyleSheet.create({
    grid: { gap: SPACING.xs },
    row: { flexDirection: "row", gap: SPACING.xs },
    tile: { flex: 1 }
});

export default StarterSheet;
