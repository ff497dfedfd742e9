import { useState } from "react";
import { StyleSheet } from "react-native";

import IconButton from "@/components/Common/IconButton";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

const DIRECTIONS = {
    up: { x: 0, y: -1 },
    left: { x: -1, y: 0 },
    right: { x: 1, y: 0 },
    down: { x: 0, y: 1 }
};
// One press moves the picture by this fraction of the frame's width.
const STEP_FRACTION = 0.1;
const ARROW_DISTANCE = TOUCH_TARGET;

/** A button beside `frame` that shows the four arrows that replace a drag. */
const MoveControls = ({ frame, onMove }) => {
    const colors = useColors();
    const [isExpanded, setIsExpanded] = useState(false);
    const step = frame.width * STEP_FRACTION;
    const buttonStyle = [styles.button, { backgroundColor: colors.panel }];

    const renderArrow = ([name, { x, y }]) => (
        <IconButton
            key={name}
            icon={`arrow-${name}`}
            label={`Move picture ${name}`}
            onPress={() => onMove({ x: x * step, y: y * step })}
            style={[
                buttonStyle,
                {
                    left: frame.x + (frame.width - TOUCH_TARGET) / 2 + x * ARROW_DISTANCE,
                    top:
                        frame.y +
                        frame.height * 0.6 -
                        TOUCH_TARGET / 2 +
                        y * ARROW_DISTANCE
                }
            ]}
        />
    );

    return (
        <>
            <IconButton
                icon="arrow-all"
                label={isExpanded ? "Hide move buttons" : "Show move buttons"}
                color={isExpanded ? "accent" : "text"}
                onPress={() => setIsExpanded(!isExpanded)}
                style={[
                    buttonStyle,
                    {
                        left: frame.x - TOUCH_TARGET - SPACING.sm - 1,
                        bottom: frame.y + SPACING.sm
                    }
                ]}
            />
            {isExpanded && Object.entries(DIRECTIONS).map(renderArrow)}
        </>
    );
};

const styles = StyleSheet.create({
    button: { position: "absolute" }
});

export default MoveControls;
