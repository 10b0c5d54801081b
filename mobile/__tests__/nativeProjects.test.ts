// What Expo would write into the iOS and Android projects, which needs neither SDK.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Platform } from 'react-native';

const APP = join(__dirname, '..');
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);
const { ios, android } = config._internal.modResults;

if (Platform.OS === 'ios') {
  it('has the scene life cycle, without which iOS 27 stops the app at launch', () => {
    const scenes = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
    expect(scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName).toMatch(/SceneDelegate/);
  });

  it('says why it asks for the local network', () => {
    expect(ios.infoPlist.NSLocalNetworkUsageDescription).toMatch(/^Echoes gets prices/);
  });

  it('lets the app choose between dark and light', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
} else {
  const application = android.manifest.manifest.application[0].$;

  it.each(['fullBackupContent', 'dataExtractionRules'])('backs up AsyncStorage alone by %s', (attribute) => {
    const library = dirname(require.resolve('@react-native-async-storage/async-storage/package.json'));
    const source = 'android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java';
    const [, database] = /DATABASE_NAME = "(\w+)"/.exec(readFileSync(join(library, source), 'utf8'));
    const rules = readFileSync(
      join(APP, 'plugins', `${application[`android:${attribute}`].slice(1)}.xml`),
      'utf8',
    );
    expect(new Set(rules.match(/domain=.*"/g))).toEqual(
      new Set([database, `${database}-wal`].map((file) => `domain="database" path="${file}"`)),
    );
  });

  it('has room for a thousand workspaces', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '256' }),
    );
  });

  it('allows no plain HTTP', () => {
    expect(application['android:usesCleartextTraffic']).toBeUndefined();
  });

  it('lets the app choose between dark and light', () => {
    const style = android.strings.resources.string.find(
      ({ $ }) => $.name === 'expo_system_ui_user_interface_style',
    );
    expect(style._).toBe('automatic');
  });
}
