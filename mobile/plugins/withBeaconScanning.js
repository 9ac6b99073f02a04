const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const REASON = 'To tell you about places nearby, when you have turned on beacon notifications.';

const entry = (name, attributes) => ({
  $: { 'android:name': `android.permission.${name}`, ...attributes },
});

const PERMISSIONS = [
  entry('BLUETOOTH', { 'android:maxSdkVersion': '30' }),
  entry('BLUETOOTH_ADMIN', { 'android:maxSdkVersion': '30' }),
  entry('BLUETOOTH_CONNECT'),
  // RxAndroidBle, under react-native-ble-plx, declares this as `neverForLocation`, with which
  // Android leaves beacons out of every scan. Only a replacing entry takes that flag away.
  entry('BLUETOOTH_SCAN', { 'tools:node': 'replace' }),
];

const isOurs = ({ $ }) => PERMISSIONS.some(ours => ours.$['android:name'] === $['android:name']);

const withScanPermissions = config =>
  withAndroidManifest(config, mod => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const others = (manifest['uses-permission'] ?? []).filter(permission => !isOurs(permission));
    manifest['uses-permission'] = [...others, ...PERMISSIONS];
    // The same library asks for location up to Android 11 only, while we need it on every version.
    manifest['uses-permission-sdk-23'] = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'].map(
      name => entry(name, { 'tools:node': 'remove' })
    );
    return mod;
  });

module.exports = config =>
  withInfoPlist(withScanPermissions(config), mod => {
    mod.modResults.NSBluetoothAlwaysUsageDescription = REASON;
    return mod;
  });
