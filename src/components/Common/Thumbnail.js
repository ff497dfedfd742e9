import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/useServices";
import { NEUTRAL_BACKGROUND } from "@/rendering/neutralBackground";
import { RADII } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Icon from "./Icon";

/**
 * Shows a `picture`, a `path` in the document directory or a `uri`, cropped to a square of
 * `size` or to the box of `style`. Without a source it shows `icon`. It is decorative: the
 * control around it carries the label.
 */
const Thumbnail = ({
    picture,
    path = picture?.localPath,
    uri,
    icon = "image-outline",
    size,
    style
}) => {
    const colors = useColors();
    const { files } = useServices();
    const [failedUri, setFailedUri] = useState(null);
    const sourceUri = path ? files.getUri(path) : uri;
    const hasFailed = sourceUri === failedUri;

    return (
        <View
            aria-hidden
            style={[
                styles.frame,
                { width: size, height: size, backgroundColor: colors.raisedSurface },
                style
            ]}
        >
            {sourceUri && !hasFailed ? (
                <Image
                    source={{ uri: sourceUri }}
                    recyclingKey={sourceUri}
                    accessibilityLabel=""
                    contentFit="cover"
                    onError={() => setFailedUri(sourceUri)}
                    style={[
                        StyleSheet.absoluteFill,
                        path?.endsWith(".webp") && styles.alpha
                    ]}
                />
            ) : (
                <Icon name={sourceUri ? "image-off-outline" : icon} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: RADII.thumbnail
    },
    // Only WebP copies can be transparent; they are shown as they will be rendered.
    alpha: { backgroundColor: NEUTRAL_BACKGROUND }
});

export default Thumbnail;
