import Banner from "@/components/Common/Banner";
import { MODE_ICONS } from "@/components/Settings/modeKinds";
import { useOperation } from "@/hooks/useOperation";
import { activateManualMode } from "@/operations/modes";

import { useScreenStatus } from "./useScreenStatus";
import { useTextContext } from "./useTextContext";
import { describeOverride } from "./wording/statusText";

/** Shown while a mode wins over the screen's time rules and default album. */
const ModeBanner = ({ screen }) => {
    const runOperation = useOperation();
    const status = useScreenStatus(screen);
    const context = useTextContext();
    const mode = status.source?.mode;
    if (!mode) return null;

    const endMode = () => runOperation(activateManualMode(null));

    return (
        <Banner
            icon={MODE_ICONS[mode.kind]}
            message={`${describeOverride(screen, status, context)} Modes win over time rules and the default album.`}
            actionLabel="Back to normal schedule"
            onAction={mode.kind === "manual" ? endMode : undefined}
        />
    );
};

export default ModeBanner;
