const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// A limit, not an allocation. The default of 6 MB is too small for 50,000 pictures.
const DATABASE_SIZE_MB = 256;

/** Raises AsyncStorage's total size limit. */
const withDatabaseSize = (config) =>
    withGradleProperties(config, (config) => {
        config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            config.modResults,
            "AsyncStorage_db_size_in_MB",
            String(DATABASE_SIZE_MB)
        );
        return config;
    });

module.exports = withDatabaseSize;
