import { StyleSheet, View } from "react-native";

import EmptyState from "@/components/Common/EmptyState";
import { SPACING } from "@/theme/tokens";

const DEFAULT_MESSAGE =
    "Its copy is missing or damaged. Remove it from the album and add it again.";

/** Takes the place of a picture whose file cannot be read. */
const MissingPicture = ({ message = DEFAULT_MESSAGE, style }) => (
    <View style={[styles.container, style]}>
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
