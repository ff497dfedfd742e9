import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useServices } from "@/hooks/useServices";
import { CENTERED_CROP, getPictureRect } from "@/rendering/cropGeometry";
import { NEUTRAL_BACKGROUND } from "@/rendering/neutralBackground";

/** Places the picture so that `liveCrop` falls inside `frame`, on the UI thread. */
const MovablePicture = ({ path, pictureSize, frame, liveCrop, onError }) => {
    const { files } = useServices();
    const { width, height } = getPictureRect({
        pictureSize,
        screenSize: frame,
        crop: CENTERED_CROP
    });

    const transformStyle = useAnimatedStyle(() => {
        const rect = getPictureRect({
            pictureSize,
            screenSize: frame,
            crop: liveCrop.get()
        });
        // A view scales around its centre.
        return {
            transform: [
                { translateX: frame.x + rect.x + (rect.width - width) / 2 },
                { translateY: frame.y + rect.y + (rect.height - height) / 2 },
                { scale: rect.width / width }
            ]
        };
    });

    return (
        <Animated.View style={[styles.picture, { width, height }, transformStyle]}>
            <Image
                source={{ uri: files.getUri(path) }}
                accessibilityLabel=""
                contentFit="fill"
                allowDownscaling={false}
                onError={onError}
                style={StyleSheet.absoluteFill}
            />
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    picture: {
        position: "absolute",
        top: 0,
        left: 0,
        backgroundColor: NEUTRAL_BACKGROUND,
        pointerEvents: "none"
    }
});

export default MovablePicture;
