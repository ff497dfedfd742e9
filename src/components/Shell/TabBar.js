import { StyleSheet, View } from "react-native";

import { CONTENT_MAX_WIDTH } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import TabButton from "./TabButton";

const ICONS = {
    index: "image-multiple",
    schedule: "clock-time-four",
    designs: "shape",
    settings: "cog"
};

const TabBar = ({ state, descriptors, navigation, insets }) => {
    const colors = useColors();

    // A list that uses useScrollToTop listens for the tabPress event.
    const openTab = (route) => {
        navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
    };

    return (
        <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
            <View role="tablist" style={styles.tabs}>
                {state.routes.map((route, index) => (
                    <TabButton
                        key={route.key}
                        label={descriptors[route.key].options.title}
                        icon={ICONS[route.name]}
                        isSelected={index === state.index}
                        onPress={() => openTab(route)}
                    />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    tabs: {
        flexDirection: "row",
        width: "100%",
        maxWidth: CONTENT_MAX_WIDTH,
        alignSelf: "center"
    }
});

export default TabBar;
