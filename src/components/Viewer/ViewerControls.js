import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Header from "@/components/Common/Header";
import IconButton from "@/components/Common/IconButton";
import Scrim from "@/components/Common/Scrim";
import { CONTENT_MAX_WIDTH, SPACING } from "@/theme/tokens";

import FadingLayer from "./FadingLayer";
import PageStepper from "./PageStepper";
import ViewerAction from "./ViewerAction";

const ViewerControls = ({
    title,
    index,
    pageCount,
    actions,
    headerActions = [],
    onIndexChange
}) => {
    const { bottom } = useSafeAreaInsets();

    return (
        <FadingLayer>
            <Header
                overPicture
                title={title}
                actions={headerActions.map((action) => (
                    <IconButton key={action.label} color="onPicture" {...action} />
                ))}
            />
            <View style={styles.footer}>
                <Scrim style={styles.scrim} />
                {pageCount > 1 && (
                    <PageStepper
                        index={index}
                        pageCount={pageCount}
                        onChange={onIndexChange}
                    />
                )}
                <View style={[styles.actions, { marginBottom: bottom + SPACING.sm }]}>
                    {actions.map((action, actionIndex) => (
                        // Keyed by index, so that focus stays on an action whose label changes.
                        <ViewerAction key={actionIndex} {...action} />
                    ))}
                </View>
            </View>
        </FadingLayer>
    );
};

const styles = StyleSheet.create({
    // No padding, which Yoga would subtract from the scrim's percentage height.
    footer: {
        position: "absolute",
        left: 0,
        right: 0,
        bottom: 0,
        alignItems: "center",
        gap: SPACING.xs,
        pointerEvents: "box-none"
    },
    scrim: { height: "140%" },
    actions: {
        flexDirection: "row",
        width: "100%",
        maxWidth: CONTENT_MAX_WIDTH,
        paddingHorizontal: SPACING.xs
    }
});

export default ViewerControls;
