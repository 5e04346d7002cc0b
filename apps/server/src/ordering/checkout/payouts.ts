/** Makes sure that a refund is paid out once, whatever either side has forgotten. */
import { HOUR, type ListedPayout, type Payout } from '@hantar/core';
import { eq } from 'drizzle-orm';
import { GatewayFailure } from '../../money/gateways/gateway.ts';
import { gatewaysOf } from '../../money/gateways/index.ts';
import { gatewayNameOf, sumOf } from '../../money/payments/store.ts';
import { refunds, type PaymentRow, type RefundRow } from '../../money/payments/tables.ts';
import { after } from '../../platform/clock.ts';
import { wasEverRestored } from '../../platform/restore.ts';
import type { Services } from '../../platform/services.ts';

/** How long an idempotency key is relied on. Processors keep one for about a day. */
const KEY_TRUST = HOUR;

/** What has gone back from a payment or is on its way, by the gateway's own books. */
export async function listPayouts(
  services: Services,
  payment: PaymentRow,
): Promise<ListedPayout[]> {
  if (!payment.chargeId) return [];
  const gateway = gatewaysOf(services)[gatewayNameOf(payment)];
  const listed = await gateway.listPayouts(payment.chargeId).catch((error: unknown) => {
    // A refusal to list says nothing of whether a payout was made.
    throw error instanceof GatewayFailure ? new GatewayFailure(false) : error;
  });
  return listed.filter(({ status }) => status !== 'failed');
}

/** The payouts that none of our refunds accounts for: lost in a restore, or made at the gateway. */
export function straysAmong(payouts: ListedPayout[], known: RefundRow[]): ListedPayout[] {
  return payouts.filter(({ id, reference }) =>
    known.every((refund) => refund.id !== reference && refund.payoutId !== id),
  );
}

async function findEarlierPayout(
  services: Services,
  refund: RefundRow,
  payment: PaymentRow,
): Promise<Payout | undefined> {
  const made = await listPayouts(services, payment);
  const known = await services.db.select().from(refunds).where(eq(refunds.paymentId, payment.id));
  const earlier =
    made.find(({ reference }) => reference === refund.id) ??
    straysAmong(made, known).find(({ amountCents }) => amountCents === refund.amountCents);
  if (!earlier && sumOf([...made, refund]) > payment.amountCents) throw new GatewayFailure(true);
  return earlier;
}

/** A refund's payout as it now stands. One is made only if the gateway has none. */
export async function payoutFor(
  services: Services,
  refund: RefundRow,
  payment: PaymentRow,
): Promise<Payout> {
  const gateway = gatewaysOf(services)[gatewayNameOf(payment)];
  const { id, failures, payoutId, amountCents } = refund;
  const { chargeId } = payment;
  if (payoutId) return gateway.getPayout(payoutId);
  if (!chargeId) throw new Error('A payment with no charge cannot be refunded.');

  const isKeyEnough =
    services.clock.now() < after(refund.createdAt, KEY_TRUST) &&
    !(await wasEverRestored(services.db));
  const earlier = isKeyEnough ? undefined : await findEarlierPayout(services, refund, payment);
  return (
    earlier ??
    gateway.createPayout({ key: `${id}:${failures}`, reference: id, chargeId, amountCents })
  );
}
