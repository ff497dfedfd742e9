import { useRouter } from "expo-router";
import { useSelector } from "react-redux";

import AlbumCover from "@/components/Common/AlbumCover";
import Badge from "@/components/Common/Badge";
import ListRow from "@/components/Common/ListRow";
import { selectFilledAlbumIds } from "@/state/selectors/albums";

import { describeRule } from "./wording/ruleText";

const COVER_SIZE = 40;

const TimeRuleRow = ({ rule, isWinning, moveButtons, context }) => {
    const router = useRouter();
    const isFilled = useSelector((state) =>
        selectFilledAlbumIds(state).has(rule.albumId)
    );
    const title = context.albumNames[rule.albumId];
    const subtitle = describeRule(rule, context) + (isFilled ? "" : " · Album is empty");
    const openEditor = () => router.navigate(`/rules/edit?ruleId=${rule.id}`);

    return (
        <ListRow
            title={title}
            subtitle={subtitle}
            label={`${title}, ${subtitle}${isWinning ? ", Now" : ""}`}
            leading={<AlbumCover albumId={rule.albumId} size={COVER_SIZE} />}
            trailing={isWinning && !moveButtons ? <Badge label="Now" /> : undefined}
            action={moveButtons}
            onPress={openEditor}
        />
    );
};

export default TimeRuleRow;
