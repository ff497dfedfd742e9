import { StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import Text from "@/components/Common/Text";
import { SPACING } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

/** A standing note of the files in the followed directory that cannot be wallpapers. */
const SkippedCount = ({ skippedCount }) => (
    <View style={styles.row}>
        <Icon name="file-cancel-outline" size={18} />
        <Text variant="bodySmall" color="secondaryText" style={styles.text}>
            {formatCount(skippedCount, "file")} skipped: damaged or not supported
        </Text>
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xs
    },
    text: { flex: 1 }
});

export default SkippedCount;
