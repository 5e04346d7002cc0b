import { linkTo } from '@hantar/testing';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import type { Signal } from './bus.ts';
import { createPostgresDatabase } from '../testing/index.ts';
import { connect } from './database/postgres.ts';
import { PostgresBus } from './postgres-bus.ts';

const QUICK_BEAT = 20;
const NO_BEAT = 600_000;

let database: Awaited<ReturnType<typeof createPostgresDatabase>>;
beforeAll(async () => {
  database = await createPostgresDatabase(process.env.TEST_DATABASE_URL!);
});
afterAll(() => database.drop());

const say = (text: string): Signal => ({ kind: 'released', orderId: text });

async function join(url = database.url, beatMs = NO_BEAT) {
  const bus = await PostgresBus.open(url, pino({ level: 'silent' }), beatMs);
  onTestFinished(() => bus.close());
  const heard: string[] = [];
  bus.subscribe('released', ({ orderId }) => heard.push(orderId));
  bus.subscribe('gap', () => heard.push('(gap)'));
  return { bus, heard };
}

async function eavesdrop() {
  const client = await connect(database.url, 'test');
  onTestFinished(() => client.end());
  const payloads: string[] = [];
  await client.on('notification', ({ payload }) => payloads.push(payload!)).query('listen hantar');
  return payloads;
}

async function openLink() {
  const link = await linkTo(database.url);
  onTestFinished(link.close);
  return link;
}

test('every process hears each signal once and in order, whatever its size or script', async () => {
  const [sender, ...others] = await Promise.all([join(), join(), join()]);
  const texts = [
    'same',
    'same',
    '请把包裹放在门口。'.repeat(112),
    '🎂'.repeat(30_000),
    'a'.repeat(40_000),
    `'; notify hantar; -- \0 \ud800 \u2028 \n "\\`,
    ...Array.from({ length: 2000 }, (_, index) => String(index)),
  ];
  for (const [index, text] of texts.entries()) {
    sender.bus.publish(say(text));
    if (index % 100 === 0) await new Promise((resolve) => setImmediate(resolve));
  }

  for (const { heard } of [sender, ...others]) {
    await expect.poll(() => heard.length).toBe(texts.length);
    expect(heard).toEqual(texts);
  }
});

test('a burst travels as a few payloads of under 8,000 bytes', async () => {
  const [sender, receiver] = await Promise.all([join(), join()]);
  const payloads = await eavesdrop();
  for (let index = 0; index < 1000; index++) sender.bus.publish(say(`订单 ${index}`));

  await expect.poll(() => receiver.heard.length).toBe(1000);
  await expect.poll(() => payloads.join()).toContain('订单 999');
  expect(payloads.length).toBeLessThan(10);
  for (const payload of payloads) expect(Buffer.byteLength(payload)).toBeLessThan(8000);
});

test('large batches from two processes at once do not mix', async () => {
  const [first, second, receiver] = await Promise.all([join(), join(), join()]);
  const texts = ['a'.repeat(50_000), 'b'.repeat(50_000)];
  first.bus.publish(say(texts[0]));
  second.bus.publish(say(texts[1]));
  await expect.poll(() => receiver.heard.toSorted()).toEqual(texts);
});

test('a process that was cut off reconnects, and both sides hear of the gap', async () => {
  const link = await openLink();
  const [cutOff, other] = await Promise.all([join(link.url), join()]);
  link.cut();
  await expect.poll(() => cutOff.bus.isListening()).toBe(false);
  cutOff.bus.publish(say('lost'));

  link.mend();
  await expect.poll(() => other.heard).toEqual(['(gap)']);
  other.bus.publish(say('after'));
  await expect.poll(() => cutOff.heard).toEqual(['lost', '(gap)', 'after']);
});

test('a process that vanishes is a gap, as it may have died holding a batch', async () => {
  const link = await openLink();
  const survivor = await join(database.url, QUICK_BEAT);
  const doomed = await join(link.url);
  doomed.bus.publish(say('last words'));
  await expect.poll(() => survivor.heard).toContain('last words');
  link.cut();
  await expect.poll(() => survivor.heard.at(-1)).toBe('(gap)');
});

test('a process that closes sends what it holds, and leaves no gap', async () => {
  const leaving = await join();
  const staying = await join(database.url, QUICK_BEAT);
  const payloads = await eavesdrop();
  leaving.bus.publish(say('goodbye'));
  await leaving.bus.close();

  await expect.poll(() => payloads.length).toBeGreaterThan(15);
  expect(staying.heard.slice(staying.heard.indexOf('goodbye'))).toEqual(['goodbye']);
});
