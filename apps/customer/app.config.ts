import { PHONE_APP_ID, PHONE_APP_PATHS } from '@hantar/core/phone-app';
import type { ExpoConfig } from 'expo/config';
// eslint-disable-next-line import/no-relative-packages -- The root package has no name to import.
import { version } from '../../package.json';

const BRAND_RED = '#D62828';
const MARK = './assets/mark.png';
const SAVING_A_CODE = 'Hantar saves a PayNow code to your photos, for your bank app to scan.';

const buildNumber = process.env.BUILD_NUMBER || '1';
const linkHost = process.env.EXPO_PUBLIC_LINK_HOST;
const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error('BUILD_NUMBER must be a whole number from 1.');
if (linkHost && !/^[a-z\d.-]+$/.test(linkHost)) {
  throw new Error('EXPO_PUBLIC_LINK_HOST must be a bare host name, such as hantar.example.');
}

export default {
  name: 'Hantar',
  slug: 'hantar',
  scheme: 'hantar',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: PHONE_APP_ID,
    buildNumber,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: PHONE_APP_ID,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: BRAND_RED },
    // The cached orders hold addresses and phone numbers.
    allowBackup: false,
    // Expo's template and modules ask for these, and the app uses none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: PHONE_APP_PATHS.map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  web: { bundler: 'metro', output: 'single' },
  extra: {
    googleMaps: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { backgroundColor: BRAND_RED, image: './assets/splash.png', imageWidth: 108 },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Hantar uses your location to fill in an address when you ask it to.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Apple refuses an upload that links a framework without its text, used or not.
        motionUsagePermission: 'Hantar does not need your motion activity to find an address.',
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: SAVING_A_CODE,
        photosPermission: SAVING_A_CODE,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: MARK, color: BRAND_RED }],
    // It uploads source maps during a store build, which fails without an account at Sentry.
    ...(sentryDsn ? ['@sentry/react-native/expo'] : []),
  ],
} satisfies ExpoConfig;
