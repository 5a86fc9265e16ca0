const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage's default of 6 MB is less than 50,000 step logs. A limit reserves no space. */
const DATABASE_SIZE_LIMIT_MB = 512;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withDatabaseSizeLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_LIMIT_MB),
    );
    return gradleConfig;
  });
};
