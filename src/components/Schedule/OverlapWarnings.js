import { useMemo } from "react";
import { useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import FieldNote from "@/components/Common/FieldNote";
import { findRuleOverlaps } from "@/rotation/ruleOverlaps";
import { selectFilledAlbumIds } from "@/state/selectors/albums";
import { formatCount } from "@/utils/format";

import { useTextContext } from "./useTextContext";
import { describeOverlap } from "./wording/ruleText";

const MAX_WARNING_COUNT = 3;

/**
 * Warns of overlaps among `rules`, given in winning order, or only of those that involve
 * `focusRule`. With `onMove(rule, offset)`, each warning offers to reverse its winner.
 */
const OverlapWarnings = ({ rules, focusRule, onMove }) => {
    const context = useTextContext();
    const filledAlbumIds = useSelector(selectFilledAlbumIds);
    // A rule with an empty album never wins.
    const allOverlaps = useMemo(
        () =>
            findRuleOverlaps(rules.filter(({ albumId }) => filledAlbumIds.has(albumId))),
        [rules, filledAlbumIds]
    );
    const overlaps = allOverlaps.filter(
        ({ winner, loser }) => !focusRule || [winner, loser].includes(focusRule)
    );
    const hiddenCount = overlaps.length - MAX_WARNING_COUNT;

    const promoteLoser = ({ winner, loser }) =>
        onMove(loser, rules.indexOf(winner) - rules.indexOf(loser));

    return (
        <>
            {overlaps.slice(0, MAX_WARNING_COUNT).map((overlap) => (
                <Banner
                    key={`${overlap.winner.id}/${overlap.loser.id}`}
                    {...describeOverlap(overlap, context)}
                    onAction={onMove && (() => promoteLoser(overlap))}
                />
            ))}
            {hiddenCount > 0 && (
                <FieldNote hint={`And ${formatCount(hiddenCount, "more overlap")}.`} />
            )}
        </>
    );
};

export default OverlapWarnings;
