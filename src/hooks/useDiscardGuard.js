import { useFocusEffect, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useRef, useState } from "react";

import { useGoBack } from "./useGoBack";

/**
 * Holds back navigation away from a screen while `hasEdits`. Spread `dialogProps` on a
 * DiscardDialog. `leaveScreen(navigate)` leaves without asking, for use after a save;
 * `navigate` defaults to going back, and waits while another screen covers this one.
 */
export const useDiscardGuard = (hasEdits) => {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const isLeavingRef = useRef(false);
    const deferredNavigationRef = useRef(null);
    const [pendingAction, setPendingAction] = useState(null);

    usePreventRemove(hasEdits, ({ data: { action } }) => {
        if (isLeavingRef.current) navigation.dispatch(action);
        else setPendingAction(action);
    });

    const leaveScreen = (navigate = goBack) => {
        isLeavingRef.current = true;
        if (navigation.isFocused()) navigate();
        else deferredNavigationRef.current = navigate;
    };

    useFocusEffect(
        useCallback(() => {
            deferredNavigationRef.current?.();
        }, [])
    );

    const dialogProps = {
        visible: pendingAction !== null,
        onDismiss: () => setPendingAction(null),
        onConfirm: () => {
            setPendingAction(null);
            navigation.dispatch(pendingAction);
        }
    };

    return { dialogProps, leaveScreen };
};
