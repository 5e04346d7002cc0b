import { onUserChange, useSession } from '../session/session.ts';

/** A network that swallows sockets must not keep the screens empty for long. */
export const LONGEST_HOLD_MS = 2000;

let hold: { over: Promise<void>; end: () => void } | undefined;

function beginHold(): void {
  let end = (): void => undefined;
  const over = new Promise<void>((resolve) => {
    const limit = setTimeout(releaseReads, LONGEST_HOLD_MS);
    end = () => {
      clearTimeout(limit);
      resolve();
    };
  });
  hold = { over, end };
}

/** Resolves when a query may ask the server. */
export async function readsReleased(): Promise<void> {
  await hold?.over;
}

/** Lets the reads go, and says whether they had been held until now. */
export function releaseReads(): boolean {
  const wasHeld = hold !== undefined;
  hold?.end();
  hold = undefined;
  return wasHeld;
}

/**
 * Whatever is read before the socket is ready must be read again, in case it changed in between.
 * So a user's first reads wait for the socket, and are made once.
 */
export function holdFirstReads(): () => void {
  const stop = onUserChange(() => {
    releaseReads();
    if (useSession.getState().token) beginHold();
  });
  return () => {
    stop();
    releaseReads();
  };
}
