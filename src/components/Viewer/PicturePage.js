import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/useServices";
import { NEUTRAL_BACKGROUND } from "@/rendering/neutralBackground";

import MissingPicture from "./MissingPicture";

/** The file at `path`, covering `size`, under its children. */
const PicturePage = ({ path, size, pageSize, isZoomed, missingMessage, children }) => {
    const { files } = useServices();
    const [failedPath, setFailedPath] = useState(null);
    const source = { uri: files.getUri(path) };

    if (path === failedPath) {
        return <MissingPicture message={missingMessage} style={pageSize} />;
    }

    return (
        <View testID="picture-page" style={size}>
            <Image
                source={source}
                accessibilityLabel=""
                onError={() => setFailedPath(path)}
                style={[StyleSheet.absoluteFill, path.endsWith(".webp") && styles.alpha]}
            />
            {/* Only the zoomed page pays for a bitmap at full resolution. */}
            {isZoomed && (
                <Image
                    source={source}
                    accessibilityLabel=""
                    allowDownscaling={false}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    alpha: { backgroundColor: NEUTRAL_BACKGROUND }
});

export default PicturePage;
