/** A fault in the map data or its files, worded for the operator who can mend it. */
export class MapError extends Error {
  override readonly name = 'MapError';

  static from(what: string, cause: unknown): MapError {
    return new MapError(`${what}: ${reasonOf(cause)}.`, { cause });
  }
}

/** `fetch` says only "fetch failed", and keeps the reason in its cause. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return (error.cause instanceof Error && reasonOf(error.cause)) || error.message;
}
