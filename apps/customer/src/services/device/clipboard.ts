import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** Whether the text reached the clipboard. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}

/** The clipboard's text, or null when the system or the browser withholds it. */
export function readClipboard(): Promise<string | null> {
  return getStringAsync().catch(() => null);
}
