import { DAY, type Session } from '@hantar/core';
import DataLoader from 'dataloader';
import { and, eq } from 'drizzle-orm';
import { isAnyOf, prepared } from '../../platform/database/prepared.ts';
import { hashToken, newToken } from '../../platform/secrets.ts';
import type { Services } from '../../platform/services.ts';
import type { Authenticate } from '../../platform/sockets.ts';
import type { Work } from '../../platform/work.ts';
import { forgetAddresses, rememberAddress } from './attempts.ts';
import { resetLinks, sessions, type UserRow } from './tables.ts';
import { presentUser } from './users.ts';

/** Signs a customer in from a network address. The token is stored only as a hash. */
export async function startSession(work: Work, user: UserRow, address: string): Promise<Session> {
  const token = newToken();
  await work.db
    .insert(sessions)
    .values({ userId: user.id, tokenHash: hashToken(token), usedAt: work.now });
  await rememberAddress(work, user, address);
  return { token, user: presentUser(user) };
}

/** Ends one session, or all of the customer's, and closes their sockets. */
export async function endSessions(work: Work, userId: string, sessionId?: string): Promise<void> {
  const ended = await work.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), sessionId ? eq(sessions.id, sessionId) : undefined))
    .returning({ id: sessions.id });
  for (const { id } of ended) work.signals.push({ kind: 'revoked', userId, sessionId: id });
}

/** Erases all that earlier sign-ins and requests left: sessions, familiar addresses and reset links. */
export async function revokeAccess(work: Work, userId: string): Promise<void> {
  await endSessions(work, userId);
  await forgetAddresses(work, userId);
  await work.db.delete(resetLinks).where(eq(resetLinks.userId, userId));
}

const selectSessions = prepared((db, { hashes }: { hashes: readonly string[] }) =>
  db.select().from(sessions).where(isAnyOf(sessions.tokenHash, hashes)),
);

export function authenticator({ config, db, clock }: Services): Authenticate {
  // Requests that arrive together share a query. Nothing is remembered, so a sign-out holds at once.
  const byHash = new DataLoader(
    async (hashes: readonly string[]) => {
      const found = await selectSessions(db, { hashes });
      return hashes.map((hash) => found.find(({ tokenHash }) => tokenHash === hash));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: (send) => setImmediate(send) },
  );

  return async (token) => {
    const session = await byHash.load(hashToken(token));
    if (!session) return null;
    const now = clock.now();
    const idle = now.getTime() - session.usedAt.getTime();
    if (idle > config.sessionIdleLimit) return null;
    if (idle > DAY)
      await db.update(sessions).set({ usedAt: now }).where(eq(sessions.id, session.id));
    return { userId: session.userId, sessionId: session.id };
  };
}
