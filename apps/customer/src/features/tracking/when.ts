import { formatDate, formatTime, singaporeDate, type Instant } from '@hantar/core';
import { serverNow } from '../../services/server/clock.ts';

/** The time, with the date unless it is today's. */
export function whenOf(instant: Instant): string {
  const now = serverNow();
  const isToday = singaporeDate(instant) === singaporeDate(now);
  return isToday ? formatTime(instant) : `${formatDate(instant, now)}, ${formatTime(instant)}`;
}
