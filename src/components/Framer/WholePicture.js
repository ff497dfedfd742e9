import { useEffect } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import WallpaperPreview from "@/components/Effects/WallpaperPreview";
import { useFramedImage } from "@/hooks/useFramedImage";
import { useScreenSize } from "@/hooks/useScreenSize";
import { CENTERED_CROP } from "@/rendering/cropGeometry";
import { NO_EFFECTS } from "@/rendering/drawWallpaper";
import { limitWidth } from "@/rendering/preview";
import { RADII } from "@/theme/tokens";

const WHOLE_CROP = { ...CENTERED_CROP, fit: "blurFit" };

/** The whole picture over its blurred copy, drawn in `frame` as it will be set. */
const WholePicture = ({ path, frame, onError }) => {
    const { x, y, width, height } = frame;
    const screenSize = useScreenSize();
    const size = limitWidth(screenSize, width * PixelRatio.get());
    const { image, hasFailed } = useFramedImage({ path, crop: WHOLE_CROP, size });

    useEffect(() => {
        if (hasFailed) onError();
    }, [hasFailed, onError]);

    return (
        <View style={[styles.frame, { left: x, top: y, width, height }]}>
            {image && (
                <WallpaperPreview
                    image={image}
                    effects={NO_EFFECTS}
                    width={width}
                    height={height}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { position: "absolute", overflow: "hidden", borderRadius: RADII.card }
});

export default WholePicture;
