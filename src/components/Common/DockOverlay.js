import { range } from "es-toolkit";
import { StyleSheet, View } from "react-native";

import { DOCK_ZONE } from "@/rendering/screenZones";
import { RADII } from "@/theme/tokens";

import { getZoneStyle } from "./zoneStyle";

const ICON_COUNT = 4;

/** Draws a home screen's icons in the dock zone of a phone-shaped parent. */
const DockOverlay = () => (
    <View aria-hidden style={styles.dock}>
        {range(ICON_COUNT).map((index) => (
            <View key={index} style={styles.icon} />
        ))}
    </View>
);

const styles = StyleSheet.create({
    dock: {
        ...getZoneStyle(DOCK_ZONE),
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-evenly"
    },
    icon: {
        height: "62%",
        aspectRatio: 1,
        borderRadius: RADII.full,
        backgroundColor: "rgba(255, 255, 255, 0.8)"
    }
});

export default DockOverlay;
