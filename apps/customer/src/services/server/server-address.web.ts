/** The server's origin. Without the setting, it is the one that served this page. */
export function serverAddress(): string {
  return process.env.EXPO_PUBLIC_API_URL || window.location.origin;
}
