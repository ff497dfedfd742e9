const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const WRITE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";

/**
 * Limits the write permission to API 29 and below, where expo-media-library saves by file
 * path. The library's own plugin is not used because it also adds read permissions.
 */
const withGalleryPermission = (config) =>
    withAndroidManifest(config, (config) => {
        const { manifest } = config.modResults;
        const otherPermissions = manifest["uses-permission"].filter(
            (permission) => permission.$["android:name"] !== WRITE_PERMISSION
        );
        const writePermission = {
            $: {
                "android:name": WRITE_PERMISSION,
                "android:maxSdkVersion": "29",
                "tools:replace": "android:maxSdkVersion"
            }
        };
        manifest["uses-permission"] = [...otherPermissions, writePermission];

        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            config.modResults
        );
        application.$["android:requestLegacyExternalStorage"] = "true";
        return config;
    });

module.exports = withGalleryPermission;
