import { useRef } from "react";

import SliderRow from "@/components/Common/SliderRow";

/** A whole-number slider that calls `onPreview` during a drag and `onSave` on release. */
const EffectSlider = ({ value, onPreview, onSave, ...props }) => {
    const isDraggingRef = useRef(false);

    const changeValue = (nextValue) => {
        if (nextValue === value) return;
        // TalkBack and keyboards change the value without a release to follow.
        if (isDraggingRef.current) onPreview(nextValue);
        else onSave(nextValue);
    };

    return (
        <SliderRow
            step={1}
            value={value}
            onSlidingStart={() => {
                isDraggingRef.current = true;
            }}
            onValueChange={(nextValue) => changeValue(Math.round(nextValue))}
            onSlidingComplete={(finalValue) => {
                isDraggingRef.current = false;
                onSave(Math.round(finalValue));
            }}
            {...props}
        />
    );
};

export default EffectSlider;
