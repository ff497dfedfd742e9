import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";

import { dismissMessage } from "@/state/reducers/sessionReducer";
import { CONTENT_MAX_WIDTH, RADII, TAB_BAR_HEIGHT } from "@/theme/tokens";

const DURATION_MS = 5000;

/** The app's one snackbar, high enough to clear the tab bar and a screen's buttons. */
const MessageBar = () => {
    const dispatch = useDispatch();
    const message = useSelector((state) => state.session.message);
    if (!message) return null;

    // The key restarts the timeout when one message replaces another.
    return (
        <Snackbar
            key={message.id}
            visible
            duration={DURATION_MS}
            icon="close"
            iconAccessibilityLabel="Dismiss message"
            onIconPress={() => dispatch(dismissMessage())}
            onDismiss={() => dispatch(dismissMessage())}
            wrapperStyle={styles.wrapper}
            style={styles.bar}
        >
            {message.text}
        </Snackbar>
    );
};

const styles = StyleSheet.create({
    wrapper: { bottom: TAB_BAR_HEIGHT, maxWidth: CONTENT_MAX_WIDTH, alignSelf: "center" },
    bar: { borderRadius: RADII.tile }
});

export default MessageBar;
