import { HOUR } from '@hantar/core';
import { inArray, lte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { after } from '../../platform/clock.ts';
import type { Db } from '../../platform/database/database.ts';
import type { Timer } from '../../platform/services.ts';
import {
  familiarAddresses,
  limitCounts,
  phoneCodes,
  proofLinks,
  resetLinks,
  sessions,
  spentTokens,
} from './tables.ts';

/** Rows that a sign-in holds are left for the next sweep, so that neither waits for the other. */
async function deleteUpTo(db: Db, key: PgColumn, time: PgColumn, limit: Date): Promise<void> {
  const expired = db
    .select({ key })
    .from(key.table)
    .where(lte(time, limit))
    .for('update', { skipLocked: true });
  await db.delete(key.table).where(inArray(key, expired));
}

export const sweepSignIns: Timer = {
  kind: 'sweep_sign_ins',
  every: HOUR,
  async run({ config, db, clock }) {
    const now = clock.now();
    await deleteUpTo(db, phoneCodes.phoneHash, phoneCodes.expiresAt, now);
    for (const { tokenHash, expiresAt } of [proofLinks, resetLinks, spentTokens]) {
      await deleteUpTo(db, tokenHash, expiresAt, now);
    }
    await deleteUpTo(db, limitCounts.key, limitCounts.expiresAt, now);
    await deleteUpTo(db, familiarAddresses.key, familiarAddresses.expiresAt, now);
    await deleteUpTo(db, sessions.id, sessions.usedAt, after(now, -config.sessionIdleLimit));
  },
};
