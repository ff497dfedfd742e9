import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { fitContainer } from "react-native-zoom-toolkit";

import { useScreenSize } from "@/hooks/useScreenSize";
import { transformCrop } from "@/rendering/cropGeometry";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";

import FrameOverlay from "./FrameOverlay";
import MovablePicture from "./MovablePicture";
import MoveControls from "./MoveControls";
import WholePicture from "./WholePicture";
import ZoomControls from "./ZoomControls";
import { useCropGesture } from "./useCropGesture";

// The zoom and move buttons sit beside the frame.
const SIDE_MARGIN = TOUCH_TARGET + 2 * SPACING.sm;

const getFrameRect = (screenSize, stageSize) => {
    const size = fitContainer(screenSize.width / screenSize.height, {
        width: stageSize.width - 2 * SIDE_MARGIN,
        height: stageSize.height - 2 * SPACING.xs
    });
    return {
        x: (stageSize.width - size.width) / 2,
        y: (stageSize.height - size.height) / 2,
        ...size
    };
};

/** The picture behind a frame of the screen's shape, with its gestures and buttons. */
const FramerStage = ({ picture, screen, stageSize, cropDraft, onError }) => {
    const { crop, liveCrop, changeCrop, commitCrop } = cropDraft;
    const screenSize = useScreenSize();
    const frame = getFrameRect(screenSize, stageSize);
    const pictureSize = { width: picture.width, height: picture.height };
    const isFill = crop.fit === "fill";
    const gesture = useCropGesture({
        pictureSize,
        frame,
        liveCrop,
        isEnabled: isFill,
        onEnd: commitCrop
    });

    const applyTransform = (transform) =>
        changeCrop(transformCrop({ pictureSize, screenSize: frame, crop, ...transform }));

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="img"
                    aria-label={
                        isFill ? "Framed picture" : "Whole picture over a blurred copy"
                    }
                    accessibilityHint={isFill ? "Drag to move, pinch to zoom" : undefined}
                    collapsable={false}
                    style={StyleSheet.absoluteFill}
                >
                    {isFill ? (
                        <MovablePicture
                            path={picture.localPath}
                            pictureSize={pictureSize}
                            frame={frame}
                            liveCrop={liveCrop}
                            onError={onError}
                        />
                    ) : (
                        <WholePicture
                            path={picture.localPath}
                            frame={frame}
                            onError={onError}
                        />
                    )}
                    <FrameOverlay screen={screen} frame={frame} />
                </View>
            </GestureDetector>
            {isFill && (
                <>
                    <MoveControls
                        frame={frame}
                        onMove={(translation) => applyTransform({ translation })}
                    />
                    <ZoomControls
                        frame={frame}
                        scale={crop.scale}
                        liveCrop={liveCrop}
                        onZoom={(scale) =>
                            applyTransform({ scaleFactor: scale / crop.scale })
                        }
                    />
                </>
            )}
        </>
    );
};

export default FramerStage;
