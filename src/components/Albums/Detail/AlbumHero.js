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
const FADE_COLORS = ["00", "99", "ff"].map((alpha) => DARK_COLORS.background + alpha);
const FADE_LOCATIONS = [0.42, 0.72, 1];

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
            <LinearGradient
                colors={FADE_COLORS}
                locations={FADE_LOCATIONS}
                style={StyleSheet.absoluteFill}
            />
            <View style={styles.badges}>
                {usageBadge && <Badge overPicture {...usageBadge} />}
                {album.source === "folder" && (
                    <Badge
                        overPicture
                        icon="folder-sync-outline"
                        label={`Follows ${isolateText(album.folderName)}`}
                    />
                )}
            </View>
            <Text role="heading" variant="display" color="onPicture" numberOfLines={2}>
                {album.name}
            </Text>
            <Text variant="bodySmall" color="onPicture">
                {facts.filter(Boolean).join(" · ")}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    hero: {
        justifyContent: "flex-end",
        padding: SPACING.lg,
        paddingTop: 112,
        overflow: "hidden",
        borderBottomLeftRadius: RADII.sheet,
        borderBottomRightRadius: RADII.sheet
    },
    cover: { ...StyleSheet.absoluteFill, borderRadius: 0 },
    badges: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: SPACING.xs,
        marginBottom: SPACING.sm
    }
});

export default AlbumHero;
