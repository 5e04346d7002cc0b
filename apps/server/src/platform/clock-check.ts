import { formatDuration, MINUTE, SECOND } from '@hantar/core';
import { sql } from 'drizzle-orm';
import type { Clock } from './clock.ts';
import { valueOf, type Db } from './database/database.ts';

const TOLERANCE = MINUTE;

/** A wrong clock would end searches and payment windows early, and refund their orders. */
export async function whyClockIsWrong(db: Db, clock: Clock): Promise<string | undefined> {
  const asked = clock.now().getTime();
  const theirs = Number(await valueOf(db, sql`extract(epoch from clock_timestamp())`)) * SECOND;
  // The database read its clock at some moment of the query, however long that took.
  const [ahead, behind] = [asked - theirs, theirs - clock.now().getTime()];
  if (Math.max(ahead, behind) <= TOLERANCE) return undefined;
  const gap = formatDuration(Math.max(ahead, behind) / SECOND);
  return `This server’s clock is ${gap} ${ahead > 0 ? 'ahead of' : 'behind'} the database’s. Set both by NTP.`;
}
