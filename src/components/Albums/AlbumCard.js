import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AlbumCover from "@/components/Common/AlbumCover";
import Badge from "@/components/Common/Badge";
import ProgressBar from "@/components/Common/ProgressBar";
import Scrim from "@/components/Common/Scrim";
import Text from "@/components/Common/Text";
import Touchable from "@/components/Common/Touchable";
import { selectImportProgress } from "@/state/selectors/albums";
import { selectPictureCount } from "@/state/selectors/pictures";
import { RADII, SPACING } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

import { describeImportProgress } from "./importText";
import { useUsageBadge } from "./useUsageBadge";

const FOLLOWED_BADGE = { label: "Follows folder", icon: "folder-sync-outline" };
const ACCESS_LOST_BADGE = {
    label: "Access lost – reselect folder",
    icon: "folder-alert-outline",
    overPicture: false
};

const AlbumCard = ({ album }) => {
    const router = useRouter();
    const pictureCount = useSelector((state) => selectPictureCount(state, album.id));
    const importState = useSelector((state) => selectImportProgress(state, album.id));
    const usageBadge = useUsageBadge(album.id);

    // Routine scans are not shown, or every return to the app would flash a bar.
    const progress =
        importState?.phase === "copying" && describeImportProgress(importState);
    const status = progress ? progress.label : formatCount(pictureCount, "picture");
    const directoryBadge = album.accessLost ? ACCESS_LOST_BADGE : FOLLOWED_BADGE;
    const badges = [usageBadge, album.source === "folder" && directoryBadge].filter(
        Boolean
    );
    const hasCover = pictureCount > 0;
    const color = hasCover ? "onPicture" : "text";

    return (
        <Touchable
            label={[album.name, status, ...badges.map(({ label }) => label)].join(", ")}
            onPress={() => router.navigate(`/albums/${album.id}`)}
            style={styles.card}
        >
            <AlbumCover albumId={album.id} style={StyleSheet.absoluteFill} />
            {hasCover && <Scrim style={styles.scrim} />}
            <View style={styles.badges}>
                {badges.map((badge) => (
                    <Badge key={badge.label} overPicture {...badge} />
                ))}
            </View>
            <View style={styles.caption}>
                <Text variant="title" color={color} numberOfLines={2}>
                    {album.name}
                </Text>
                <Text variant="labelSmall" color={color}>
                    {status}
                </Text>
                {progress && (
                    <View style={styles.progress}>
                        <ProgressBar overPicture={hasCover} {...progress} />
                    </View>
                )}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    card: { aspectRatio: 2 / 3, justifyContent: "flex-end", borderRadius: RADII.card },
    scrim: { height: "55%" },
    badges: {
        position: "absolute",
        top: SPACING.sm,
        left: SPACING.sm,
        right: SPACING.sm,
        alignItems: "flex-start",
        gap: SPACING.xs
    },
    caption: { padding: SPACING.lg },
    progress: { marginTop: SPACING.sm }
});

export default AlbumCard;
