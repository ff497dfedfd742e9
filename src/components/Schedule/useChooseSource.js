import { useStore } from "react-redux";

import { useOperation } from "@/hooks/useOperation";
import { chooseSource } from "@/operations/schedule";
import { showMessage } from "@/state/reducers/sessionReducer";

import { useTextContext } from "./useTextContext";
import { describeOverriddenChoice } from "./wording/overrideText";

/**
 * Returns `chooseScreenSource({ albumId | pictureId })`, which resolves to whether the
 * choice was saved. When a mode or rule wins over the choice, a message says so.
 */
export const useChooseSource = (screen) => {
    const store = useStore();
    const runOperation = useOperation();
    const context = useTextContext();

    return async (source) => {
        const choice = { screens: [screen], ...source };
        const { ok } = await runOperation(chooseSource(choice));
        const message = ok && describeOverriddenChoice(store.getState(), choice, context);
        if (message) store.dispatch(showMessage(message));
        return ok;
    };
};
