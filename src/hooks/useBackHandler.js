import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

/** While `isEnabled`, Back calls `handler` and the stack screen stays open. */
export const useBackHandler = (isEnabled, handler) => {
    const navigation = useNavigation();

    usePreventRemove(isEnabled, ({ data: { action } }) => {
        if (action.type === "GO_BACK") handler();
        else navigation.dispatch(action);
    });
};
