interface Destination {
  path: string;
  prepare?: () => void;
}

let destination: Destination | undefined;

/**
 * Opens `path` once the visitor has signed in or signed up. `prepare` runs just before, when the
 * user's own stores are in place.
 */
export function continueAfterSignIn(path: string, prepare?: () => void): void {
  destination = { path, prepare };
}

export function takeDestination(): Destination | undefined {
  const taken = destination;
  destination = undefined;
  return taken;
}
