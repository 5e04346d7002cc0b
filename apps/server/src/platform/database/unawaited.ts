import type { Unawaited } from './database.ts';

/**
 * Runs a transaction's body, and then waits for the statements that it did not. The first of those
 * to fail is the cause of any later failure, and so is the one thrown.
 */
export async function withUnawaited<T>(body: (unawaited: Unawaited) => Promise<T>): Promise<T> {
  const sent: Promise<unknown>[] = [];
  try {
    return await body((send) => {
      const answer = send();
      sent.push(answer);
      answer.catch(() => undefined);
    });
  } finally {
    await Promise.all(sent);
  }
}
