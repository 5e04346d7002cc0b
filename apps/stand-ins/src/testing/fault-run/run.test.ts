import { expect, test } from 'vitest';
import { runFaults } from './run.ts';

test('the books agree to the cent after faulty gateways and a kill', async () => {
  const audit = await runFaults({ seed: 1, orders: 60, kills: 1 });
  expect(audit).toMatchObject({ differenceCents: 0, ordersChargedTwice: 0, ordersStranded: 0 });
  expect(audit.refundedCents).toBeGreaterThan(0);
  expect(audit.chargedCents).toBeGreaterThan(audit.refundedCents);
}, 360_000);
