const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** The app's text is English, and its gestures and timeline run left to right. */
const withoutRtlLayout = (config) =>
    withAndroidManifest(config, (config) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            config.modResults
        );
        application.$["android:supportsRtl"] = "false";
        return config;
    });

module.exports = withoutRtlLayout;
