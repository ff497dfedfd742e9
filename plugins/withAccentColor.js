const {
    AndroidConfig: { Colors, Styles },
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidStyles,
    withPlugins
} = require("expo/config-plugins");

const ACCENT_COLORS = { light: "#8f4e00", dark: "#ffc27a" };

const assignAccentColor = (value) => (config) => {
    config.modResults = Colors.assignColorValue(config.modResults, {
        name: "colorAccent",
        value
    });
    return config;
};

const assignAccentStyle = (config) => {
    config.modResults = Styles.assignStylesValue(config.modResults, {
        add: true,
        parent: Styles.getAppThemeGroup(),
        name: "colorAccent",
        value: "@color/colorAccent"
    });
    return config;
};

/** Replaces AppCompat's teal in native views: the time picker and text selection. */
const withAccentColor = (config) =>
    withPlugins(config, [
        [withAndroidColors, assignAccentColor(ACCENT_COLORS.light)],
        [withAndroidColorsNight, assignAccentColor(ACCENT_COLORS.dark)],
        [withAndroidStyles, assignAccentStyle]
    ]);

module.exports = withAccentColor;
