/** What a route needs before it will take a call, where the world's lasting things will not do. */
import {
  api,
  dispatchApi,
  driverChatApi,
  MINUTE,
  OUTBOX_PAGE_PATH,
  sandboxApi,
  supportAccountsApi,
  supportLookUpApi,
  supportOrdersApi,
  supportPaymentsApi,
  supportRewardsApi,
  type Endpoint,
} from '@hantar/core';
import { pauseOrder, unsubscribeUrlFor } from '@hantar/server/testing';
import type { TestCustomer } from '../customer.ts';
import { TestDriver } from '../driver.ts';
import { latestProofToken, requestCode, requestResetToken } from '../outbox.ts';
import type { TestDemo } from '../test-demo.ts';
import { STOPS, trip } from '../trips.ts';
import { newPhone, redeemGoods, signUpOnBirthday } from './world.ts';

/** Who calls, if not the world's customer, and the values that fields must have, by their names. */
export interface Scene {
  customer?: TestCustomer;
  values?: Record<string, unknown>;
}

type Stage = (demo: TestDemo, customer: TestCustomer) => Promise<Scene>;

const newcomer: Stage = async (demo) => ({ customer: await demo.signUp() });

async function textedCode(
  demo: TestDemo,
): Promise<{ values: { phone: string; code: string; name: string } }> {
  const phone = newPhone();
  return { values: { phone, code: await requestCode(demo, phone), name: 'Mei' } };
}

const proofLink: Stage = async (demo) => {
  const customer = await demo.signUp();
  return { customer, values: { token: await latestProofToken(demo, customer.user.email ?? '') } };
};

const resetLink: Stage = async (demo) => {
  const { user } = await demo.signUp();
  return { values: { token: await requestResetToken(demo, user.email ?? '') } };
};

const resetLinkWithPhone: Stage = async (demo) => {
  const customer = await demo.signUp();
  await customer.call(api.auth.changePhone, { body: (await textedCode(demo)).values });
  await customer.call(api.addresses.create, { body: { ...STOPS.orchard, label: 'Shop' } });
  await demo.advance(MINUTE);
  return { values: { token: await requestResetToken(demo, customer.user.email ?? '') } };
};

const unprovedEmail: Stage = async (demo) => {
  const { user } = await demo.signUp();
  return { values: { customers: user.id, email: user.email } };
};

const unsubscribeLink: Stage = async ({ server }, { user }) => ({
  values: Object.fromEntries(
    new URL(await unsubscribeUrlFor(server.services, user.id)).searchParams,
  ),
});

const keptMail: Stage = async ({ url }) => {
  const page = await (await fetch(url + OUTBOX_PAGE_PATH)).text();
  return { values: { mail: new RegExp(`${OUTBOX_PAGE_PATH}/([^"]+)`).exec(page)?.[1] } };
};

const quotedTrip: Stage = async (_, { call }) => ({
  values: { quoteId: (await call(api.quotes.create, { body: trip() })).id },
});

const unpaidCode: Stage = async (_, customer) => {
  const { id: orderId } = await customer.book();
  await customer.call(api.payments.create, { body: { orderId, method: 'paynow' } });
  return { values: { orders: orderId, orderId } };
};

function orderThatIs(status: 'searching' | 'assigned' | 'picked_up' | 'completed'): Stage {
  return async (demo, customer) => {
    const { id, stops, reference } = await customer.bookPaid();
    const driver = new TestDriver(demo);
    const steps = {
      searching: () => undefined,
      assigned: () => driver.take(id),
      picked_up: () => driver.finish(id, 0).then(() => driver.upload(id, 1)),
      completed: () => driver.finish(id, 1),
    };
    for (const [reached, step] of Object.entries(steps)) {
      await step();
      if (reached === status) break;
    }
    const { id: stopId, seq, contactPhone } = stops[1]!;
    return {
      values: {
        orders: id,
        jobs: id,
        reference,
        driverId: driver.driverId,
        stopId,
        seq,
        contactPhone,
      },
    };
  };
}

const fleetJob: Stage = async (demo, customer) => {
  const { id } = await customer.bookPaid();
  await demo.drive(id, 'assigned');
  return { values: { orders: id } };
};

const quotedChange: Stage = async (_, customer) => {
  const order = await customer.bookPaid();
  const quote = await customer.quoteChange(order, { vehicle: 'car' });
  return { values: { orders: order.id, quoteId: quote.id } };
};

const unpaidChange: Stage = async (_, customer) => {
  const { id, changes } = await customer.change(await customer.bookPaid(), { vehicle: 'car' });
  return { values: { orders: id, quoteId: changes[0]?.id } };
};

const pausedOrder: Stage = async ({ server }, customer) => {
  const { id } = await customer.bookPaid();
  await pauseOrder(server.services, id);
  return { values: { 'paused-orders': id } };
};

const failedRefund: Stage = async (demo, customer) => {
  const params = await customer.bookPaid();
  await demo.call(sandboxApi.faults, { body: { failedPayout: 1 } });
  await customer.call(api.orders.cancel, { params });
  for (const minutes of [0, 1, 2]) await demo.advance(minutes * MINUTE);
  await demo.call(sandboxApi.faults, { body: {} });
  return { values: { 'failed-refunds': (await customer.order(params.id)).refunds[0]?.id } };
};

const unsentGoods: Stage = async (demo, customer) => ({
  values: { shipments: await redeemGoods(demo, customer) },
});

const unseenGift: Stage = async (demo) => {
  const customer = await signUpOnBirthday(demo);
  const { celebration } = await customer.call(api.celebrations.next);
  return { customer, values: { celebrations: celebration?.id } };
};

const { auth, orders, payments, referrals, rewards, tracking } = api;

const ROUTES_BY_STAGE: [Stage, ...Pick<Endpoint, 'method' | 'path'>[]][] = [
  [newcomer, api.me.remove, auth.signOut, auth.changeEmail, auth.requestProof, referrals.addCode],
  [textedCode, auth.verifyCode, auth.changePhone],
  [proofLink, auth.checkProof, auth.proveEmail, auth.releaseEmail],
  [resetLink, auth.checkReset, auth.resetPassword],
  [resetLinkWithPhone, auth.requestResetCode],
  [unsubscribeLink, { method: 'POST', path: '/unsubscribe' }],
  [keptMail, { method: 'GET', path: `${OUTBOX_PAGE_PATH}/:id` }],
  [quotedTrip, orders.create],
  [unpaidCode, payments.create, payments.qrImage],
  [
    orderThatIs('searching'),
    orders.cancel,
    payments.refundPreview,
    dispatchApi.take,
    sandboxApi.driveOrder,
  ],
  [
    orderThatIs('assigned'),
    dispatchApi.dropOut,
    dispatchApi.failOrder,
    driverChatApi.messages,
    driverChatApi.send,
    tracking.markShared,
  ],
  [
    orderThatIs('picked_up'),
    dispatchApi.depart,
    dispatchApi.arrive,
    dispatchApi.uploadProof,
    dispatchApi.finish,
    dispatchApi.failDrop,
  ],
  [
    orderThatIs('completed'),
    supportPaymentsApi.refund,
    sandboxApi.refundOrder,
    supportLookUpApi.findOrders,
    { method: 'GET', path: '/orders/:id/stops/:seq/proof' },
    { method: 'GET', path: '/partner/support/orders/:id/stops/:seq/proof' },
  ],
  [fleetJob, sandboxApi.moveDriver, sandboxApi.playMishap],
  [quotedChange, orders.change],
  [unpaidChange, orders.withdrawChange],
  [unprovedEmail, supportAccountsApi.confirmEmail],
  [pausedOrder, supportOrdersApi.settlePaused],
  [failedRefund, supportPaymentsApi.resolveRefund],
  [
    unsentGoods,
    rewards.readdressShipment,
    rewards.cancelShipment,
    supportRewardsApi.settleShipment,
  ],
  [unseenGift, api.celebrations.claim],
];

/** By a route's method and path. */
export const STAGES = new Map(
  ROUTES_BY_STAGE.flatMap(([stage, ...routes]) =>
    routes.map(({ method, path }): [string, Stage] => [`${method} ${path}`, stage]),
  ),
);
