import { milliseconds } from "date-fns";

const TIME_STEPS = {
    "+15 min": { minutes: 15 },
    "+1 hour": { hours: 1 },
    "+6 hours": { hours: 6 },
    "+1 day": { days: 1 }
};

const DEVICE_STATE_FIELDS = {
    Charging: "isCharging",
    "Do Not Disturb": "isDoNotDisturb",
    "Dark theme": "isDarkTheme",
    "Battery saver": "isBatterySaver"
};

export const getTimeControls = ({ preview }) => {
    const { clock, wallpaper } = preview.services;
    // One late job, as after Doze. Running every job of a day would block the page.
    const skipTime = async (duration) => {
        clock.advance(milliseconds(duration));
        await wallpaper.fireDueAlarm();
        await wallpaper.fireTrigger("periodic");
    };

    return [
        { label: "Lock the phone", runAction: wallpaper.lockScreen },
        ...Object.entries(TIME_STEPS).map(([label, duration]) => ({
            label,
            runAction: () => skipTime(duration)
        }))
    ];
};

/** Returns a toggle between `status` and "needsSetup" for both screens' crossfade. */
export const createCrossfadeToggle = ({ preview, device }, label, status) => {
    const isOn = device.crossfadeStatus.home === status;
    const newStatus = isOn ? "needsSetup" : status;
    const crossfadeStatus = { home: newStatus, lock: newStatus };
    return {
        label,
        isOn,
        runAction: () => preview.services.wallpaper.setDeviceState({ crossfadeStatus })
    };
};

export const getDeviceStateControls = ({ preview, device }) => [
    ...Object.entries(DEVICE_STATE_FIELDS).map(([label, field]) => ({
        label,
        isOn: device[field],
        runAction: () =>
            preview.services.wallpaper.changeDeviceState({ [field]: !device[field] })
    })),
    createCrossfadeToggle({ preview, device }, "Live wallpaper", "active")
];

export const getShortcutControls = ({ preview, device }) => {
    const { fireTrigger } = preview.services.wallpaper;
    return [
        { label: "Next", runAction: () => fireTrigger("next") },
        ...device.shortcuts.map(({ label, modeId }) => ({
            label,
            runAction: () => fireTrigger("mode", { modeId })
        }))
    ];
};
