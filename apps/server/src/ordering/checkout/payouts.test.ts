import { api, DAY, MINUTE, sandboxApi, supportPaymentsApi } from '@hantar/core';
import { asSupport, refund, startTestDemo } from '@hantar/testing';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { GatewayFailure } from '../../money/gateways/gateway.ts';

const demo = await startTestDemo({ frozenClock: true, environment: { LOG_LEVEL: 'silent' } });
const processor = demo.server.services.gateways.processor!;
const customer = await demo.signUp();
afterAll(() => demo.close());
afterEach(() => vi.restoreAllMocks());

const setFaults = (body) => demo.call(sandboxApi.faults, { body });
const refunded = async () => (await demo.call(sandboxApi.books)).refundedCents;
const refundOf = async ({ id }) => (await customer.order(id)).refunds[0];
const cancel = (params) => customer.call(api.orders.cancel, { params });

/** A part refund, since a gateway would itself refuse to pay a whole one twice. */
async function refundUnheard(method) {
  const order = await customer.pay(await customer.book(), method);
  await demo.drive(order.id, 'completed');
  await setFaults({ lostReply: 1 });
  await refund(demo, order, 200);
  return order;
}

test.each(['card', 'paynow'])(
  'a refund by %s whose reply was lost is paid once, though its key has lapsed',
  async (method) => {
    const opening = await refunded();
    const order = await refundUnheard(method);
    await demo.advance(2 * DAY);
    await setFaults({});
    await asSupport(demo)(supportPaymentsApi.resolveRefund, {
      params: await refundOf(order),
      body: { action: 'retry' },
    });
    expect((await refunded()) - opening).toBe(200);
    expect(await refundOf(order)).toMatchObject({ status: 'done' });
  },
);

test('a bridge that cannot list payouts has such a refund passed to support, and not sent again', async () => {
  const opening = await refunded();
  const order = await refundUnheard('card');
  await setFaults({});
  vi.spyOn(processor, 'listPayouts').mockRejectedValue(new GatewayFailure(true));
  await demo.advance(2 * DAY);
  expect((await refunded()) - opening).toBe(200);
  expect(await refundOf(order)).toMatchObject({ status: 'failed' });
});

test('a PayNow refund goes out while the processor hangs on every open sheet and card refund', async () => {
  const many = (make) => Promise.all(Array.from({ length: 25 }, make));
  const byPayNow = await customer.pay(await customer.book(), 'paynow');
  const byCard = await many(() => customer.bookPaid());
  await many(async () =>
    customer.call(api.payments.create, {
      body: { orderId: (await customer.book()).id, method: 'card' },
    }),
  );

  const hang = new Promise<never>((_, reject) =>
    onTestFinished(() => reject(new GatewayFailure(false))),
  );
  const polls = vi.spyOn(processor, 'getIntent').mockReturnValue(hang);
  const payouts = vi.spyOn(processor, 'createPayout').mockReturnValue(hang);
  vi.spyOn(demo.clock, 'now').mockReturnValue(new Date(+demo.clock.now() + MINUTE));
  await Promise.all(byCard.map(cancel));
  for (const { mock } of [polls, payouts])
    await expect.poll(() => mock.calls.length).toBeGreaterThanOrEqual(20);

  await cancel(byPayNow);
  await expect.poll(() => refundOf(byPayNow)).toMatchObject({ status: 'done' });
});
