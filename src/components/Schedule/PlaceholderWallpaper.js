import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

// It stands in for a wallpaper, so it is the same in both themes.
const SKY_COLORS = ["#121833", "#2b3566", "#6b5f9e"];
const SKY_LOCATIONS = [0, 0.45, 0.8];
// From back to front. Each hill is wider than the parent, which clips it.
const HILLS = [
    { top: "68%", left: "15%", width: "130%", backgroundColor: "#3a3d75" },
    { top: "73%", left: "-55%", width: "135%", backgroundColor: "#282c59" },
    { top: "81%", left: "-30%", width: "190%", backgroundColor: "#181c3c" }
];

/** Fills a phone-shaped parent with hills at dusk. */
const PlaceholderWallpaper = () => (
    <View aria-hidden style={StyleSheet.absoluteFill}>
        <LinearGradient
            colors={SKY_COLORS}
            locations={SKY_LOCATIONS}
            style={StyleSheet.absoluteFill}
        />
        {HILLS.map((hillStyle) => (
            <View key={hillStyle.top} style={[styles.hill, hillStyle]} />
        ))}
    </View>
);

const styles = StyleSheet.create({
    hill: {
        position: "absolute",
        bottom: 0,
        borderTopLeftRadius: "50%",
        borderTopRightRadius: "50%"
    }
});

export default PlaceholderWallpaper;
