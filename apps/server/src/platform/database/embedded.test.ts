import { fstatSync, fsyncSync, readdirSync, statfsSync, statSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, HOUR, sandboxApi } from '@hantar/core';
import { createClient, startDemo } from '@hantar/stand-ins';
import { startDemoProcess, TEST_PASSWORD, TestCustomer } from '@hantar/testing';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { setMarker } from '../markers.ts';
import { openEmbedded } from './embedded.ts';
import { lockFolder } from './folder-lock.ts';

vi.mock('node:fs', async (importOriginal) => {
  const fs = await importOriginal<typeof import('node:fs')>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync), statfsSync: vi.fn(fs.statfsSync) };
});

const home = await mkdtemp(join(tmpdir(), 'hantar-embedded-'));
const dataDir = join(home, 'data');

// Each test opens this one folder, which begins as a kill during the first start would leave it.
beforeAll(async () => {
  await mkdir(join(dataDir, 'database.new'), { recursive: true });
  await writeFile(join(dataDir, 'database.new', 'PG_VERSION'), 'half written');
});
afterAll(() => rm(home, { recursive: true }));

async function open() {
  const database = await openEmbedded(dataDir);
  onTestFinished(database.close);
  return database;
}

test('a commit is synced to the write-ahead log before it is acknowledged', async () => {
  const { transaction } = await open();
  const synced: number[] = [];
  vi.mocked(fsyncSync).mockImplementation((file) => void synced.push(fstatSync(file).ino));
  onTestFinished(() => void vi.mocked(fsyncSync).mockReset());

  await transaction((tx) => setMarker(tx, 'test', 'durable'));
  const log = join(dataDir, 'database', 'pg_wal');
  const segments = readdirSync(log).map((name) => statSync(join(log, name)).ino);
  expect(synced.some((file) => segments.includes(file))).toBe(true);
});

test('every byte of a photo comes back as it went in', async () => {
  const { db } = await open();
  const bytes = Buffer.from(Array.from({ length: 256 }, (_, value) => value));
  const [row] = await db.select({ bytes: sql`${bytes}::bytea` }).from(sql`(select) as one`);
  expect(row.bytes).toEqual(bytes);
});

test('it is vacuumed every hour', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { db } = await open();
  const unmeasured = () => db.$count(sql`pg_class`, sql`relname = 'markers' and reltuples < 0`);

  expect(await unmeasured()).toBe(1);
  vi.advanceTimersByTime(HOUR);
  await expect.poll(unmeasured).toBe(0);
});

test('a folder is locked until its process dies, and a copy of it is then a whole backup', async () => {
  const original = await startDemoProcess(dataDir);
  onTestFinished(() => original.stop());
  await expect(openEmbedded(dataDir)).rejects.toThrow(/Another copy of Hantar is using/);

  const body = { name: 'Aisha', email: 'aisha@example.com', password: TEST_PASSWORD };
  const session = await createClient(original.url)(api.auth.signUp, { body });
  const order = await new TestCustomer(original.url, session).bookPaid();
  original.stop();
  await original.ended;
  const unlock = lockFolder(dataDir);
  await cp(dataDir, join(home, 'backup'), { recursive: true });
  unlock();

  const environment = { PORT: '0', DATA_DIR: join(home, 'backup'), STAND_INS: 'manual' };
  const restored = await startDemo({ environment });
  onTestFinished(restored.close);
  const customer = new TestCustomer(restored.url, session);
  expect(await customer.order(order.id)).toEqual(order);
  await customer.call(api.orders.cancel, { params: { id: order.id } });
  await expect
    .poll(() => customer.call(sandboxApi.books))
    .toEqual({
      chargedCents: order.payment!.amountCents,
      refundedCents: order.payment!.amountCents,
    });
});

test('a nearly full disk stops writes, is named by /health and the log, and recovers', async () => {
  const logged: string[] = [];
  const log = pino({ level: 'error' }, { write: (line) => logged.push(line) });
  const environment = { PORT: '0', DATA_DIR: dataDir, STAND_INS: 'manual' };
  const demo = await startDemo({ environment, log });
  onTestFinished(demo.close);
  const body = { name: 'Ravi', email: 'ravi@example.com', password: TEST_PASSWORD };
  const customer = new TestCustomer(
    demo.url,
    await createClient(demo.url)(api.auth.signUp, { body }),
  );
  const order = await customer.bookPaid();
  async function health() {
    await demo.server.checkHealth();
    return (await fetch(`${demo.url}/health`)).json();
  }

  const nearlyFull = { ...statfsSync(dataDir), bsize: 4096, bavail: 2000 };
  vi.mocked(statfsSync).mockReturnValue(nearlyFull);
  onTestFinished(() => void vi.mocked(statfsSync).mockReset());
  const cancel = () => customer.call(api.orders.cancel, { params: { id: order.id } });
  await expect(customer.book()).rejects.toMatchObject({ code: 'unavailable' });
  await expect(cancel()).rejects.toMatchObject({ code: 'unavailable' });
  expect(await customer.order(order.id)).toEqual(order);
  expect(await health()).toMatchObject({ message: expect.stringMatching(/less than 9 MB free/) });
  expect(logged).toContainEqual(expect.stringContaining('less than 9 MB free'));

  vi.mocked(statfsSync).mockReset();
  expect(await health()).toEqual({ status: 'ok' });
  expect(await cancel()).toMatchObject({ status: 'cancelled' });

  await demo.close();
  vi.mocked(statfsSync).mockReturnValue(nearlyFull);
  await expect(openEmbedded(dataDir)).rejects.toThrow(/Make room/);
});
