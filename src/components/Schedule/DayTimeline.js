import { minutesInDay } from "date-fns/constants";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Text from "@/components/Common/Text";
import { useServices } from "@/hooks/useServices";
import { getDayTimeline } from "@/rotation/dayTimeline";
import { getMinuteOfDay } from "@/rotation/wallClock";
import { selectSetup } from "@/state/selectors/schedule";
import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import TimelineSegment from "./TimelineSegment";
import { useTextContext } from "./useTextContext";
import { describeTimeline, getSourceName } from "./wording/ruleText";

const TICKS_24_HOUR = ["00", "06", "12", "18", "24"];
const TICKS_12_HOUR = ["12 AM", "6 AM", "12 PM", "6 PM", "12 AM"];
const MARKER_WIDTH = 8;

/** What the screen shows through today, with a marker at the current time. */
const DayTimeline = ({ screen }) => {
    const colors = useColors();
    const { clock } = useServices();
    const context = useTextContext();
    const setup = useSelector((state) => selectSetup(state, screen));
    const date = new Date(context.now);
    const segments = getDayTimeline(setup, date);
    const ticks = clock.is24Hour() ? TICKS_24_HOUR : TICKS_12_HOUR;
    const markerStyle = {
        left: `${(100 * getMinuteOfDay(date)) / minutesInDay}%`,
        backgroundColor: colors.accent,
        borderColor: colors.surface
    };

    return (
        <View
            accessible
            role="img"
            aria-label={describeTimeline(segments, context)}
            style={[styles.card, { backgroundColor: colors.surface }]}
        >
            <Text variant="labelSmall">Today</Text>
            <View>
                <View style={styles.bar}>
                    {segments.map((segment) => (
                        <TimelineSegment
                            key={segment.startMinute}
                            segment={segment}
                            name={getSourceName(segment.source, context)}
                        />
                    ))}
                </View>
                <View style={[styles.marker, markerStyle]} />
            </View>
            <View style={styles.ticks}>
                {ticks.map((tick, index) => (
                    <Text
                        key={index}
                        variant="caption"
                        color="secondaryText"
                        maxFontSizeMultiplier={1.2}
                        style={[
                            styles.tick,
                            index === 0 && styles.firstTick,
                            index === ticks.length - 1 && styles.lastTick
                        ]}
                    >
                        {tick}
                    </Text>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    card: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.md },
    bar: {
        flexDirection: "row",
        height: 64,
        gap: 2,
        borderRadius: RADII.thumbnail,
        overflow: "hidden"
    },
    marker: {
        position: "absolute",
        top: -6,
        bottom: -6,
        width: MARKER_WIDTH,
        marginLeft: -MARKER_WIDTH / 2,
        borderWidth: 2,
        borderRadius: RADII.full
    },
    // Half-width outer cells centre each inner label on its hour.
    ticks: { flexDirection: "row" },
    tick: { flex: 2, textAlign: "center" },
    firstTick: { flex: 1, textAlign: "left" },
    lastTick: { flex: 1, textAlign: "right" }
});

export default DayTimeline;
