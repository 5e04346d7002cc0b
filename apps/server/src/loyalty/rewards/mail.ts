import {
  balanceInWords,
  DAY,
  formatDate,
  formatDateTime,
  formatRoundMoney,
  HOUR,
  VOUCHER_REWARDS,
  voucherOutlook,
} from '@hantar/core';
import { and, eq, gt, inArray, isNull, lte, not, type SQL } from 'drizzle-orm';
import { users, type UserRow } from '../../customers/accounts/tables.ts';
import { defineMailing, post } from '../../customers/mail/post.ts';
import { vouchers } from '../../money/vouchers/tables.ts';
import { after } from '../../platform/clock.ts';
import type { Db } from '../../platform/database/database.ts';
import type { Timer } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { standingOf } from './standing.ts';

const REMINDER_DAYS = 7;
const BATCH_SIZE = 200;

export const SPEND_POINTS = { label: 'Spend my points', path: '/rewards' };

export async function balanceSentence(db: Db, user: UserRow): Promise<string> {
  const outlook = voucherOutlook(VOUCHER_REWARDS, await standingOf(db, user));
  return balanceInWords(user.pointsBalance, outlook);
}

function isExpiring(now: Date): SQL | undefined {
  return and(isNull(vouchers.orderId), lte(vouchers.expiresAt, after(now, REMINDER_DAYS * DAY)));
}

export const expiryMail = defineMailing(
  'voucher_expiry',
  'rewards',
  async ({ db, clock }, user) => {
    const now = clock.now();
    const expiring = await db
      .select()
      .from(vouchers)
      .where(and(eq(vouchers.userId, user.id), isExpiring(now), gt(vouchers.expiresAt, now)))
      .orderBy(vouchers.expiresAt, vouchers.position);
    const [first] = expiring;
    if (!first) return undefined;
    const value = formatRoundMoney(first.valueCents);
    return {
      subject: `Your ${value} voucher expires on ${formatDate(first.expiresAt, now)}`,
      heading: 'Use it before it goes',
      figure: `${value} off`,
      paragraphs: [
        'Choose a voucher on your next quote. It also counts on a delivery that you book now for a later day.',
      ],
      sections: [
        {
          title: 'About to expire',
          lines: expiring.map(({ valueCents, expiresAt }) => ({
            label: `${formatRoundMoney(valueCents)} off`,
            value: `until ${formatDateTime(expiresAt)}`,
          })),
        },
      ],
      action: { label: 'Book a delivery', path: '/book' },
    };
  },
);

/** True if there may be more. A voucher that a booking is taking is left for the next round. */
async function remindSome(work: Work): Promise<boolean> {
  const due = await work.db
    .select({ id: vouchers.id, owner: users })
    .from(vouchers)
    .innerJoin(users, eq(users.id, vouchers.userId))
    .where(and(isExpiring(work.now), not(vouchers.wasReminded)))
    .orderBy(vouchers.userId)
    .limit(BATCH_SIZE)
    .for('update', { of: vouchers, skipLocked: true });
  const ids = due.map(({ id }) => id);
  await work.db.update(vouchers).set({ wasReminded: true }).where(inArray(vouchers.id, ids));
  for (const { owner } of due) post(work, owner, expiryMail);
  return due.length === BATCH_SIZE;
}

export const remindOfVouchers: Timer = {
  kind: 'remind_of_vouchers',
  every: HOUR,
  async run({ transact }) {
    while (await transact(remindSome));
  },
};
