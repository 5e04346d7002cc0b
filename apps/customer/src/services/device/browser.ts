import { openBrowserAsync } from 'expo-web-browser';

/** Shows a web page over the app, which keeps its place. */
export function openWebPage(url: string): void {
  void openBrowserAsync(url);
}
