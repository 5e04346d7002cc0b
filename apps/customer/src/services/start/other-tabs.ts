/** A phone runs one copy of the app. */
export function followOtherTabs(): () => void {
  return () => undefined;
}
