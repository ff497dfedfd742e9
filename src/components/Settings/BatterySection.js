import { useSelector } from "react-redux";

import RowGroup from "@/components/Common/RowGroup";
import SectionHeader from "@/components/Common/SectionHeader";
import SwitchRow from "@/components/Common/SwitchRow";
import { useOperation } from "@/hooks/useOperation";
import { updateSettings } from "@/operations/schedule";

const BatterySection = () => {
    const runOperation = useOperation();
    const isEnabled = useSelector((state) => state.settings.pauseOnBatterySaver);
    const isBatterySaver = useSelector((state) => state.session.device.isBatterySaver);

    return (
        <>
            <SectionHeader title="Battery" />
            <RowGroup>
                <SwitchRow
                    icon="leaf"
                    title="Pause on battery saver"
                    subtitle={
                        isEnabled && isBatterySaver
                            ? "Paused now · Next still works"
                            : "Next still works"
                    }
                    value={isEnabled}
                    onValueChange={(pauseOnBatterySaver) =>
                        runOperation(updateSettings({ pauseOnBatterySaver }))
                    }
                />
            </RowGroup>
        </>
    );
};

export default BatterySection;
