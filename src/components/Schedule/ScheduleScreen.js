import { useState } from "react";

import Columns, { COLUMNS_CONTENT_STYLE } from "@/components/Common/Columns";
import Screen from "@/components/Common/Screen";
import SegmentedControl from "@/components/Common/SegmentedControl";
import TabHeader from "@/components/Common/TabHeader";
import { SCREENS, SCREEN_NAMES } from "@/utils/screens";

import Overview from "./Overview";
import ScreenSettings from "./ScreenSettings";

const SCREEN_OPTIONS = SCREENS.map((screen) => ({
    value: screen,
    label: `${SCREEN_NAMES[screen]} screen`
}));

const ScheduleScreen = () => {
    const [screen, setScreen] = useState("home");

    return (
        <Screen
            scrollable
            header={<TabHeader title="Schedule" />}
            contentStyle={COLUMNS_CONTENT_STYLE}
        >
            <Columns
                first={<Overview selectedScreen={screen} onSelectScreen={setScreen} />}
                second={
                    <>
                        <SegmentedControl
                            label="Screen to set up"
                            options={SCREEN_OPTIONS}
                            value={screen}
                            onChange={setScreen}
                        />
                        <ScreenSettings key={screen} screen={screen} />
                    </>
                }
            />
        </Screen>
    );
};

export default ScheduleScreen;
