import { format } from "date-fns/format";
import { useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import ConfirmDialog from "@/components/Common/ConfirmDialog";
import ValueRow from "@/components/Common/ValueRow";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { selectAlbums } from "@/state/selectors/albums";
import { selectTotalPictureCount } from "@/state/selectors/pictures";
import { formatCount, formatNumber } from "@/utils/format";

/** Returns what a restore would delete, in the user's words, or null when nothing. */
const selectLossText = (state) => {
    if (state.session.hydration === "failed") return "the albums that couldn’t be opened";
    const albumCount = selectAlbums(state).length;
    if (albumCount === 0) return null;
    const pictureCount = selectTotalPictureCount(state);
    return `${formatCount(albumCount, "album")}, ${formatCount(pictureCount, "picture")} and your settings`;
};

const RestoreConfirmDialog = ({ backup: { createdAt, state }, ...props }) => {
    const formatTime = useTimeFormat();
    const lossText = useSelector(selectLossText);
    const date = new Date(createdAt);

    return (
        <ConfirmDialog
            visible
            title="Restore this backup?"
            message={`Made on ${format(date, "d MMMM yyyy")} at ${formatTime(date)}`}
            confirmLabel={lossText ? "Replace everything" : "Restore"}
            destructive={Boolean(lossText)}
            {...props}
        >
            <ValueRow label="Albums" value={formatNumber(state.albums.length)} />
            <ValueRow
                label="Pictures"
                value={formatNumber(selectTotalPictureCount(state))}
            />
            <ValueRow label="Time rules" value={formatNumber(state.timeRules.length)} />
            {lossText && (
                <Banner
                    message={`This replaces everything in Wallturn: ${lossText}. It can’t be undone.`}
                />
            )}
        </ConfirmDialog>
    );
};

export default RestoreConfirmDialog;
