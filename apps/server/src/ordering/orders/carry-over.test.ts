import { readFile } from 'node:fs/promises';
import { afterAll, expect, test } from 'vitest';
import { receiptsOf } from '../../money/payments/store.ts';
import { openTestDatabase } from '../../testing/index.ts';
import { readFile as readOrderFile } from './file.ts';

const saved = (name) =>
  readFile(
    new URL(`../../../../../packages/testing/releases/0.1.0/${name}`, import.meta.url),
    'utf8',
  );
const { orders } = JSON.parse(await saved('replies.json'));

/** The saved data has no order that support stopped, and no receipt with tax. */
const ADDITIONS = `
  update public.orders set status = 'failed', ended_at = created_at,
    timeline = timeline || '{"move": "lose_driver", "at": "2027-01-06T03:00:00.000Z"}'
    where id = '${orders.underWay}';
  update public.receipts set gst = '{"registration": "M90000000X", "percent": 9, "cents": 67}'`;

const { db, close } = await openTestDatabase((await saved('database.sql')) + ADDITIONS);
afterAll(close);

test('an earlier release’s receipt keeps its number, and its refund gets one after the last', async () => {
  const [paid, refunded] = await receiptsOf(db, orders.cancelled);
  expect(paid).toMatchObject({ position: 3, reason: 'booking', gst: { cents: 67 } });
  expect(refunded.position).toBeGreaterThan(6);
  expect(refunded).toMatchObject({
    amountCents: -paid.amountCents,
    gst: { cents: -Math.round((paid.amountCents * 9) / 109) },
  });
});

test('an order that was stopped under an earlier release has an outcome for every stop', async () => {
  const statusesOf = async (id) =>
    (await readOrderFile(db, { id })).stops.map(({ status }) => status);
  expect(await statusesOf(orders.underWay)).toEqual(['done', 'failed']);
  expect(await statusesOf(orders.searching)).toEqual(['pending', 'pending']);
});
