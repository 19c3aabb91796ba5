const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** The default is 6 MB, and a save briefly stores two revisions of a collection. */
const DATABASE_SIZE_MB = 512;

/** Raises the size cap of AsyncStorage's database on Android. */
module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
