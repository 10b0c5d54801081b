// Gives AsyncStorage, which holds the workspaces, room to grow and a place in Android's backups.
const { cpSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB, and a workspace takes up to 200 kB.
const DATABASE_MB = 256;

function raiseSizeLimit(gradle) {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradle.modResults,
    'AsyncStorage_db_size_in_MB',
    String(DATABASE_MB),
  );
  return gradle;
}

function nameBackupRules(manifest) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return manifest;
}

function copyBackupRules(config) {
  cpSync(join(__dirname, 'xml'), join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml'), {
    recursive: true,
  });
  return config;
}

module.exports = (config) =>
  withPlugins(config, [
    [withGradleProperties, raiseSizeLimit],
    [withAndroidManifest, nameBackupRules],
    [withDangerousMod, ['android', copyBackupRules]],
  ]);
