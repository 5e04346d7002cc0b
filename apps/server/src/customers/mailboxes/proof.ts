import { addressToProve, mailboxOf, PROOF_LINK_DAYS, PROOF_LINK_LIFE, Refusal } from '@hantar/core';
import { and, eq, gt, ne, or } from 'drizzle-orm';
import { after } from '../../platform/clock.ts';
import type { Db } from '../../platform/database/database.ts';
import { hashToken, newToken } from '../../platform/secrets.ts';
import type { Timer } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { spend } from '../accounts/attempts.ts';
import { PROOFS_TO_INBOX } from '../accounts/limits.ts';
import { proofLinks, resetLinks, users, type UserRow } from '../accounts/tables.ts';
import { getUser, lockUserBy, saveUser } from '../accounts/users.ts';
import { sendLetter, type Letter } from '../mail/letter.ts';
import { ignoreBadAddress } from '../mail/post.ts';

/** An account, and the address at which a link for it arrived. */
export interface Link {
  user: UserRow;
  email: string;
}

export function linkExpired(): Refusal {
  return new Refusal('link_expired', 'This link has expired or has been used. Ask for a new one.');
}

export function statusOf({ user, email }: Link): 'unproved' | 'pending' | 'proved' {
  if (email === user.pendingEmail) return 'pending';
  return user.isEmailProved ? 'proved' : 'unproved';
}

/** It names nobody, since a mistyped address is a stranger's. */
function proofLetter(token: string): Letter {
  return {
    subject: 'Confirm your email for Hantar',
    heading: 'Is this your email?',
    paragraphs: [
      'Confirm it to get your receipts and reward news here, and to reset your password if you ever need to.',
    ],
    action: { label: 'Confirm my email', path: `/confirm-email?token=${token}` },
    smallPrint: `The link works for ${PROOF_LINK_DAYS} days. If you have no Hantar account, someone mistyped their address, and the same link lets you take yours off their account.`,
  };
}

/** Refuses once an inbox has had its share, whoever asks. No network address is spared as familiar. */
export async function countProofTo(work: Work, email: string): Promise<void> {
  await spend(work, PROOFS_TO_INBOX, { identity: mailboxOf(email), address: '' });
}

export const proofMail: Timer = {
  kind: 'mail.proof',
  async run(services, userId) {
    const token = newToken();
    const to = await services.transact(async (work) => {
      const user = await lockUserBy(work, 'id', userId);
      const email = user && addressToProve(user);
      if (!email) return undefined;
      const expiresAt = after(work.now, PROOF_LINK_LIFE);
      await work.db
        .insert(proofLinks)
        .values({ tokenHash: hashToken(token), userId, email, expiresAt });
      return email;
    });
    if (to) await sendLetter(services, to, proofLetter(token)).catch(ignoreBadAddress);
  },
};

/** A link works for as long as its account has, or is changing to, the address that it went to. */
export async function findProofLink(db: Db, now: Date, token: string): Promise<Link | undefined> {
  const { email, tokenHash, expiresAt, userId } = proofLinks;
  const [link] = await db
    .select({ user: users, email })
    .from(proofLinks)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        eq(tokenHash, hashToken(token)),
        gt(expiresAt, now),
        or(eq(users.email, email), eq(users.pendingEmail, email)),
      ),
    );
  return link;
}

export async function requireFreeEmail(db: Db, userId: string, email: string): Promise<void> {
  if ((await db.$count(users, and(eq(users.email, email), ne(users.id, userId)))) > 0) {
    throw new Refusal('email_taken', 'This email belongs to another account.', 'email');
  }
}

/** Changes a locked account's address. The mailbox that it leaves keeps no way in. */
export async function moveMailbox(
  work: Work,
  before: UserRow,
  changes: Pick<UserRow, 'email' | 'isEmailProved'> & Partial<UserRow>,
): Promise<UserRow> {
  if (changes.email !== before.email) {
    await work.db.delete(resetLinks).where(eq(resetLinks.userId, before.id));
  }
  return saveUser(work, before, { ...changes, pendingEmail: null });
}

/**
 * Takes the link and a session together. The link alone would let whoever owns a mistyped address
 * prove it, and then reset the password.
 */
export async function proveMailbox(work: Work, userId: string, token: string): Promise<UserRow> {
  const user = await getUser(work.db, userId, 'lock');
  const link = await findProofLink(work.db, work.now, token);
  if (!link) throw linkExpired();
  if (link.user.id !== userId) {
    throw new Refusal(
      'wrong_account',
      'This link is for another account than the one signed in here.',
    );
  }
  await requireFreeEmail(work.db, userId, link.email);
  return moveMailbox(work, user, { email: link.email, isEmailProved: true });
}
