import { useState } from "react";
import { Pressable, StyleSheet, View, useWindowDimensions } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { fitContainer } from "react-native-zoom-toolkit";
import { useSelector } from "react-redux";

import Screen from "@/components/Common/Screen";
import ScreenOverlay from "@/components/Common/ScreenOverlay";
import FadingLayer from "@/components/Viewer/FadingLayer";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useScreenSize } from "@/hooks/useScreenSize";
import { getReadableDarken } from "@/rendering/clockContrast";
import { CENTERED_CROP } from "@/rendering/cropGeometry";
import { DOCK_ZONE } from "@/rendering/screenZones";
import { SCREEN_NAMES } from "@/utils/screens";

import EffectsHeader from "./EffectsHeader";
import EffectsPanel from "./EffectsPanel";
import WallpaperPreview from "./WallpaperPreview";
import { usePreviewImage } from "./usePreviewImage";

const Effects = ({ screen }) => {
    const config = useSelector((state) => state.screens[screen]);
    const screenSize = useScreenSize();
    const { width, height } = useWindowDimensions();
    const [layoutSize, onLayout] = useLayoutSize({ width, height });
    const viewSize = fitContainer(screenSize.width / screenSize.height, layoutSize);
    const { image, notice } = usePreviewImage(screen, viewSize.width);
    const [areControlsVisible, setAreControlsVisible] = useState(true);
    // The value under a finger, which is previewed but not yet saved.
    const [draft, setDraft] = useState(null);
    const liveConfig = { ...config, ...draft };

    const measureDarken = () =>
        getReadableDarken({ image, screenSize, crop: CENTERED_CROP, effects: config });

    return (
        <Screen>
            <Pressable
                role="button"
                aria-label={areControlsVisible ? "Hide controls" : "Show controls"}
                onPress={() => setAreControlsVisible(!areControlsVisible)}
                onLayout={onLayout}
                style={styles.stage}
            >
                <View style={[styles.preview, viewSize]}>
                    {image ? (
                        <WallpaperPreview
                            image={image}
                            effects={liveConfig}
                            {...viewSize}
                        />
                    ) : (
                        <ActivityIndicator
                            accessibilityLabel="Loading preview"
                            style={styles.spinner}
                        />
                    )}
                    <ScreenOverlay screen={screen} />
                </View>
            </Pressable>
            {areControlsVisible && (
                <FadingLayer>
                    <EffectsHeader
                        title={`${SCREEN_NAMES[screen]} screen effects`}
                        onHideControls={() => setAreControlsVisible(false)}
                    />
                    <View
                        style={[styles.panelArea, screen === "home" && styles.aboveDock]}
                    >
                        <EffectsPanel
                            screen={screen}
                            config={liveConfig}
                            measureDarken={image && measureDarken}
                            notice={notice}
                            onDraftChange={setDraft}
                        />
                    </View>
                </FadingLayer>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    stage: { flex: 1, alignItems: "center", justifyContent: "center" },
    preview: { pointerEvents: "none" },
    spinner: { height: "70%" },
    panelArea: { flex: 1, pointerEvents: "box-none" },
    // The panel's own margin keeps it clear of the dock.
    aboveDock: { flex: DOCK_ZONE.y + 0.02 }
});

export default Effects;
