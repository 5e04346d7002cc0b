/** A phone enlarges text by itself. */
export function useBrowserFontScale(): number {
  return 1;
}
