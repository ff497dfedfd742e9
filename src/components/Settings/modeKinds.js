export const MODE_ICONS = {
    dnd: "minus-circle-outline",
    dark: "theme-light-dark",
    charging: "battery-charging-outline",
    manual: "gesture-tap"
};

export const MODE_EXPLANATIONS = {
    dnd: "Show other albums while Do Not Disturb is on.",
    dark: "Show other albums while your phone uses its dark theme.",
    charging: "Show other albums while your phone is plugged in, even at 100%.",
    manual: "Show other albums whenever you like. Switch this mode on in Settings, from its shortcut on the Wallturn icon, or with a routine."
};
