import ConfirmDialog from "@/components/Common/ConfirmDialog";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";

const COMMON_PROPS = { title: "PNG not saved", cancelLabel: "Not now" };

/** Explains a "denied" or "blocked" `status` of `saveDesignToGallery`. */
const GalleryPermissionDialog = ({ status, onRetry, onDismiss }) => {
    const { wallpaper } = useServices();
    const runOperation = useOperation();

    const openSettings = () => {
        onDismiss();
        runOperation(() => wallpaper.openAppSettings());
    };

    return (
        <>
            <ConfirmDialog
                {...COMMON_PROPS}
                visible={status === "denied"}
                message="Wallturn needs your permission to save to the gallery. Adding to an album works without it."
                confirmLabel="Try again"
                onConfirm={onRetry}
                onDismiss={onDismiss}
            />
            <ConfirmDialog
                {...COMMON_PROPS}
                visible={status === "blocked"}
                message="Saving to the gallery is turned off for Wallturn. Allow Storage under Permissions in the phone’s settings, then save again."
                confirmLabel="Open settings"
                onConfirm={openSettings}
                onDismiss={onDismiss}
            />
        </>
    );
};

export default GalleryPermissionDialog;
