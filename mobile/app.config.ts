import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const LOCATION =
  'During an outing, your teachers see where you are so that they can find you if you need help. Your group and your parents see it too.';
const BACKGROUND_LOCATION =
  'During an outing, this keeps your position and calls for help moving while the phone is locked. It stops when the outing ends.';
const CAMERA = 'To take your profile photo, and to record or live stream for your class.';
const MICROPHONE = 'To record the sound of your videos and live streams.';
const ALBUM = 'To choose your profile photo, or a photo or video to post.';

/** Takes back what Expo's own plugins add for features that the app does not use. */
const withoutUnusedCapabilities: ConfigPlugin = config => {
  const withoutRemotePush = withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutRemotePush, mod => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
};

/** Adds the native plugins and permissions to the names and icons of app.json. */
export default ({ config }: ConfigContext): ExpoConfig =>
  // A plugin that is applied first has the last word.
  withoutUnusedCapabilities({
    ...(config as ExpoConfig),
    ios: {
      ...config.ios,
      infoPlist: {
        // Plain HTTP only to a server on the local network; positions cross the internet encrypted.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      ...config.android,
      // A backup would carry children's positions and unsent posts off the phone.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      ...(config.plugins ?? []),
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION,
          locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION,
          locationAlwaysPermission: BACKGROUND_LOCATION,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/adaptive-foreground.png', sounds: ['./assets/help_alarm.wav'] },
      ],
      '@maplibre/maplibre-react-native',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-image-picker',
        { photosPermission: ALBUM, cameraPermission: CAMERA, microphonePermission: MICROPHONE },
      ],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA,
          microphonePermission: MICROPHONE,
          barcodeScannerEnabled: false,
        },
      ],
      ['expo-audio', { microphonePermission: MICROPHONE, enableBackgroundPlayback: false }],
      ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
      'react-native-compressor',
      './plugins/withBeaconScanning',
    ],
  });
