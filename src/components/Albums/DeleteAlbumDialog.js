import { useRouter } from "expo-router";
import { shallowEqual, useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import ConfirmDialog from "@/components/Common/ConfirmDialog";
import { useOperation } from "@/hooks/useOperation";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { deleteAlbum } from "@/operations/albums";
import { selectAlbumUses } from "@/state/selectors/albums";
import { selectPictureCount } from "@/state/selectors/pictures";
import { formatCount } from "@/utils/format";
import { isolateText } from "@/utils/isolateText";
import { SCREEN_NAMES } from "@/utils/screens";

const describeUse = ({ screen, kind, rule, mode }, formatTime) => {
    const role = {
        album: () => "default album",
        picture: () => "single picture",
        rule: () =>
            rule.start === rule.end
                ? "all-day time rule"
                : `time rule ${formatTime(rule.start)} – ${formatTime(rule.end)}`,
        mode: () => `${isolateText(mode.name)} mode`
    }[kind]();
    return `${SCREEN_NAMES[screen]}: ${role}`;
};

/** `leaveScreen` comes from `useDiscardGuard` on a screen that has unsaved edits. */
const DeleteAlbumDialog = ({
    album,
    onDismiss,
    leaveScreen = (navigate) => navigate()
}) => {
    const router = useRouter();
    const runOperation = useOperation();
    const formatTime = useTimeFormat();
    const pictureCount = useSelector((state) => selectPictureCount(state, album.id));
    const uses = useSelector(
        (state) =>
            selectAlbumUses(state, album.id).map((use) => describeUse(use, formatTime)),
        shallowEqual
    );
    const message =
        pictureCount > 0
            ? `${formatCount(pictureCount, "picture")} will be removed from Wallturn. Your original photos aren’t touched.`
            : "This album has no pictures.";

    // Leaving first spares the user a glimpse of the screen without its album.
    const confirmDeletion = () => {
        onDismiss();
        leaveScreen(() => router.dismissTo("/"));
        runOperation(deleteAlbum(album.id));
    };

    return (
        <ConfirmDialog
            visible
            destructive
            title={`Delete “${isolateText(album.name)}”?`}
            message={message}
            confirmLabel="Delete"
            onConfirm={confirmDeletion}
            onDismiss={onDismiss}
        >
            {uses.length > 0 && (
                <Banner
                    title="It’s in use, and will be taken off:"
                    message={uses.join("\n")}
                />
            )}
        </ConfirmDialog>
    );
};

export default DeleteAlbumDialog;
