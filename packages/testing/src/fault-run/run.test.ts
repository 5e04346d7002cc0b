import { expect, test } from 'vitest';
import { runFaults } from './run.ts';

test('nothing is lost, and the books agree to the cent, after faulty gateways and a kill', async () => {
  const postgresUrl = process.env.TEST_DATABASE_URL;
  const { tally, ...audit } = await runFaults({ seed: 1, orders: 60, kills: 1, postgresUrl });

  expect(audit).toMatchObject({
    differenceCents: 0,
    ordersChargedTwice: 0,
    ordersStranded: 0,
    wrongReceipts: 0,
    wrongBalances: 0,
    timersMissed: 0,
  });
  expect(Math.min(...Object.values(audit.changes))).toBeGreaterThan(0);
  expect(audit.refundedCents).toBeGreaterThan(0);
  expect(audit.chargedCents).toBeGreaterThan(audit.refundedCents);
  for (const [kind, { acknowledged, lost }] of Object.entries(tally)) {
    expect(acknowledged, kind).toBeGreaterThan(0);
    expect(lost, kind).toBe(0);
  }
}, 360_000);
