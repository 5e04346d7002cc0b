import {
  formatCode,
  formatMoney,
  formatMultiplier,
  formatPlainDate,
  yearOf,
  type PointsEntry,
  type Tier,
} from '@hantar/core';

interface OfOrder {
  orderId: string;
  reference: string;
}

/** `friendId` is the friend who joined, and is absent from that friend's own entry. */
interface OfReferral {
  referralId: string;
  orderId: string;
  friendId?: string;
}

/** Why points moved. It holds no name, so that the ledger never has to change when someone leaves. */
export type Cause =
  | (OfOrder & { kind: 'delivery'; paidCents: number; tier: Tier })
  | (OfOrder & { kind: 'refund'; refundedCents: number })
  | { kind: 'birthday'; dueOn: string }
  | (OfReferral & { kind: 'referral' })
  | (OfReferral & { kind: 'referral_reversed' })
  | { kind: 'scratch'; cardId: string }
  /** `redemptionId` is the voucher's or the shipment's id. */
  | { kind: 'redeem'; key: string; redemptionId: string; title: string }
  | { kind: 'redeem_cancelled'; redemptionId: string; title: string };

interface Filing {
  reason: PointsEntry['reason'];
  refId: string;
  /** What may happen only once for a customer, among causes of its kind. */
  once: string | number;
}

function filingOf(cause: Cause): Filing {
  switch (cause.kind) {
    case 'delivery':
      return { reason: 'delivery', refId: cause.orderId, once: cause.orderId };
    case 'refund':
      return {
        reason: 'reversal',
        refId: cause.orderId,
        once: `${cause.orderId}:${cause.refundedCents}`,
      };
    case 'birthday':
      return { reason: 'birthday', refId: cause.dueOn, once: yearOf(cause.dueOn) };
    case 'referral':
      return { reason: 'referral', refId: cause.referralId, once: cause.orderId };
    case 'referral_reversed':
      return { reason: 'reversal', refId: cause.referralId, once: cause.orderId };
    case 'scratch':
      return { reason: 'scratch', refId: cause.cardId, once: cause.cardId };
    case 'redeem':
      return { reason: 'redeem', refId: cause.redemptionId, once: cause.key };
    case 'redeem_cancelled':
      return { reason: 'redeem', refId: cause.redemptionId, once: cause.redemptionId };
  }
}

export function causeKey(kind: Cause['kind'], once: Filing['once']): string {
  return `${kind}:${once}`;
}

/** The ledger's columns for a cause. */
export function columnsOf(cause: Cause): Omit<Filing, 'once'> & { causeKey: string; cause: Cause } {
  const { once, ...columns } = filingOf(cause);
  return { ...columns, causeKey: causeKey(cause.kind, once), cause };
}

export function friendIn(cause: Cause): string | undefined {
  return 'friendId' in cause ? cause.friendId : undefined;
}

export const HISTORY_PATH = '/rewards/history';
export const INVITE_PATH = '/rewards/invite';
export const BIRTHDAY_PATH = '/rewards/birthday';
export const REDEEMED_PATH = '/rewards/redeemed';

function cardPath(cardId: string): string {
  return `/rewards/cards/${cardId}`;
}

type Words = Pick<PointsEntry, 'title' | 'detail' | 'link'>;

function firstDelivery(cause: OfReferral, friendName: string, fate: string): Omit<Words, 'title'> {
  return cause.friendId
    ? { detail: `${friendName}’s first delivery ${fate}`, link: INVITE_PATH }
    : { detail: `Your first delivery ${fate}`, link: `/orders/${cause.orderId}` };
}

export function describeCause(cause: Cause, friendName = 'A friend'): Words {
  switch (cause.kind) {
    case 'delivery':
      return {
        title: `Delivery ${formatCode(cause.reference)}`,
        detail: `${formatMoney(cause.paidCents)} paid, at ${cause.tier} ${formatMultiplier(cause.tier)}`,
        link: `/orders/${cause.orderId}`,
      };
    case 'refund':
      return {
        title: `Refund of ${formatCode(cause.reference)}`,
        detail: `${formatMoney(cause.refundedCents)} refunded in all`,
        link: `/orders/${cause.orderId}`,
      };
    case 'birthday':
      return {
        title: 'Birthday bonus',
        detail: `For ${formatPlainDate(cause.dueOn)}`,
        link: BIRTHDAY_PATH,
      };
    case 'referral':
      return { title: 'Referral reward', ...firstDelivery(cause, friendName, 'was completed') };
    case 'referral_reversed':
      return {
        title: 'Referral reward taken back',
        ...firstDelivery(cause, friendName, 'was refunded'),
      };
    case 'scratch':
      return { title: 'Scratch card', detail: 'You won a prize', link: cardPath(cause.cardId) };
    case 'redeem':
      return { title: 'Points redeemed', detail: cause.title, link: REDEEMED_PATH };
    case 'redeem_cancelled':
      return {
        title: 'Points returned',
        detail: `${cause.title} was cancelled`,
        link: REDEEMED_PATH,
      };
  }
}
