import { Fragment } from "react";

import Header from "@/components/Common/Header";
import RowGroup from "@/components/Common/RowGroup";
import Screen from "@/components/Common/Screen";
import SectionHeader from "@/components/Common/SectionHeader";

import HelpTopic from "./HelpTopic";
import { ALBUM_TOPICS } from "./topics/albumTopics";
import { APPEARANCE_TOPICS } from "./topics/appearanceTopics";
import { BATTERY_TOPICS } from "./topics/batteryTopics";
import { DATA_TOPICS } from "./topics/dataTopics";
import { MODE_TOPICS } from "./topics/modeTopics";
import { SCHEDULE_TOPICS } from "./topics/scheduleTopics";

const SECTIONS = [
    { title: "Albums", topics: ALBUM_TOPICS },
    { title: "Schedule", topics: SCHEDULE_TOPICS },
    { title: "Framing and effects", topics: APPEARANCE_TOPICS },
    { title: "Modes, widget and shortcuts", topics: MODE_TOPICS },
    { title: "Battery", topics: BATTERY_TOPICS },
    { title: "Your data", topics: DATA_TOPICS }
];

const HelpScreen = () => (
    <Screen scrollable header={<Header title="Help" />}>
        {SECTIONS.map(({ title, topics }) => (
            <Fragment key={title}>
                <SectionHeader title={title} />
                <RowGroup>
                    {topics.map((topic) => (
                        <HelpTopic key={topic.title} topic={topic} />
                    ))}
                </RowGroup>
            </Fragment>
        ))}
    </Screen>
);

export default HelpScreen;
