import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";
import { dismissOverdueWarning } from "@/operations/schedule";
import { selectHoldReason, selectIsSetUp } from "@/state/selectors/schedule";
import { SCREENS } from "@/utils/screens";

const REMEDY = "Set its battery use to Unrestricted.";

const selectIsHeldByBatterySaver = (state) =>
    SCREENS.some(
        (screen) =>
            selectIsSetUp(state, screen) &&
            selectHoldReason(state, screen) === "batterySaver"
    );

/** Says when the phone's power management holds changes back. */
const BatteryBanners = () => {
    const dispatch = useDispatch();
    const runOperation = useOperation();
    const { wallpaper } = useServices();
    const isMonitorStopped = useSelector((state) => state.session.isLockMonitorStopped);
    const wereChangesOverdue = useSelector((state) => state.session.wereChangesOverdue);
    const isHeld = useSelector(selectIsHeldByBatterySaver);

    const settingsAction = {
        actionLabel: "Open battery settings",
        onAction: () => runOperation(() => wallpaper.openBatterySettings())
    };

    return (
        <>
            {isMonitorStopped && (
                <Banner
                    title="Changing on lock has stopped"
                    message={`Android isn’t letting Wallturn run in the background. ${REMEDY}`}
                    {...settingsAction}
                />
            )}
            {wereChangesOverdue && (
                <Banner
                    icon="clock-alert-outline"
                    title="Changes are running late"
                    message={`The last change came hours late. Android may be holding Wallturn back. ${REMEDY}`}
                    onDismiss={() => dispatch(dismissOverdueWarning())}
                    {...settingsAction}
                />
            )}
            {isHeld && (
                <Banner
                    tone="info"
                    icon="leaf"
                    title="Battery saver is on"
                    message="Automatic changes wait until it’s off. Next still works."
                />
            )}
        </>
    );
};

export default BatteryBanners;
