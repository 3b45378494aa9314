const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Above the 1,000 recordings of 4 full layers that the app allows, so only a full disk fails a write. */
const DATABASE_LIMIT_MB = 4096;

/** Raises AsyncStorage's database limit from its default of 6 MB. */
module.exports = function withAndroidStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    );
    return gradleConfig;
  });
};
