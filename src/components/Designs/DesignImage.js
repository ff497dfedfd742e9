import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useServices } from "@/hooks/useServices";

import DesignGradient from "./DesignGradient";

const FADE_MS = 150;

/** Covers its parent with the thumbnail at `path`, or with a gradient while that is null. */
const DesignImage = ({ design, path }) => {
    const { files } = useServices();
    const isMotionReduced = useReducedMotion();

    return (
        <>
            <DesignGradient design={design} />
            {path && (
                <Image
                    source={{ uri: files.getUri(path) }}
                    recyclingKey={path}
                    cachePolicy="memory"
                    transition={isMotionReduced ? 0 : FADE_MS}
                    accessibilityLabel=""
                    contentFit="cover"
                    style={StyleSheet.absoluteFill}
                />
            )}
        </>
    );
};

export default DesignImage;
