const { XML, withDangerousMod } = require("expo/config-plugins");
const path = require("node:path");

/** Writes `xml`, an xml2js object, to `filePath` under android/app/src. */
const withAndroidXmlFile = (config, { filePath, xml }) =>
    withDangerousMod(config, [
        "android",
        async (config) => {
            const { platformProjectRoot } = config.modRequest;
            await XML.writeXMLAsync({
                path: path.join(platformProjectRoot, "app/src", filePath),
                xml
            });
            return config;
        }
    ]);

module.exports = withAndroidXmlFile;
