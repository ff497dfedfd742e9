import { Gesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import { transformCrop } from "@/rendering/cropGeometry";

/** Returns the drag and pinch gesture. `frame` is the screen's rectangle in the stage. */
export const useCropGesture = ({ pictureSize, frame, liveCrop, isEnabled, onEnd }) => {
    const transformLiveCrop = (transform) => {
        "worklet";
        const crop = liveCrop.get();
        liveCrop.set(
            transformCrop({ pictureSize, screenSize: frame, crop, ...transform })
        );
    };
    const endGesture = () => {
        "worklet";
        scheduleOnRN(onEnd, liveCrop.get());
    };

    const pan = Gesture.Pan()
        .withTestId("crop-pan")
        .enabled(isEnabled)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) =>
            transformLiveCrop({ translation: { x: changeX, y: changeY } })
        )
        .onEnd(endGesture);

    const pinch = Gesture.Pinch()
        .withTestId("crop-pinch")
        .enabled(isEnabled)
        .onChange(({ scaleChange, focalX, focalY }) =>
            transformLiveCrop({
                scaleFactor: scaleChange,
                focalPoint: { x: focalX - frame.x, y: focalY - frame.y }
            })
        )
        .onEnd(endGesture);

    return Gesture.Simultaneous(pan, pinch);
};
