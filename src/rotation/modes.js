const DEVICE_FLAGS = {
    dnd: "isDoNotDisturb",
    dark: "isDarkTheme",
    charging: "isCharging"
};

export const isModeActive = (mode, device) =>
    mode.enabled &&
    (mode.kind === "manual" ? mode.active : device[DEVICE_FLAGS[mode.kind]]);

export const getModeAlbumId = (mode, screen) =>
    screen === "home" ? mode.homeAlbumId : mode.lockAlbumId;
