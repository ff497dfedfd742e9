import { selectScreenStatus } from "@/state/selectors/status";

import { describeOverride } from "./statusText";

/**
 * Says which modes and rules win over `choice`, the saved argument of `chooseSource`.
 * Returns null when none does.
 */
export const describeOverriddenChoice = (state, choice, context) => {
    const chosenId = choice.albumId ?? choice.pictureId;
    if (!chosenId) return null;

    const sentences = choice.screens
        .map((screen) => {
            const status = selectScreenStatus(state, screen, context.now);
            const isOverridden = !status.isMirrored && status.source?.id !== chosenId;
            return isOverridden && describeOverride(screen, status, context);
        })
        .filter(Boolean);
    return sentences.length > 0 ? `Saved. ${sentences.join(" ")}` : null;
};
