import { useRouter } from "expo-router";
import { useSelector } from "react-redux";

import FieldNote from "@/components/Common/FieldNote";
import ListRow from "@/components/Common/ListRow";
import RowGroup from "@/components/Common/RowGroup";
import SwitchRow from "@/components/Common/SwitchRow";
import { useOperation } from "@/hooks/useOperation";
import { updateScreen } from "@/operations/schedule";

import ModeBanner from "./ModeBanner";
import SourceRow from "./SourceRow";
import TimeRuleSection from "./TimeRuleSection";
import TriggerRows from "./TriggerRows";
import { describeEffects } from "./wording/effectsText";

/** One screen's section. A mirrored Lock keeps its source, trigger and rules hidden. */
const ScreenSettings = ({ screen }) => {
    const router = useRouter();
    const runOperation = useOperation();
    const config = useSelector((state) => state.screens[screen]);
    const changeConfig = (changes) => runOperation(updateScreen({ screen, changes }));

    return (
        <>
            {!config.mirrorHome && <ModeBanner screen={screen} />}
            <RowGroup>
                {screen === "lock" && (
                    <SwitchRow
                        icon="link-variant"
                        title="Same as Home"
                        value={config.mirrorHome}
                        onValueChange={(mirrorHome) => changeConfig({ mirrorHome })}
                    />
                )}
                {!config.mirrorHome && (
                    <>
                        <SourceRow config={config} />
                        <TriggerRows config={config} onChange={changeConfig} />
                    </>
                )}
                <ListRow
                    icon="tune-variant"
                    title="Effects"
                    subtitle={describeEffects(config)}
                    onPress={() => router.navigate(`/effects?target=${screen}`)}
                />
            </RowGroup>
            {config.mirrorHome ? (
                <FieldNote hint="Lock shows the same picture as Home, with its own framing and effects." />
            ) : (
                <TimeRuleSection screen={screen} />
            )}
        </>
    );
};

export default ScreenSettings;
