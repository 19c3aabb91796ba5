import { execFileSync } from 'node:child_process';

const introspection = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, encoding: 'utf8' },
);
const { ios, android } = JSON.parse(introspection)._internal.modResults;

it('has no push entitlement', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

it('asks iOS for only the camera and the photo library', () => {
  // expo-dev-client adds the local network key and strips it from release builds.
  const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
    /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
  );

  expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

it('includes the store in the iOS device backup', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

it('asks Android for no microphone, location or overlay permission', () => {
  const requestedNames = android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);

  expect(requestedNames.join()).not.toMatch(/RECORD_AUDIO|LOCATION|SYSTEM_ALERT_WINDOW/);
});

it('raises the Android storage cap', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

it('keeps the English layout left to right on an Android phone with a right-to-left language', () => {
  expect(android.strings.resources.string).toContainEqual({
    $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
    _: 'false',
  });
});
