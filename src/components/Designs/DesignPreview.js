import { SkiaPictureView } from "@shopify/react-native-skia";
import { StyleSheet, View } from "react-native";

import DesignImage from "./DesignImage";
import { useDesignPicture } from "./useDesignPicture";
import { useScreenSize } from "./useScreenSize";
import { useThumbnailCache } from "./useThumbnailCache";

/** Draws the whole of the design's PNG, as large as fits `maxSize` in dp. */
const DesignPreview = ({ design, maxSize }) => {
    const screenSize = useScreenSize();
    const scale = Math.min(
        maxSize.width / screenSize.width,
        maxSize.height / screenSize.height
    );
    const picture = useDesignPicture(design, screenSize, scale);
    const placeholderPath = useThumbnailCache().getStoredPath(design);
    const size = { width: screenSize.width * scale, height: screenSize.height * scale };

    // Canvas reads its picture asynchronously, possibly after the picture is disposed;
    // SkiaPictureView takes its own reference during the commit.
    return (
        <View aria-hidden style={size}>
            <DesignImage design={design} path={placeholderPath} />
            {picture && <SkiaPictureView picture={picture} style={styles.canvas} />}
        </View>
    );
};

const styles = StyleSheet.create({
    canvas: { flex: 1, pointerEvents: "none" }
});

export default DesignPreview;
