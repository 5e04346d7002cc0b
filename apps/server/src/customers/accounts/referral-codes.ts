import { MINUTE, parseReferralCode } from '@hantar/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../platform/database/database.ts';
import { refund, spend } from './attempts.ts';
import type { Limits } from './limits.ts';
import type { Services } from '../../platform/services.ts';
import { users, type UserRow } from './tables.ts';

/** A code gives away a first name, so nobody may try many. */
const UNKNOWN_CODES: Limits = {
  name: 'referral_codes_tried',
  reason: 'There have been too many wrong referral codes. Try again in',
  each: [{ per: 'address', max: 20, window: MINUTE }],
};

/** The customer whose code is in `text`. A code ends with its account. */
export async function findInviter(db: Db, text: string): Promise<UserRow | undefined> {
  const code = parseReferralCode(text);
  if (code === null) return undefined;
  const [inviter] = await db
    .select()
    .from(users)
    .where(and(eq(users.referralCode, code), isNull(users.deletedAt)));
  return inviter;
}

/**
 * Counts an unknown code against the caller's network address, and refuses every code once there
 * have been too many. Each call that takes a code makes this one first, outside its own
 * transaction, where a refusal would undo the count.
 */
export async function limitCodeGuesses(
  { transact }: Services,
  code: string | undefined,
  address: string,
): Promise<void> {
  if (code === undefined) return;
  await transact(async (work) => {
    const spent = await spend(work, UNKNOWN_CODES, { identity: '', address });
    if (await findInviter(work.db, code)) await refund(work, spent);
  });
}
