import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useGoBack } from "@/hooks/useGoBack";
import { SPACING } from "@/theme/tokens";

import IconButton from "./IconButton";
import Scrim from "./Scrim";
import Text from "./Text";

export const HEADER_HEIGHT = 64;
// The title shares the bar with the actions.
const MAX_TITLE_FONT_SCALE = 1.4;

// Multiples of the header's height. Icons need less contrast than a title.
const TITLE_SCRIM_SCALE = 2.1;
const ICON_SCRIM_SCALE = 1.5;

/** The top bar of a stack screen. With `overPicture` it floats, white on a scrim. */
const Header = ({
    title,
    actions,
    navigationIcon = "arrow-left",
    navigationLabel = "Back",
    onNavigate,
    overPicture = false
}) => {
    const { top } = useSafeAreaInsets();
    const goBack = useGoBack();
    const color = overPicture ? "onPicture" : "text";
    const scrimScale = title ? TITLE_SCRIM_SCALE : ICON_SCRIM_SCALE;
    // Not a percentage: Yoga would resolve it against the height without the top padding.
    const scrimStyle = { height: (top + HEADER_HEIGHT) * scrimScale };

    return (
        <View style={[{ paddingTop: top }, overPicture && styles.floating]}>
            {overPicture && <Scrim soft edge="top" style={scrimStyle} />}
            <View style={styles.bar}>
                <IconButton
                    icon={navigationIcon}
                    label={navigationLabel}
                    color={color}
                    onPress={onNavigate ?? goBack}
                />
                <View style={styles.title}>
                    {Boolean(title) && (
                        <Text
                            role="heading"
                            variant="title"
                            color={color}
                            numberOfLines={2}
                            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                        >
                            {title}
                        </Text>
                    )}
                </View>
                {actions}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    floating: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
    bar: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: HEADER_HEIGHT,
        paddingHorizontal: SPACING.xs
    },
    title: { flex: 1, paddingHorizontal: SPACING.sm }
});

export default Header;
