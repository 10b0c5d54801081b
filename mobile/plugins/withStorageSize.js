const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB, and a workspace takes up to 200 kB.
const DATABASE_MB = 256;

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MB),
    );
    return gradle;
  });
