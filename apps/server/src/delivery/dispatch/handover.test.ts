import { api, sandboxApi } from '@hantar/core';
import { startTestDemo, STOPS, TestDriver } from '@hantar/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';

const { orchard, toaPayoh, serangoon, angMoKio, tampines } = STOPS;

let demo, customer;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
  customer = await demo.signUp();
});
afterAll(() => demo.close());

const bookWithPin = () => customer.bookPaid({ stops: [orchard, { ...toaPayoh, needsPin: true }] });

async function atTheDoor() {
  const { id, stops } = await bookWithPin();
  const driver = new TestDriver(demo);
  await driver.take(id);
  const job = await driver.finish(id, 0);
  await driver.upload(id, 1);
  const { pin } = stops[1];
  const wrong = (by) => String((Number(pin) + by) % 10_000).padStart(4, '0');
  const outcomeOf = (handover) =>
    driver.finish(id, 1, handover).then(
      ({ status }) => status,
      ({ code }) => code,
    );
  return { id, driver, job, pin, wrong, outcomeOf };
}

test('a drop-off with a PIN needs it, and the fleet never sees it', async () => {
  const { id, job, pin, wrong, outcomeOf } = await atTheDoor();
  expect(pin).toMatch(/^\d{4}$/);
  expect(job.stops[1].details.needsPin).toBe(true);
  expect(JSON.stringify(job)).not.toContain(`"${pin}"`);

  expect(await outcomeOf({})).toBe('pin_needed');
  // A call that is sent again for want of a reply is one try.
  for (const by of [1, 1, 1, 2, 3, 4])
    expect(await outcomeOf({ pin: wrong(by) })).toBe('wrong_pin');
  expect(await outcomeOf({ pin, receivedBy: ' Her  helper ' })).toBe('completed');
  expect((await customer.order(id)).stops[1].receivedBy).toBe('Her helper');
});

test('five wrong PINs, even at once, leave only failing the drop-off', async () => {
  const { id, driver, pin, wrong, outcomeOf } = await atTheDoor();
  const outcomes = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7].map((by) => outcomeOf({ pin: wrong(by) })),
  );
  expect(outcomes.filter((code) => code === 'wrong_pin')).toHaveLength(4);
  expect(await outcomeOf({ pin })).toBe('pin_locked');
  expect((await driver.fail(id, 1)).status).toBe('failed');
});

test('the demo’s drivers give a number until the end, ask for the PIN and name who took it', async () => {
  const { id } = await bookWithPin();
  await demo.drive(id, 'assigned');
  expect((await customer.order(id)).driver.phone).toMatch(/^\+65\d{8}$/);
  await demo.drive(id, 'completed');
  expect(await customer.order(id)).toMatchObject({
    driver: { phone: null },
    stops: [{ receivedBy: null }, { status: 'done', receivedBy: toaPayoh.contactName }],
  });
});

test('the stops that a stopped order never reached are not delivered', async () => {
  const { id } = await customer.bookPaid({ stops: [orchard, toaPayoh, serangoon] });
  await demo.drive(id, 'picked_up');
  await demo.call(sandboxApi.playMishap, { params: { id }, body: { mishap: 'write_off' } });
  expect((await customer.order(id)).stops.map(({ status }) => status)).toEqual([
    'done',
    'failed',
    'failed',
  ]);
});

test('each delivered drop-off is news that replaces the last, and a failed one stays', async () => {
  const { id } = await customer.bookPaid({
    stops: [orchard, toaPayoh, serangoon, angMoKio, tampines],
  });
  const latest = async (limit) =>
    (await customer.call(api.notifications.list, { query: { limit } })).items.map(
      ({ title }) => title,
    );
  const driver = new TestDriver(demo);
  await driver.take(id);
  await driver.finish(id, 0);
  await driver.deliver(id, 1);
  await driver.deliver(id, 2);
  expect(await latest(2)).toEqual(['Drop-off 2 delivered', 'On the way']);
  await driver.fail(id, 3);
  await driver.deliver(id, 4);
  expect(await latest(3)).toEqual(['3 of 4 delivered', 'Drop-off 3 not delivered', 'On the way']);
});
