import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme/tokens";

import Text from "./Text";

const TabHeader = ({ title, actions }) => {
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.bar, { marginTop: top }]}>
            <Text role="heading" variant="display" numberOfLines={1} style={styles.title}>
                {title}
            </Text>
            {actions}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: 64,
        paddingTop: SPACING.sm,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.sm
    },
    title: { flex: 1 }
});

export default TabHeader;
