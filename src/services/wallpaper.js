import {
    BatteryState,
    getBatteryStateAsync,
    isLowPowerModeEnabledAsync
} from "expo-battery";
import { Linking, Platform } from "react-native";

import { WallpaperModule } from "../../modules/wallpaper";
import { defineBackgroundTasks } from "./backgroundTasks";
import { getDocumentUri } from "./documentPaths";

// NOT_CHARGING is plugged in with charging on hold, for example at an 80% limit.
const PLUGGED_IN_STATES = [
    BatteryState.CHARGING,
    BatteryState.FULL,
    BatteryState.NOT_CHARGING
];

// From this API level the "Unrestricted" battery option is on the app's own page.
const APP_BATTERY_PAGE_API_LEVEL = 31;

export const createWallpaperService = () => ({
    ...defineBackgroundTasks(),

    /** Sets a JPEG or PNG on "home" or "lock". Rejects when Android refuses it. */
    setWallpaper: (screen, path, { crossfade }) =>
        WallpaperModule.setWallpaper(screen, getDocumentUri(path), crossfade),

    /** Resolves to `{ width, height }` in pixels, whatever the rotation. */
    getScreenSize: () => WallpaperModule.getScreenSize(),

    isBatterySaver: () => isLowPowerModeEnabledAsync(),

    isCharging: async () => PLUGGED_IN_STATES.includes(await getBatteryStateAsync()),

    isDoNotDisturb: () => WallpaperModule.isDoNotDisturb(),

    isDarkTheme: () => WallpaperModule.isDarkTheme(),

    /** Replaces the one alarm with `{ time, allowWhileIdle }`; null cancels it. */
    setAlarm: (alarm) =>
        alarm
            ? WallpaperModule.setAlarm(alarm.time, alarm.allowWhileIdle)
            : WallpaperModule.cancelAlarm(),

    /** Resolves even when Android refuses the start; see isLockMonitorRunning. */
    setLockMonitorEnabled: (isEnabled) =>
        WallpaperModule.setLockMonitorEnabled(isEnabled),

    isLockMonitorRunning: () => WallpaperModule.isLockMonitorRunning(),

    /** Publishes Next and then `[{ modeId, label }]`, up to the system's limit. */
    setShortcuts: (shortcuts) => WallpaperModule.setShortcuts(shortcuts),

    /** Updates the widget and the tile. `path` is Home's rendered file or null. */
    updateWidget: ({ isSetUp, title, subtitle, path, hasPrevious }) =>
        WallpaperModule.updateWidget({
            isSetUp,
            title,
            subtitle,
            pictureUri: path ? getDocumentUri(path) : null,
            hasPrevious
        }),

    /** Resolves to `{ home, lock }`, each "active", "needsSetup" or "unavailable". */
    getCrossfadeStatus: () => WallpaperModule.getCrossfadeStatus(),

    /** Opens the system's confirmation and resolves without waiting for the answer. */
    requestLiveWallpaper: () => WallpaperModule.requestLiveWallpaper(),

    openBatterySettings: () =>
        Platform.Version >= APP_BATTERY_PAGE_API_LEVEL
            ? Linking.openSettings()
            : Linking.sendIntent("android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS"),

    openAppSettings: () => Linking.openSettings()
});
