import { StyleSheet, View } from "react-native";

import AlbumCover from "@/components/Common/AlbumCover";
import ScreenOverlay from "@/components/Common/ScreenOverlay";
import Text from "@/components/Common/Text";
import { getModeAlbumId } from "@/rotation/modes";
import { RADII, SPACING } from "@/theme/tokens";
import { SCREENS, SCREEN_NAMES } from "@/utils/screens";

/** Both screens in miniature, each with the cover of the mode's album for it. */
const ModePreview = ({ mode }) => (
    <View aria-hidden style={styles.row}>
        {SCREENS.map((screen) => {
            const albumId = getModeAlbumId(mode, screen);
            return (
                <View key={screen} style={styles.column}>
                    <View>
                        <AlbumCover
                            albumId={albumId}
                            icon={albumId ? "image-multiple-outline" : "clock-outline"}
                            style={styles.cover}
                        />
                        {Boolean(albumId) && <ScreenOverlay screen={screen} />}
                    </View>
                    <Text variant="caption" color="secondaryText">
                        {SCREEN_NAMES[screen]}
                    </Text>
                </View>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        justifyContent: "center",
        gap: SPACING.md,
        paddingTop: SPACING.md
    },
    column: { alignItems: "center", gap: SPACING.sm },
    cover: { width: 132, height: 280, borderRadius: RADII.card }
});

export default ModePreview;
