import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** False while the app, or its tab in a browser, is out of sight. */
export function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function onForegroundChange(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', () => listener(isForeground()));
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(onForegroundChange, isForeground);
}
