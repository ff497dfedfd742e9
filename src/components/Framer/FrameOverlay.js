import { StyleSheet, View } from "react-native";

import ScreenOverlay from "@/components/Common/ScreenOverlay";
import { CLOCK_ZONE, DOCK_ZONE, getZoneRect } from "@/rendering/screenZones";
import { RADII } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

const GUIDES = {
    home: { zone: DOCK_ZONE, testID: "dock-guide" },
    lock: { zone: CLOCK_ZONE, testID: "clock-guide" }
};
const GUIDE_FILL = "rgba(0, 0, 0, 0.08)";

const getRectStyle = ({ x, y, width, height }) => ({ left: x, top: y, width, height });

/** Dims the picture outside `frame`, and marks the clock or the dock inside it. */
const FrameOverlay = ({ screen, frame }) => {
    const colors = useColors();
    const { zone, testID } = GUIDES[screen];
    // One wide border dims everything around the frame's rounded corners.
    const borderWidth = Math.ceil(Math.max(frame.x, frame.y)) + RADII.card;
    const maskStyle = {
        margin: -borderWidth,
        borderWidth,
        borderRadius: borderWidth + RADII.card,
        borderColor: colors.pictureOverlay
    };

    return (
        <View testID="frame" style={[styles.frame, getRectStyle(frame)]}>
            <View style={[StyleSheet.absoluteFill, maskStyle]} />
            <View style={[styles.outline, { borderColor: colors.onPicture }]} />
            <View
                testID={testID}
                style={[
                    styles.guide,
                    getRectStyle(getZoneRect(zone, frame)),
                    { borderColor: colors.onPicture }
                ]}
            />
            <ScreenOverlay screen={screen} />
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { position: "absolute", pointerEvents: "none" },
    // Outside the frame, so that it covers no part of the wallpaper.
    outline: {
        ...StyleSheet.absoluteFill,
        margin: -2,
        borderWidth: 2,
        borderRadius: RADII.card + 2
    },
    guide: {
        position: "absolute",
        borderWidth: 1,
        borderStyle: "dashed",
        borderRadius: RADII.tile,
        backgroundColor: GUIDE_FILL
    }
});

export default FrameOverlay;
