import { StyleSheet, View } from "react-native";

import { RADII } from "@/theme/tokens";

import DesignImage from "./DesignImage";
import { useThumbnailPath } from "./useThumbnailPath";

/** Shows a catalog design. It is decorative: the control around it carries the label. */
const DesignThumbnail = ({ design, borderRadius = RADII.tile, style }) => {
    const path = useThumbnailPath(design);

    return (
        <View aria-hidden style={[styles.frame, { borderRadius }, style]}>
            <DesignImage design={design} path={path} />
            <View style={[styles.outline, { borderRadius }]} />
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { aspectRatio: 9 / 16, overflow: "hidden" },
    // Mid grey separates both black and white designs from either theme's background.
    outline: {
        ...StyleSheet.absoluteFill,
        borderWidth: 1,
        borderColor: "rgba(128, 128, 128, 0.18)"
    }
});

export default DesignThumbnail;
