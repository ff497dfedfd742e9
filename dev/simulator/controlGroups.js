import { hoursToMilliseconds, minutesToMilliseconds } from "date-fns";

import { choosePhotos } from "../browser/fileTransfer";
import { CAMERA_DIRECTORY } from "../browser/systemDialogs";

const SAMPLE_ALBUMS = [
    { name: "Daylight", sky: "day", seed: 1 },
    { name: "Sunsets", sky: "dusk", seed: 2 },
    { name: "Night", sky: "night", seed: 3 }
];
const AMPLE_FREE_BYTES = 64 * 1024 ** 3;

/** Returns the simulator's buttons by section, each as `{ label, run, isOn? }`. */
export const getControlGroups = ({ preview, device, restartApp }) => {
    const {
        application,
        directories,
        files,
        gallery,
        pickers,
        sharing,
        storage,
        wallpaper
    } = preview.services;

    const addSampleAlbums = async () => {
        for (const { name, sky, seed } of SAMPLE_ALBUMS) {
            const photos = await preview.createSamplePhotos({ count: 6, sky, seed });
            await preview.addAlbum({ name, photos });
        }
    };

    const clearData = () => {
        application.clearData();
        restartApp();
    };

    const createTimeControl = (label, durationMs) => ({
        label,
        run: () => wallpaper.advanceTime(durationMs)
    });

    const createDeviceToggle = (label, field) => ({
        label,
        isOn: device[field],
        run: () => wallpaper.changeDeviceState({ [field]: !device[field] })
    });

    const createFaultControl = (label, service) => ({
        label,
        run: () => service.rejectNextCall(new Error(`Simulated fault: ${label}`))
    });

    const setCrossfadeStatus = (status) =>
        wallpaper.setDeviceState({ crossfadeStatus: { home: status, lock: status } });

    const isCrossfadeActive = device.crossfadeStatus.home === "active";
    const isCrossfadeUnavailable = device.crossfadeStatus.home === "unavailable";
    const isDiskFull = files.isFull();
    const isGalleryRefused = gallery.getPermission() !== "granted";

    return {
        Phone: [
            { label: "Lock the phone", run: wallpaper.lockScreen },
            createTimeControl("+15 min", minutesToMilliseconds(15)),
            createTimeControl("+1 hour", hoursToMilliseconds(1)),
            createTimeControl("+6 hours", hoursToMilliseconds(6)),
            createTimeControl("+1 day", hoursToMilliseconds(24))
        ],
        State: [
            createDeviceToggle("Charging", "isCharging"),
            createDeviceToggle("Do Not Disturb", "isDoNotDisturb"),
            createDeviceToggle("Dark theme", "isDarkTheme"),
            createDeviceToggle("Battery saver", "isBatterySaver"),
            {
                label: "Live wallpaper",
                isOn: isCrossfadeActive,
                run: () => setCrossfadeStatus(isCrossfadeActive ? "needsSetup" : "active")
            }
        ],
        App: [
            { label: "Load sample albums", run: addSampleAlbums },
            {
                label: "Share photos in…",
                run: async () => sharing.sharePhotosIn(await choosePhotos())
            },
            { label: "Return to app", run: preview.resumeApp },
            { label: "Restart app", run: restartApp },
            { label: "Clear app data", run: clearData }
        ],
        "Tile and shortcuts": [
            { label: "Next", run: () => wallpaper.fireTrigger("next") },
            ...device.shortcuts.map(({ label, modeId }) => ({
                label,
                run: () => wallpaper.fireTrigger("mode", { modeId })
            }))
        ],
        [`${CAMERA_DIRECTORY} folder`]: [
            {
                label: "Take a photo",
                run: async () =>
                    directories.addFiles(
                        CAMERA_DIRECTORY,
                        await preview.createSamplePhotos({ count: 1, sky: "dusk" })
                    )
            },
            {
                label: "Add files…",
                run: async () =>
                    directories.addFiles(CAMERA_DIRECTORY, await choosePhotos())
            },
            {
                label: "Access granted",
                isOn: directories.hasAccess(CAMERA_DIRECTORY),
                run: () =>
                    directories.hasAccess(CAMERA_DIRECTORY)
                        ? directories.revokeAccess(CAMERA_DIRECTORY)
                        : directories.grantAccess(CAMERA_DIRECTORY)
            }
        ],
        Faults: [
            createFaultControl("Fail next wallpaper", wallpaper),
            createFaultControl("Fail next save", storage),
            createFaultControl("Deny next photo pick", pickers),
            {
                label: "Storage full",
                isOn: isDiskFull,
                run: () => files.setFreeBytes(isDiskFull ? AMPLE_FREE_BYTES : 0)
            },
            {
                label: "Gallery refuses",
                isOn: isGalleryRefused,
                run: () => gallery.setPermission(isGalleryRefused ? "granted" : "denied")
            },
            {
                label: "No live wallpapers",
                isOn: isCrossfadeUnavailable,
                run: () =>
                    setCrossfadeStatus(
                        isCrossfadeUnavailable ? "needsSetup" : "unavailable"
                    )
            }
        ]
    };
};
