import { clamp } from "es-toolkit";
import { Image } from "expo-image";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import ClockOverlay from "@/components/Common/ClockOverlay";

import centerDesign from "../../../assets/first-run/center.jpg";
import leftDesign from "../../../assets/first-run/left.jpg";
import rightDesign from "../../../assets/first-run/right.jpg";

const ASPECT_RATIO = 0.48;
// The window height that the header, text, buttons and tab bar take at font scale 1, in dp.
const RESERVED_HEIGHT = 540;
const MIN_HEIGHT = 104;

/** Three fanned-out phones that show built-in designs, sized to the room that is left. */
const PhoneCards = () => {
    const window = useWindowDimensions();
    const maxHeight = Math.min(window.width * 0.92, 440);
    const height = clamp(
        window.height - RESERVED_HEIGHT * window.fontScale,
        MIN_HEIGHT,
        maxHeight
    );
    const width = height * ASPECT_RATIO;
    const cardStyle = [styles.card, { width, height, borderRadius: width * 0.15 }];

    const renderSideCard = (source, direction) => {
        const transform = [
            { translateX: direction * width * 0.56 },
            { translateY: height * 0.03 },
            { rotate: `${direction * 8}deg` },
            { scale: 0.84 }
        ];
        return (
            <View style={[cardStyle, styles.sideCard, { transform }]}>
                <Image
                    source={source}
                    accessibilityLabel=""
                    style={StyleSheet.absoluteFill}
                />
            </View>
        );
    };

    return (
        <View aria-hidden>
            {renderSideCard(leftDesign, -1)}
            {renderSideCard(rightDesign, 1)}
            <View style={cardStyle}>
                <Image
                    source={centerDesign}
                    accessibilityLabel=""
                    style={StyleSheet.absoluteFill}
                />
                <ClockOverlay />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    card: { overflow: "hidden", boxShadow: "0 10px 28px rgba(0, 0, 0, 0.3)" },
    sideCard: { position: "absolute" }
});

export default PhoneCards;
