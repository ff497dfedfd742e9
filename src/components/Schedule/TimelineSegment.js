import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Scrim from "@/components/Common/Scrim";
import Text from "@/components/Common/Text";
import Thumbnail from "@/components/Common/Thumbnail";
import { selectCoverPicture, selectPicture } from "@/state/selectors/pictures";
import { SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

// A shorter segment has no room for a legible name.
const MIN_NAMED_DURATION_MIN = 240;

/** One segment of `getDayTimeline`. The default source is dimmed, so rules stand out. */
const TimelineSegment = ({ segment: { startMinute, endMinute, source }, name }) => {
    const colors = useColors();
    const picture = useSelector((state) =>
        source?.albumId
            ? selectCoverPicture(state, source.albumId)
            : selectPicture(state, source?.pictureId)
    );
    const durationMin = endMinute - startMinute;
    const frameStyle = { flex: durationMin, backgroundColor: colors.raisedSurface };

    return (
        <View style={[styles.frame, frameStyle]}>
            {picture && <Thumbnail picture={picture} style={styles.fill} />}
            {source?.kind === "rule" && <Scrim edge="bottom" style={styles.scrim} />}
            {source && source.kind !== "rule" && (
                <View style={[styles.fill, { backgroundColor: colors.pictureOverlay }]} />
            )}
            {durationMin >= MIN_NAMED_DURATION_MIN && (
                <Text
                    variant="caption"
                    color={source ? "onPicture" : "secondaryText"}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                    style={styles.name}
                >
                    {name}
                </Text>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { overflow: "hidden" },
    fill: { position: "absolute", inset: 0, borderRadius: 0 },
    scrim: { height: "75%" },
    name: { position: "absolute", left: 6, right: 2, bottom: SPACING.xs }
});

export default TimelineSegment;
