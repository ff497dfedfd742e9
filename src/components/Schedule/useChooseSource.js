import { useStore } from "react-redux";

import { useOperation } from "@/hooks/useOperation";
import { chooseSource } from "@/operations/schedule";
import { showMessage } from "@/state/reducers/sessionReducer";
import { selectScreenStatus } from "@/state/selectors/status";

import { useTextContext } from "./useTextContext";
import { describeOverride } from "./wording/statusText";

/**
 * Returns `chooseScreenSource({ albumId | pictureId })`, which resolves to whether the
 * choice was saved. When a mode or rule wins over the choice, a message says so.
 */
export const useChooseSource = (screen) => {
    const store = useStore();
    const runOperation = useOperation();
    const context = useTextContext();

    return async (choice) => {
        const { ok } = await runOperation(chooseSource({ screens: [screen], ...choice }));
        const status = selectScreenStatus(store.getState(), screen, context.now);
        const chosenId = choice.albumId ?? choice.pictureId;
        const isOverridden = ok && chosenId && status.source?.id !== chosenId;
        const override = isOverridden && describeOverride(screen, status, context);
        if (override) store.dispatch(showMessage(`Saved. ${override}`));
        return ok;
    };
};
