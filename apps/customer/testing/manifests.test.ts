/** What the config plugins write into the iOS and Android projects, which stores judge. */
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

let ios;
let android;

beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, {
    cwd: join(__dirname, '..'),
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_LINK_HOST: 'hantar.example',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
    },
  });
  const { modResults } = JSON.parse(output)._internal;
  ios = modResults.ios;
  android = modResults.android.manifest.manifest;
});

test('iOS has a text of our own for each protected framework that is linked', () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const ours = expect.stringMatching(/^Hantar /);
  expect(Object.fromEntries(texts)).toEqual({
    NSLocationWhenInUseUsageDescription: ours,
    NSMotionUsageDescription: ours,
    NSPhotoLibraryAddUsageDescription: ours,
    NSPhotoLibraryUsageDescription: ours,
  });
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('Android asks only for what the app uses, and backs nothing up', () => {
  const asked = android['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(android.application[0].$['android:allowBackup']).toBe('false');
});

test('both follow the colour scheme, and Android reports its keyboard', () => {
  const [{ $: activity }] = android.application[0].activity;
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  expect(activity['android:configChanges']).toContain('uiMode');
  expect(activity['android:windowSoftInputMode']).toBe('adjustResize');
});

test('the map keys and the link host reach both', () => {
  const [application] = android.application;
  expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });

  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:hantar.example',
  ]);
  const links = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
  expect(links.map(({ $ }) => $['android:host'])).toContain('hantar.example');
});
