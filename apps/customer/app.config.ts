import type { ExpoConfig } from 'expo/config';

const APP_ID = 'sg.hantar.customer';
const BRAND_RED = '#D62828';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

export default {
  name: 'Hantar',
  slug: 'hantar',
  scheme: 'hantar',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { bundler: 'metro', output: 'single' },
  extra: {
    googleMaps: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    'expo-secure-store',
    ['expo-splash-screen', { backgroundColor: BRAND_RED }],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Hantar uses your location to fill in the pickup address.' },
    ],
  ],
} satisfies ExpoConfig;
