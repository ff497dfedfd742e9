import { isEqual, round } from "es-toolkit";
import { useState } from "react";
import { useSharedValue } from "react-native-reanimated";

import { CENTERED_CROP } from "@/rendering/cropGeometry";

// A ten-thousandth of the overflow is less than a pixel on any screen.
const DECIMAL_COUNT = 4;

const roundCrop = ({ fit, scale, offsetX, offsetY }) => ({
    fit,
    scale: round(scale, DECIMAL_COUNT),
    offsetX: round(offsetX, DECIMAL_COUNT),
    offsetY: round(offsetY, DECIMAL_COUNT)
});

/**
 * Holds the crop being edited; a null `draft` or `savedCrop` means automatic centring.
 * Gestures write `liveCrop` on the UI thread, and call `commitCrop` when they end.
 */
export const useCropDraft = ({ savedCrop, defaultFit }) => {
    const automaticCrop = { ...CENTERED_CROP, fit: defaultFit };
    const [draft, setDraft] = useState(savedCrop);
    const crop = draft ?? automaticCrop;
    const liveCrop = useSharedValue(crop);

    const commitCrop = (nextCrop) => setDraft(roundCrop(nextCrop));
    const changeCrop = (nextCrop) => {
        liveCrop.set(nextCrop);
        commitCrop(nextCrop);
    };
    const resetCrop = () => {
        liveCrop.set(automaticCrop);
        setDraft(null);
    };

    const hasEdits = !isEqual(crop, savedCrop ?? automaticCrop);
    return { draft, crop, liveCrop, hasEdits, commitCrop, changeCrop, resetCrop };
};
