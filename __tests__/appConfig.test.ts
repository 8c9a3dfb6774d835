import { execFileSync } from 'node:child_process';

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

let nativeConfig: NativeConfig;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
      },
    },
  );
  nativeConfig = JSON.parse(output)._internal.modResults;
});

test('Android requests only the camera, the network and vibration', () => {
  const permissions = nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS states a purpose for the camera, photos and calendar only', () => {
  const purposes = Object.entries(nativeConfig.ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(purposes)).toEqual({
    NSCalendarsFullAccessUsageDescription: expect.stringMatching(/^Centroid adds/),
    NSCalendarsUsageDescription: expect.stringMatching(/^Centroid adds/),
    NSCameraUsageDescription: expect.stringMatching(/^Centroid uses the camera/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Centroid uses the photos/),
    // expo-dev-client removes this key from release builds.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
  });
});

test('iOS needs no push entitlement', () => {
  expect(nativeConfig.ios.entitlements).toEqual({});
});

test("iOS registers Google's URL scheme and not the QR payload's", () => {
  const urlTypes = nativeConfig.ios.infoPlist.CFBundleURLTypes as {
    CFBundleURLSchemes: string[];
  }[];

  const schemes = urlTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

  expect(schemes).toContain('com.googleusercontent.apps.123-abc');
  expect(schemes).not.toContain('app');
});
