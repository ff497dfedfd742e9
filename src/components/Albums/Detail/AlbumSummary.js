import { useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import Button from "@/components/Common/Button";
import { SPACING } from "@/theme/tokens";

import AddPicturesButton from "./AddPicturesButton";
import AlbumHero from "./AlbumHero";
import AlbumNotices from "./AlbumNotices";
import UseOnSheet from "./UseOnSheet";

// The widths that the labels need at font scale 1; together they fit a 320 dp window.
const USE_BUTTON_WIDTH = 104;
const ADD_BUTTON_WIDTH = 168;
const NARROWEST_ROW_WIDTH = 288;

/** Everything above the grid: the cover, the two main actions and the notices. */
const AlbumSummary = ({ album, actions, heroHeight, isImporting }) => {
    const [isChoosingScreen, setIsChoosingScreen] = useState(false);
    const { fontScale } = useWindowDimensions();
    const getButtonStyle = (width) => ({
        flex: 1,
        minWidth: Math.min(width * fontScale, NARROWEST_ROW_WIDTH)
    });

    return (
        <>
            <AlbumHero album={album} height={heroHeight} />
            <View style={styles.controls}>
                <View style={styles.buttons}>
                    <Button
                        label="Use on…"
                        style={getButtonStyle(USE_BUTTON_WIDTH)}
                        onPress={() => setIsChoosingScreen(true)}
                    />
                    <AddPicturesButton
                        variant="secondary"
                        style={getButtonStyle(ADD_BUTTON_WIDTH)}
                        album={album}
                        actions={actions}
                        disabled={isImporting}
                    />
                </View>
                <AlbumNotices album={album} actions={actions} isImporting={isImporting} />
            </View>
            <UseOnSheet
                album={album}
                visible={isChoosingScreen}
                onDismiss={() => setIsChoosingScreen(false)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    controls: {
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md
    }
});

export default AlbumSummary;
