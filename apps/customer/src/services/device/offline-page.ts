// On a phone the app is installed, so it has no page to keep or to load again.

export function keepPageOffline(): void {}

export function wasReloadedHere(): boolean {
  return false;
}

export async function reloadPage(): Promise<void> {}
