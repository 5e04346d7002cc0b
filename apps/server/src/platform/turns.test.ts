import { setImmediate } from 'node:timers/promises';
import { MINUTE } from '@hantar/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Turns } from './turns.ts';

/** The wait to see whether more of a volley is coming. */
const HEARD_OUT = 10;

let turns: Turns;
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'performance'] });
  turns = new Turns({ rateLimitScale: 1 });
});
afterEach(() => void vi.useRealTimers());

/** Asks for several pieces of work at once. Gives when each began, or null if it was refused. */
async function ask(caller: string, count: number, milliseconds: number) {
  const asked = performance.now();
  function work() {
    const began = performance.now() - asked;
    vi.advanceTimersByTime(milliseconds);
    return began;
  }
  const jobs = Array.from({ length: count }, () => turns.take(caller, work).catch(() => null));
  let starts: (number | null)[] | undefined;
  void Promise.all(jobs).then((all) => (starts = all));
  while (!starts) {
    // Each start and each refusal takes a turn of the event loop, and no time.
    for (let turn = 0; turn <= count; turn++) await setImmediate();
    vi.advanceTimersToNextTimer();
  }
  return starts;
}

test('a view’s tiles or an office’s sign-ins run back to back', async () => {
  const starts = Array.from({ length: 40 }, (_, index) => HEARD_OUT + index * 40);
  expect(await ask('office', 40, 40)).toEqual(starts);
});

test('a flood gets a fortieth of the time for five seconds, and is refused the rest', async () => {
  const served = (await ask('flood', 300, 10)).filter((start) => start !== null);
  expect(served).toEqual(Array.from({ length: 13 }, (_, index) => index * 400 || HEARD_OUT));

  vi.advanceTimersByTime(2 * MINUTE);
  expect(await ask('flood', 3, 10)).toEqual([10, 20, 30]);
});

test('a caller who keeps asking one at a time is slowed too, and nobody else is', async () => {
  for (let asked = 0; asked < 110; asked++) await ask('steady', 1, 20);
  expect(await ask('steady', 1, 20)).toEqual([780]);
  expect(await ask('other', 1, 20)).toEqual([0]);
});

test('one very long piece of work does not lock its caller out', async () => {
  await ask('list', 1, 10_000);
  expect(await ask('list', 1, 1)).toEqual([2000]);
});

test('a newcomer waits for one piece of another’s line, and a failure holds nobody up', async () => {
  vi.useRealTimers();
  const ran: string[] = [];
  await Promise.allSettled(
    ['busy', 'busy', 'newcomer'].map((caller) =>
      turns.take(caller, () => {
        ran.push(caller);
        throw new Error('No route.');
      }),
    ),
  );
  expect(ran).toEqual(['busy', 'newcomer', 'busy']);
});
