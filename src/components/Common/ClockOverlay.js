import { format } from "date-fns";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { CLOCK_ZONE } from "@/rendering/screenZones";

import Text from "./Text";
import { getZoneStyle } from "./zoneStyle";

// Font sizes as fractions of the clock zone's height.
const TIME_SIZE = 0.46;
const DATE_SIZE = 0.11;

/** Draws a lock screen's clock in the clock zone of a phone-shaped parent. */
const ClockOverlay = () => {
    const { clock } = useServices();
    const now = useNow();
    const [zoneHeight, setZoneHeight] = useState(0);

    const renderLine = (pattern, fontSize) => (
        <Text
            variant="label"
            color="onPicture"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.15 }}
        >
            {format(now, pattern)}
        </Text>
    );

    return (
        <View
            aria-hidden
            style={styles.clock}
            onLayout={(event) => setZoneHeight(event.nativeEvent.layout.height)}
        >
            {zoneHeight > 0 && (
                <>
                    {renderLine(
                        clock.is24Hour() ? "HH:mm" : "h:mm",
                        zoneHeight * TIME_SIZE
                    )}
                    {renderLine("EEE d MMM", zoneHeight * DATE_SIZE)}
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    clock: { ...getZoneStyle(CLOCK_ZONE), alignItems: "center", justifyContent: "center" }
});

export default ClockOverlay;
