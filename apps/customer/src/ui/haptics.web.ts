/** Browsers stay silent. */
export function haptic(): void {}
