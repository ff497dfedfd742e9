import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import IconButton from "@/components/Common/IconButton";
import { useOperation } from "@/hooks/useOperation";
import { updateScreen } from "@/operations/schedule";
import {
    showNextPicture,
    showPreviousPicture
} from "@/operations/wallpaper/manualChanges";
import { selectHasPrevious } from "@/state/selectors/rotation";
import { RADII } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import { useScreenStatus } from "./useScreenStatus";

/** Previous, Pause and Next. `targetName` names the screens that they change. */
const RotationControls = ({ screen, targetName }) => {
    const colors = useColors();
    const runOperation = useOperation();
    const { isSetUp, hasNext } = useScreenStatus(screen);
    const hasPrevious = useSelector((state) => selectHasPrevious(state, screen));
    const isPaused = useSelector((state) => state.screens[screen].paused);

    const togglePause = () =>
        runOperation(updateScreen({ screen, changes: { paused: !isPaused } }));

    return (
        <View style={[styles.pill, { backgroundColor: colors.surface }]}>
            <IconButton
                icon="chevron-left"
                label={`Previous on ${targetName}`}
                disabled={!hasPrevious}
                onPress={() => runOperation(showPreviousPicture(screen))}
            />
            <IconButton
                icon={isPaused ? "play" : "pause"}
                color={isPaused ? "accent" : "text"}
                label={`${isPaused ? "Resume" : "Pause"} ${targetName}`}
                disabled={!isSetUp}
                onPress={togglePause}
            />
            <IconButton
                variant={hasNext ? "filled" : "plain"}
                icon="chevron-right"
                label={`Next on ${targetName}`}
                disabled={!hasNext}
                onPress={() => runOperation(showNextPicture(screen))}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    pill: {
        flexDirection: "row",
        justifyContent: "space-between",
        borderRadius: RADII.full
    }
});

export default RotationControls;
