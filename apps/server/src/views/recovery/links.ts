import { mailboxOf, MINUTE, RESET_LINK_LIFE } from '@hantar/core';
import { and, eq, gt } from 'drizzle-orm';
import { sendWithin } from '../../customers/accounts/guarded.ts';
import { RESETS_SENT, RESETS_TO_INBOX } from '../../customers/accounts/limits.ts';
import { resetLinks, users } from '../../customers/accounts/tables.ts';
import { lockUserBy } from '../../customers/accounts/users.ts';
import { sendLetter, type Letter } from '../../customers/mail/letter.ts';
import { linkExpired, type Link } from '../../customers/mailboxes/proof.ts';
import { after } from '../../platform/clock.ts';
import type { Db } from '../../platform/database/database.ts';
import { hashToken, newToken } from '../../platform/secrets.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';

const ASKED = {
  subject: 'Reset your Hantar password',
  smallPrint: 'If you did not ask for this, ignore this email. Nothing has changed.',
};

const NO_ACCOUNT: Letter = {
  ...ASKED,
  heading: 'No account uses this address',
  paragraphs: [
    'Someone asked to reset the Hantar password for this address, but no account uses it.',
    'You may have signed up with another address, or with your phone number.',
  ],
};

function resetLetter(token: string): Letter {
  return {
    ...ASKED,
    heading: 'Forgot your password?',
    paragraphs: [`The link below works once, for ${RESET_LINK_LIFE / MINUTE} minutes.`],
    action: { label: 'Choose a new password', path: `/reset-password?token=${token}` },
  };
}

/** Null if the address has no account. Earlier links go on working, so a stranger cannot void them. */
async function issueToken(work: Work, email: string): Promise<string | null> {
  const user = await lockUserBy(work, 'email', email);
  if (!user) return null;
  const token = newToken();
  const expiresAt = after(work.now, RESET_LINK_LIFE);
  await work.db
    .insert(resetLinks)
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt });
  return token;
}

/**
 * An address without an account gets a mail too. The reply, a failure and the time that either
 * takes then tell the caller nothing, and the mailbox's owner learns why no link came.
 */
export function sendResetLink(services: Services, email: string, address: string): Promise<void> {
  async function send(): Promise<void> {
    const token = await services.transact((work) => issueToken(work, email));
    await sendLetter(services, email, token ? resetLetter(token) : NO_ACCOUNT);
  }
  return sendWithin(services, RESETS_SENT, { identity: email, address }, () =>
    sendWithin(services, RESETS_TO_INBOX, { identity: mailboxOf(email), address }, send),
  );
}

export type GetLink = (db: Db, now: Date, token: string) => Promise<Link>;

export const getResetLink: GetLink = async (db, now, token) => {
  const [link] = await db
    .select({ user: users })
    .from(resetLinks)
    .innerJoin(users, eq(users.id, resetLinks.userId))
    .where(and(eq(resetLinks.tokenHash, hashToken(token)), gt(resetLinks.expiresAt, now)));
  if (!link?.user.email) throw linkExpired();
  return { user: link.user, email: link.user.email };
};

/** Reads the link again under its account's lock, since another request may just have used it. */
export async function lockLink(work: Work, getLink: GetLink, token: string): Promise<Link> {
  const { user } = await getLink(work.db, work.now, token);
  await lockUserBy(work, 'id', user.id);
  return getLink(work.db, work.now, token);
}
