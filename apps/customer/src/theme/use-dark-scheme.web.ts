import { useSyncExternalStore } from 'react';

// Chromium drops the change event if `matches` is read before it is sent, and `useColorScheme`
// reads it on every render. So it is read once here, and then followed by its events.
const query = matchMedia('(prefers-color-scheme: dark)');
let isDark = query.matches;
query.addEventListener('change', ({ matches }) => (isDark = matches));

function subscribe(onChange: () => void): () => void {
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}

export function useDarkScheme(): boolean {
  return useSyncExternalStore(subscribe, () => isDark);
}
