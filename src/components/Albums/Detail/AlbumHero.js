import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AlbumCover from "@/components/Common/AlbumCover";
import Badge from "@/components/Common/Badge";
import Text from "@/components/Common/Text";
import { selectPictureCount, selectStarredCount } from "@/state/selectors/pictures";
import { DARK_COLORS, RADII, SPACING } from "@/theme/tokens";
import { formatCount, formatNumber } from "@/utils/format";
import { isolateText } from "@/utils/isolateText";

import { ORDER_LABELS } from "../orderLabels";
import { useUsageBadge } from "../useUsageBadge";

// In the dark theme the cover fades into the screen; in the light theme it ends as a card.
// The name has its own gradient, so that it stays legible however tall the text grows.
const getFadeColors = (alphas) => alphas.map((alpha) => DARK_COLORS.background + alpha);
const BADGE_FADE_COLORS = getFadeColors(["00", "1a", "59", "a6"]);
const CAPTION_FADE_COLORS = getFadeColors(["a6", "e0", "ff"]);

const AlbumHero = ({ album, height }) => {
    const pictureCount = useSelector((state) => selectPictureCount(state, album.id));
    const starredCount = useSelector((state) => selectStarredCount(state, album.id));
    const usageBadge = useUsageBadge(album.id);
    const facts = [
        formatCount(pictureCount, "picture"),
        starredCount > 0 && `${formatNumber(starredCount)} starred`,
        ORDER_LABELS[album.order]
    ];

    return (
        <View style={[styles.hero, { minHeight: height }]}>
            <AlbumCover albumId={album.id} style={styles.cover} />
            <LinearGradient colors={BADGE_FADE_COLORS} style={styles.badges}>
                {usageBadge && <Badge overPicture {...usageBadge} />}
                {album.source === "folder" && (
                    <Badge
                        overPicture
                        icon="folder-sync-outline"
                        label={`Follows ${isolateText(album.folderName)}`}
                    />
                )}
            </LinearGradient>
            <LinearGradient colors={CAPTION_FADE_COLORS} style={styles.caption}>
                <Text
                    role="heading"
                    variant="display"
                    color="onPicture"
                    numberOfLines={2}
                >
                    {album.name}
                </Text>
                <Text variant="bodySmall" color="onPicture">
                    {facts.filter(Boolean).join(" · ")}
                </Text>
            </LinearGradient>
        </View>
    );
};

const styles = StyleSheet.create({
    hero: {
        justifyContent: "flex-end",
        paddingTop: 72,
        overflow: "hidden",
        borderBottomLeftRadius: RADII.sheet,
        borderBottomRightRadius: RADII.sheet
    },
    cover: { ...StyleSheet.absoluteFill, borderRadius: 0 },
    badges: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignContent: "flex-end",
        gap: SPACING.xs,
        minHeight: 104,
        paddingHorizontal: SPACING.lg,
        paddingTop: 40,
        paddingBottom: SPACING.sm
    },
    caption: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg }
});

export default AlbumHero;
