import { Refusal } from '@hantar/core';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { refund, spend, type Attempt } from './attempts.ts';
import type { Limits } from './limits.ts';

/**
 * Judges a guess within its limits. A refusal that `judge` returns marks a wrong guess, which is
 * counted and committed before it is thrown. One that it throws undoes everything.
 */
export async function guess<T>(
  { transact }: Services,
  limits: Limits,
  attempt: Attempt,
  judge: (work: Work) => Promise<T | Refusal>,
): Promise<T> {
  const outcome = await transact(async (work) => {
    const spent = await spend(work, limits, attempt);
    const outcome = await judge(work);
    if (!(outcome instanceof Refusal)) await refund(work, spent);
    return outcome;
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** Sends a message within its limits, outside any transaction. A failure does not count. */
export async function sendWithin(
  { transact }: Services,
  limits: Limits,
  attempt: Attempt,
  send: () => Promise<void>,
): Promise<void> {
  const spent = await transact((work) => spend(work, limits, attempt));
  try {
    await send();
  } catch (error) {
    await transact((work) => refund(work, spent));
    throw error;
  }
}
