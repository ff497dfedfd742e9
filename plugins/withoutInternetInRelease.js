const withAndroidXmlFile = require("./withAndroidXmlFile");

/** `blockedPermissions` would also apply to debug builds, which load from Metro. */
const withoutInternetInRelease = (config) =>
    withAndroidXmlFile(config, {
        filePath: "release/AndroidManifest.xml",
        xml: {
            manifest: {
                $: {
                    "xmlns:android": "http://schemas.android.com/apk/res/android",
                    "xmlns:tools": "http://schemas.android.com/tools"
                },
                "uses-permission": {
                    $: {
                        "android:name": "android.permission.INTERNET",
                        "tools:node": "remove"
                    }
                }
            }
        }
    });

module.exports = withoutInternetInRelease;
