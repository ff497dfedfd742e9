import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { SCREENS, SCREEN_NAMES } from "@/utils/screens";

import RotationControls from "./RotationControls";
import ScreenPreview from "./ScreenPreview";
import StatusLines from "./StatusLines";

/** Both screens side by side. While Lock mirrors Home they share one set of controls. */
const CurrentWallpapers = ({ onChooseAlbum }) => {
    const isMirrored = useSelector((state) => state.screens.lock.mirrorHome);
    const leadScreens = isMirrored ? ["home"] : SCREENS;

    return (
        <View role="group" aria-label="Current wallpapers" style={styles.card}>
            <View style={styles.row}>
                {SCREENS.map((screen) => (
                    <View key={screen} style={styles.column}>
                        <ScreenPreview
                            screen={screen}
                            onChooseAlbum={() =>
                                onChooseAlbum(isMirrored ? "home" : screen)
                            }
                        />
                        <StatusLines screen={screen} />
                    </View>
                ))}
            </View>
            <View style={styles.row}>
                {leadScreens.map((screen) => (
                    <View key={screen} style={styles.column}>
                        <RotationControls
                            screen={screen}
                            targetName={
                                isMirrored ? "Home and Lock" : SCREEN_NAMES[screen]
                            }
                        />
                    </View>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    card: { gap: SPACING.md, paddingBottom: SPACING.sm },
    row: { flexDirection: "row", justifyContent: "center", gap: SPACING.md },
    // At 320 dp the minimum makes the columns reach slightly into the screen's padding.
    column: { flex: 1, minWidth: 3 * TOUCH_TARGET, maxWidth: 220 }
});

export default CurrentWallpapers;
