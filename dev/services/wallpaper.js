import { SCREENS } from "@/utils/screens";

import { monitorCalls } from "./callMonitor";
import { createTriggers } from "./triggers";

const MAX_SHORTCUT_COUNT = 4;

const INITIAL_DEVICE_STATE = {
    isBatterySaver: false,
    isCharging: false,
    isDoNotDisturb: false,
    isDarkTheme: false,
    allowsLockMonitor: true,
    isLockMonitorRunning: false,
    areTasksRegistered: false,
    crossfadeStatus: { home: "needsSetup", lock: "needsSetup" },
    alarm: null,
    shortcuts: [],
    widget: null,
    // Each screen holds the `{ path, bytes, crossfade }` that was last set.
    home: null,
    lock: null
};

/** Stands in for the native module. `device` is a Map of what the system remembers. */
export const createWallpaper = ({ disk, files, clock, device, screenSize, dialogs }) => {
    const getDeviceState = () => ({
        ...INITIAL_DEVICE_STATE,
        ...Object.fromEntries(device)
    });

    /** Changes fields of the device state, and fires no event. */
    const setDeviceState = (changes) =>
        Object.entries(changes).forEach(([name, value]) => device.set(name, value));

    const setWallpaper = (screen, path, { crossfade = false } = {}) => {
        if (!SCREENS.includes(screen)) {
            throw new RangeError(`screen must be home or lock, got ${screen}`);
        }
        const bytes = disk.readFile(files.resolvePath(path));
        setDeviceState({ [screen]: { path, bytes, crossfade } });
    };

    const requestLiveWallpaper = async () => {
        const isConfirmed = (await dialogs.confirmLiveWallpaper?.()) ?? true;
        const { crossfadeStatus } = getDeviceState();
        const getNewStatus = (status) =>
            isConfirmed && status === "needsSetup" ? "active" : status;
        setDeviceState({
            crossfadeStatus: {
                home: getNewStatus(crossfadeStatus.home),
                lock: getNewStatus(crossfadeStatus.lock)
            }
        });
    };

    const functions = {
        setWallpaper,
        getScreenSize: () => getDeviceState().screenSize ?? screenSize,
        isBatterySaver: () => getDeviceState().isBatterySaver,
        isCharging: () => getDeviceState().isCharging,
        isDoNotDisturb: () => getDeviceState().isDoNotDisturb,
        isDarkTheme: () => getDeviceState().isDarkTheme,
        registerBackgroundTasks: () => setDeviceState({ areTasksRegistered: true }),
        setAlarm: (alarm) => setDeviceState({ alarm }),
        setLockMonitorEnabled: (isEnabled) =>
            setDeviceState({
                isLockMonitorRunning: isEnabled && getDeviceState().allowsLockMonitor
            }),
        isLockMonitorRunning: () => getDeviceState().isLockMonitorRunning,
        setShortcuts: (shortcuts) =>
            setDeviceState({ shortcuts: shortcuts.slice(0, MAX_SHORTCUT_COUNT) }),
        updateWidget: (widget) => setDeviceState({ widget }),
        getCrossfadeStatus: () => getDeviceState().crossfadeStatus,
        requestLiveWallpaper,
        openBatterySettings: () => dialogs.openSystemSettings?.("Battery"),
        openAppSettings: () => dialogs.openSystemSettings?.("App info")
    };

    return {
        ...monitorCalls(functions, "setWallpaper"),
        ...createTriggers({ clock, getDeviceState, setDeviceState }),
        getDeviceState,
        setDeviceState
    };
};
