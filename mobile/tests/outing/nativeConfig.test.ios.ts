import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [
      join(require.resolve('expo/package.json'), '../bin/cli'),
      'config',
      '--type=introspect',
      '--json',
    ],
    {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    }
  )
)._internal.modResults;
const { manifest } = android.manifest;

test('Info.plist explains each permission in our own words, and asks for no other', () => {
  const reasons = Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'));
  expect(reasons.sort()).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of reasons) expect(ios.infoPlist[key]).not.toContain('PRODUCT_NAME');
});

test('an iPhone runs in the background for location alone, with time-sensitive local alerts', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  expect(ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the Android manifest holds the permissions we need and no others', () => {
  const named = (removed: boolean) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  expect(named(false)).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  // Libraries bring POST_NOTIFICATIONS and RECEIVE_BOOT_COMPLETED, without which the task crashes.
  expect(named(true)).toEqual(['SYSTEM_ALERT_WINDOW']);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the scan permission replaces the one with which a library would hide beacons', () => {
  const scans = manifest['uses-permission'].filter(({ $ }) => /_SCAN$/.test($['android:name']));
  expect(scans).toEqual([
    { $: { 'android:name': 'android.permission.BLUETOOTH_SCAN', 'tools:node': 'replace' } },
  ]);
  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
});
