/** On a phone the app is installed, so it opens without a network already. */
export function keepPageOffline(): void {}
