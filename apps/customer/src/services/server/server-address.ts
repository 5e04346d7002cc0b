import Constants from 'expo-constants';

const DEFAULT_PORT = 4000;

/** The server's origin. Without the setting, it is the machine that serves the development build. */
export function serverAddress(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return process.env.EXPO_PUBLIC_API_URL || `http://${host}:${DEFAULT_PORT}`;
}
