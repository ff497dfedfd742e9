const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const withAndroidXmlFile = require("./withAndroidXmlFile");

const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const excludeAllDomains = () => ({
    exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } }))
});

/** From API 31, `allowBackup: false` alone does not stop device-to-device transfer. */
const withoutDataExtraction = (config) => {
    config = withAndroidXmlFile(config, {
        filePath: "main/res/xml/data_extraction_rules.xml",
        xml: {
            "data-extraction-rules": {
                "cloud-backup": excludeAllDomains(),
                "device-transfer": excludeAllDomains()
            }
        }
    });

    return withAndroidManifest(config, (config) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            config.modResults
        );
        application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
        return config;
    });
};

module.exports = withoutDataExtraction;
