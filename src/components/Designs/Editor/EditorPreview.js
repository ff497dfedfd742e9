import { Pressable, StyleSheet, useWindowDimensions } from "react-native";

import { useLayoutSize } from "@/hooks/useLayoutSize";

import DesignBackdrop from "../DesignBackdrop";
import DesignPreview from "../DesignPreview";

/** The live design behind the controls. A press hides them, to show the whole design. */
const EditorPreview = ({ design, areControlsVisible, onPress }) => {
    const { width, height } = useWindowDimensions();
    const [layoutSize, onLayout] = useLayoutSize({ width, height });

    return (
        <Pressable
            role="button"
            aria-label={areControlsVisible ? "Hide controls" : "Show controls"}
            onPress={onPress}
            onLayout={onLayout}
            style={styles.preview}
        >
            <DesignBackdrop design={design} />
            <DesignPreview design={design} maxSize={layoutSize} />
        </Pressable>
    );
};

const styles = StyleSheet.create({
    preview: {
        ...StyleSheet.absoluteFill,
        alignItems: "center",
        justifyContent: "center"
    }
});

export default EditorPreview;
