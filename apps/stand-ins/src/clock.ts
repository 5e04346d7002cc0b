import { Refusal } from '@hantar/core';
import { ensureMarker, setMarker, type Clock, type Db } from '@hantar/server';

const MARKER = 'demo_clock_offset';
/** A caller that means "now" has sent an instant that is already a little past. */
const TOLERANCE = 5000;
/** The clock cannot be turned back, and times with five-digit years cannot be stored. */
const LAST_YEAR = 2999;

export interface DemoClock extends Clock {
  moveTo(instant: Date): Promise<void>;
}

/** A clock that can be moved forward. The database keeps its lead, so a restart never turns it back. */
export async function openDemoClock(db: Db, realTime: () => number): Promise<DemoClock> {
  let offset = Number(await ensureMarker(db, MARKER, '0'));
  const now = (): Date => new Date(realTime() + offset);

  async function moveTo(instant: Date): Promise<void> {
    if (instant.getUTCFullYear() > LAST_YEAR) {
      throw new Refusal('invalid', `The clock goes no further than the year ${LAST_YEAR}.`, 'now');
    }
    const jump = instant.getTime() - now().getTime();
    if (jump < -TOLERANCE) {
      const message = `The clock only moves forward, and it is ${now().toISOString()}.`;
      throw new Refusal('invalid', message, 'now');
    }
    offset += Math.max(0, jump);
    await setMarker(db, MARKER, String(offset));
  }

  return { now, moveTo };
}
