import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { DARK_COLORS } from "@/theme/tokens";

import splashIcon from "../../../assets/splash-icon.png";

// The splash screen's imageWidth in app.json, so that the icon stays where it was.
const ICON_SIZE = 160;

/** Continues the splash screen while the stored data loads. */
const LoadingScreen = () => (
    <View style={styles.screen}>
        <StatusBar style="light" />
        <Image source={splashIcon} accessibilityLabel="Wallturn" style={styles.icon} />
        <ActivityIndicator
            accessibilityLabel="Loading"
            color={DARK_COLORS.accent}
            style={styles.indicator}
        />
    </View>
);

const styles = StyleSheet.create({
    screen: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: DARK_COLORS.background
    },
    icon: { width: ICON_SIZE, height: ICON_SIZE },
    indicator: { position: "absolute", bottom: "20%" }
});

export default LoadingScreen;
