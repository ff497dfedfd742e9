import { StyleSheet, View } from "react-native";

import EmptyState from "@/components/Common/EmptyState";
import { SPACING } from "@/theme/tokens";

const DEFAULT_MESSAGE =
    "Its copy is missing or damaged. Remove it from the album and add it again.";

/** Replaces an unreadable picture. Without `accessible`, its parent's label would hide it. */
const MissingPicture = ({ message = DEFAULT_MESSAGE, style }) => (
    <View accessible style={[styles.container, style]}>
        <EmptyState
            icon="image-off-outline"
            title="This picture can’t be shown"
            message={message}
        />
    </View>
);

const styles = StyleSheet.create({
    container: { padding: SPACING.xl }
});

export default MissingPicture;
