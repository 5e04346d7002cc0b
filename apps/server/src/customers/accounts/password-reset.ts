import { MINUTE, Refusal, RESET_LINK_LIFE } from '@hantar/core';
import { and, eq, gt } from 'drizzle-orm';
import type { Senders } from '../../platform/outbound/senders.ts';
import type { Db } from '../../platform/database/database.ts';
import { hashToken, newToken } from '../../platform/secrets.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { forgive, rememberAddress } from './attempts.ts';
import { sendWithin } from './guarded.ts';
import { RESETS_SENT, WRONG_PASSWORDS } from './limits.ts';
import { hashNewPassword } from './passwords.ts';
import { revokeAccess } from './sessions.ts';
import { resetLinks, users } from './tables.ts';
import { lockUserBy } from './users.ts';

const SUBJECT = 'Reset your Hantar password';
const NOT_YOU = 'If you did not ask for this, ignore this email. Nothing has changed.';

function linkMail(link: string): string[] {
  const life = `The link works once, for ${RESET_LINK_LIFE / MINUTE} minutes.`;
  return ['Choose a new password for your Hantar account:', link, life, NOT_YOU];
}

const NO_ACCOUNT_MAIL = [
  'Someone asked to reset the Hantar password for this address, but no account uses it.',
  'You may have signed up with another address, or with your phone number.',
  NOT_YOU,
];

/** Null if the address has no account. Earlier links go on working, so a stranger cannot void them. */
async function issueToken(work: Work, email: string): Promise<string | null> {
  const user = await lockUserBy(work, 'email', email);
  if (!user) return null;
  const token = newToken();
  const expiresAt = new Date(work.now.getTime() + RESET_LINK_LIFE);
  await work.db
    .insert(resetLinks)
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt });
  return token;
}

/**
 * An address without an account gets a mail too. The reply, a failure and the time that either
 * takes then tell the caller nothing, and the mailbox's owner learns why no link came.
 */
export function sendResetLink(
  services: Services,
  senders: Senders,
  email: string,
  address: string,
): Promise<void> {
  return sendWithin(services, RESETS_SENT, { identity: email, address }, async () => {
    const token = await services.transact((work) => issueToken(work, email));
    const paragraphs = token
      ? linkMail(`${services.publicUrl()}/reset-password?token=${token}`)
      : NO_ACCOUNT_MAIL;
    await senders.sendMail({ to: email, subject: SUBJECT, text: paragraphs.join('\n\n') });
  });
}

/** The account that a link would reset. Its phone number may be a stranger's, so most is hidden. */
export async function accountOfLink(
  db: Db,
  now: Date,
  token: string,
): Promise<{ email: string; phoneEnding: string | null }> {
  const [link] = await db
    .select({ email: users.email, phone: users.phone })
    .from(resetLinks)
    .innerJoin(users, eq(users.id, resetLinks.userId))
    .where(and(eq(resetLinks.tokenHash, hashToken(token)), gt(resetLinks.expiresAt, now)));
  if (!link?.email) throw linkExpired();
  return { email: link.email, phoneEnding: link.phone?.slice(-4) ?? null };
}

function linkExpired(): Refusal {
  return new Refusal('link_expired', 'This link has expired or has been used. Ask for a new one.');
}

/**
 * Signs the account out everywhere, and signs nobody in. Whoever knew the old password could have
 * added their own phone number as a way back in, so the number stays only on request.
 */
export async function resetPassword(
  { db, clock, transact }: Services,
  { token, password, keepPhone }: { token: string; password: string; keepPhone: boolean },
  address: string,
): Promise<void> {
  const { email } = await accountOfLink(db, clock.now(), token);
  const passwordHash = await hashNewPassword(password);
  await transact(async (work) => {
    await forgive(work, WRONG_PASSWORDS, { identity: email, address });
    const before = await lockUserBy(work, 'email', email);
    if (!before) throw linkExpired();
    // Another request may have used the link while the password was being hashed.
    await accountOfLink(work.db, work.now, token);
    const changes = { passwordHash, phone: keepPhone ? before.phone : null };
    const user = { ...before, ...changes };
    await work.db.update(users).set(changes).where(eq(users.id, user.id));
    if (user.phone !== before.phone) await work.raise('account.changed', { user, before });
    await revokeAccess(work, user.id);
    await rememberAddress(work, user, address);
  });
}
