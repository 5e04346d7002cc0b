import { api, DAY } from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import {
  deliver,
  refund,
  latestProofToken,
  requestResetToken,
  STOPS,
  submitCard,
  trip,
  type TestCustomer,
  type TestDemo,
} from '@hantar/testing';

export const LONG_DETAILS = {
  name: 'Venkatasubramanian Balakrishnan s/o Ramachandran',
  email: 'venkatasubramanian.balakrishnan@international-patisserie.example.com',
  birthday: '2000-01-06',
};

const LONG_LINES = [
  'ION Orchard Residences Loading Bay, 2 Orchard Turn, Singapore 238801',
  'Block 190 Lorong 6 Toa Payoh Neighbourhood Community Centre',
  'NEX Shopping Mall Customer Service Counter, 23 Serangoon Central',
  'Ang Mo Kio Hub Integrated Transport Interchange, 53 Ang Mo Kio Avenue 3',
];

const LONG_STOPS = [STOPS.orchard, STOPS.toaPayoh, STOPS.serangoon, STOPS.angMoKio].map(
  (stop, seq) => ({
    ...stop,
    line: LONG_LINES[seq],
    needsPin: seq === 1 || undefined,
    unit: '#B2-1234',
    contactName: 'Nur Khairunnisa binte Muhammad Shahrizal',
    note: 'Ring the bell twice, then leave it with the guard at the second gantry.',
  }),
);

const LONG_TRIP = { vehicle: 'lorry', type: 'emergency', stops: LONG_STOPS } as const;

export type Story = Awaited<ReturnType<typeof tellStory>>;

/** Gives a customer something to show on every screen, with names as long as real ones get. */
export async function tellStory(demo: TestDemo, customer: TestCustomer) {
  const { call } = customer;
  const { referralCode } = customer.user;
  await demo.givePoints(customer, 4200);

  const friend = await demo.signUp({ name: 'Chandrasekharan Subramaniam', referralCode });
  await deliver(demo, friend);
  await demo.signUp({ name: 'Bartholomew Pereira', referralCode });

  const delivered = await customer.book(LONG_TRIP);
  const { sheet } = await call(api.payments.create, {
    body: { orderId: delivered.id, method: 'card' },
  });
  await submitCard(sheet, TEST_CARDS.succeeds, true);
  await call(api.payments.check, { params: { id: delivered.id } });
  await demo.drive(delivered.id, 'completed');
  await refund(demo, delivered, 1250);

  const cancelled = await customer.bookPaid({ ...LONG_TRIP, vehicle: 'motorcycle' });
  await call(api.orders.cancel, { params: { id: cancelled.id } });
  const scheduledAt = new Date(demo.clock.now().getTime() + 3 * DAY).toISOString();
  await customer.bookPaid({ ...LONG_TRIP, type: 'scheduled', scheduledAt });
  const underWay = await customer.bookPaid(LONG_TRIP);
  await demo.drive(underWay.id, 'assigned');
  await (await customer.connect()).say(underWay.id, LONG_STOPS[0].note);

  const rewards = (await call(api.rewards.list)).items;
  for (const kind of ['discount', 'merch']) {
    await call(api.rewards.redeem, {
      params: { id: rewards.find((reward) => reward.kind === kind).id },
      body: { address: LONG_STOPS[3] },
    });
  }

  for (const [seq, label] of ['Head office and central kitchen', 'Mum'].entries()) {
    await call(api.addresses.create, {
      body: { ...LONG_STOPS[seq], label, isFavourite: seq === 0 },
    });
  }

  return {
    delivered: delivered.id,
    underWay: underWay.id,
    refundedPayment: cancelled.paymentId,
    quote: (await call(api.quotes.create, { body: trip(LONG_TRIP) })).id,
    scratchCard: (await call(api.scratchCards.list, { query: {} })).items[0].id,
    referralCode,
    proofToken: await latestProofToken(demo, customer.user.email),
    resetToken: await requestResetToken(demo, customer.user.email),
  };
}
