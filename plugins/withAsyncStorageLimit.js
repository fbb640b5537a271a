const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the size limit of AsyncStorage's Android database, which is 6 MB by default. */
module.exports = function withAsyncStorageLimit(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });
};
