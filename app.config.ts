import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.centroid.members';
const BRAND_COLOR = '#1D1283';
const CAMERA_PURPOSE = "Centroid uses the camera to scan other members' QR codes.";

// Installed packages declare these, but the app never uses them: the photo picker and the
// calendar dialog belong to the system, and brightness changes only the app's own window.
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_CALENDAR',
  'WRITE_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_SETTINGS',
].map((name) => `android.permission.${name}`);

/** Only iOS needs native set-up: Google returns through the reversed client id as a URL scheme. */
function getGooglePlugins(iosClientId: string | undefined): [string, object][] {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** expo-notifications adds the APNs entitlement, which local notifications do not need. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

export default withoutPushEntitlement({
  name: 'Centroid',
  slug: 'centroid',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    // The cache holds private notes, which must not reach a cloud backup.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-background-task',
    [
      'expo-calendar',
      {
        calendarPermission: 'Centroid adds the events that you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Centroid uses the photos that you pick for your profile and galleries.',
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#0D0B1E' },
      },
    ],
    ...getGooglePlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
  ],
});
