import { DAY, HOUR, MINUTE, SECOND } from '@hantar/core';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { openTestDatabase } from '../testing/index.ts';
import type { Database } from './database/database.ts';
import { Writes } from './database/writes.ts';
import type { Services, Timer } from './services.ts';
import { timers } from './tables.ts';
import { TimerRunner } from './timer-runner.ts';
import { Work } from './work.ts';

const START = Date.UTC(2027, 0, 6);

let database: Database;
let now: number;
beforeAll(async () => {
  database = await openTestDatabase();
});
beforeEach(async () => {
  now = START;
  await database.db.delete(timers);
});
afterAll(() => database.close());

function runnerOf(timer: Timer | Timer[], config: object = { databaseUrl: 'postgres://shared' }) {
  const clock = { now: () => new Date(now) };
  const services = { db: database.db, clock, config, log: pino({ level: 'silent' }) } as Services;
  return new TimerRunner(services, [timer].flat(), async () => true);
}

function set(timer: Timer, key: string, at = now) {
  return database.transaction((tx, unawaited) => {
    const work = new Work(tx, new Writes(tx, unawaited), new Date(at), undefined, []);
    work.schedule(timer, key);
    return work.flush();
  });
}
const rows = () => database.db.select().from(timers);

test('each timer runs once among several servers, and not before its time', async () => {
  const ran: string[] = [];
  const timer: Timer = { kind: 'test', run: async (_, key) => void ran.push(key) };
  const keys = Array.from({ length: 100 }, (_, index) => String(100 + index));
  for (const key of keys) await set(timer, key);
  await set(timer, 'later', now + 1);

  await Promise.all([1, 2, 3].map(() => runnerOf(timer).runDue()));
  expect(ran.toSorted()).toEqual(keys);
  expect(await rows()).toMatchObject([{ key: 'later' }]);
});

test('a routine runs once when servers start together, and again after its interval', async () => {
  const routine = { kind: 'test', every: HOUR, run: vi.fn(async () => undefined) };
  const runners = [runnerOf(routine), runnerOf(routine)];
  await Promise.all(runners.map((runner) => runner.start()));
  for (const runner of runners) onTestFinished(() => runner.stop());

  for (const [elapsed, runs] of [
    [0, 1],
    [HOUR - 1, 1],
    [HOUR, 2],
  ]) {
    now = START + elapsed;
    await Promise.all(runners.map((runner) => runner.runDue()));
    expect(routine.run).toHaveBeenCalledTimes(runs);
  }
});

test('a failing timer backs off to an hour, is given up after about a day, and can be set again', async () => {
  const timer = { kind: 'test', run: vi.fn().mockRejectedValue(new Error('The bank is down.')) };
  const runner = runnerOf(timer);
  await set(timer, 'refund');

  const waits: number[] = [];
  for (;;) {
    await runner.runDue();
    const [{ dueAt }] = await rows();
    if (dueAt === null) break;
    waits.push(dueAt.getTime() - now);
    now = dueAt.getTime();
  }
  expect(waits.slice(0, 3)).toEqual([2 * SECOND, 4 * SECOND, 8 * SECOND]);
  expect(Math.max(...waits)).toBe(HOUR);
  expect((now - START) / DAY).toBeCloseTo(1, 0);

  now += 30 * DAY;
  await runner.runDue();
  expect(timer.run).toHaveBeenCalledTimes(waits.length + 1);

  timer.run.mockResolvedValue(undefined);
  await set(timer, 'refund');
  await runner.runDue();
  expect(await rows()).toEqual([]);
});

test('a timer whose server has died passes to another when its lease ends', async () => {
  const stuck = { kind: 'test', run: vi.fn(() => new Promise<void>(() => undefined)) };
  const timer = { kind: 'test', run: vi.fn(async () => undefined) };
  await set(timer, 'deadline');
  void runnerOf(stuck).runDue();
  await expect.poll(() => stuck.run).toHaveBeenCalled();

  now += MINUTE - 1;
  await runnerOf(timer).runDue();
  expect(timer.run).not.toHaveBeenCalled();
  now += 1;
  await runnerOf(timer).runDue();
  expect(timer.run).toHaveBeenCalledOnce();
});

test('on the embedded database, a restart takes up at once what a kill interrupted', async () => {
  const stuck = { kind: 'test', run: vi.fn(() => new Promise<void>(() => undefined)) };
  const timer = { kind: 'test', run: vi.fn(async () => undefined) };
  await set(timer, 'refund');
  await set(timer, 'later', now + HOUR);
  void runnerOf(stuck).runDue();
  await expect.poll(() => stuck.run).toHaveBeenCalled();

  const restarted = runnerOf(timer, {});
  await restarted.start();
  onTestFinished(() => restarted.stop());
  await restarted.runDue();
  expect(timer.run).toHaveBeenCalledExactlyOnceWith(expect.anything(), 'refund');
});

test('a timer that is set again while it runs is kept, as is one of an unknown kind', async () => {
  const timer: Timer = { kind: 'test', run: (_, key) => set(timer, key, now + HOUR) };
  await set(timer, 'again');
  await set({ ...timer, kind: 'from_a_newer_release' }, 'untouched');
  await runnerOf(timer).runDue();
  expect((await rows()).map(({ key, dueAt }) => [key, dueAt!.getTime() - now]).sort()).toEqual([
    ['again', HOUR],
    ['untouched', 0],
  ]);
});

test('a kind whose party hangs keeps its own timers waiting, and no others', async () => {
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  const hanging = { kind: 'processor', run: vi.fn(() => answered) };
  const prompt = { kind: 'bank', run: vi.fn(async () => undefined) };
  for (let sheet = 0; sheet < 120; sheet++) await set(hanging, String(sheet), now - 1);
  await set(prompt, 'refund');

  const finished = runnerOf([hanging, prompt]).runDue();
  await expect.poll(() => prompt.run).toHaveBeenCalledOnce();
  expect(hanging.run).toHaveBeenCalledTimes(20);

  answer();
  await finished;
  expect(hanging.run).toHaveBeenCalledTimes(120);
});
