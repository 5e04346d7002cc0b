import { constants } from 'node:os';

/** Node skips 'exit' listeners when a signal kills it. This makes Ctrl-C run them, to clean up. */
export function exitOnSignals(): void {
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
}
