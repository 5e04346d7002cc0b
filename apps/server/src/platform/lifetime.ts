import { MINUTE } from '@hantar/core';
import { StartupError } from './startup-error.ts';

/** Longer than the longest shutdown delay and the requests under way can take together. */
const CLOSING_LIMIT = 1.5 * MINUTE;

interface Part {
  close(): Promise<void>;
}

export interface Running extends Part {
  url: string;
}

/** Runs `start`, whose tracked parts close in reverse order: on `close`, or at once if it fails. */
export async function startInOrder<T>(
  start: (track: <P extends Part>(part: P) => P) => Promise<T>,
): Promise<T & Part> {
  const started: Part[] = [];
  async function close(): Promise<void> {
    for (const part of started.splice(0).reverse()) await part.close();
  }

  try {
    const result = await start((part) => {
      started.push(part);
      return part;
    });
    return { ...result, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** The life of a process: says where it runs or why it cannot, and closes on SIGINT or SIGTERM. */
export async function runUntilStopped<T extends Running>(
  start: () => Promise<T>,
  noteOn: (running: T) => string,
): Promise<void> {
  try {
    const running = await start();
    let closing: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM'] as const) {
      process.on(signal, () => {
        closing ??= running.close().then(() => process.exit(0));
        setTimeout(() => process.exit(1), CLOSING_LIMIT);
      });
    }
    console.log(`\nHantar is running at ${running.url}\n${noteOn(running)}`);
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
