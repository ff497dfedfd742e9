import { CAPACITY_BYTES } from "../../services/disk";
import { createCrossfadeToggle } from "./deviceControls";

/** Returns a toggle that stays on until the service's next call has rejected. */
const createRejectionToggle = (label, service) => {
    const isOn = service.hasQueuedError();
    const queueError = () =>
        service.rejectNextCall(new Error(`Simulated fault: ${label}`));
    return { label, isOn, runAction: isOn ? service.clearQueuedErrors : queueError };
};

export const getFaultControls = ({ preview, device }) => {
    const { files, gallery, pickers, storage, wallpaper } = preview.services;
    const isDiskFull = files.isFull();
    const isGalleryDenied = gallery.getPermission() !== "granted";

    return [
        createRejectionToggle("Fail next wallpaper", wallpaper),
        createRejectionToggle("Fail next save", storage),
        createRejectionToggle("Deny next photo pick", pickers),
        {
            label: "Storage full",
            isOn: isDiskFull,
            runAction: () => files.setFreeBytes(isDiskFull ? CAPACITY_BYTES : 0)
        },
        {
            label: "Gallery refuses",
            isOn: isGalleryDenied,
            runAction: () => gallery.setPermission(isGalleryDenied ? "granted" : "denied")
        },
        createCrossfadeToggle({ preview, device }, "No live wallpapers", "unavailable")
    ];
};
