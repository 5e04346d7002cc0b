import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Epoch milliseconds, an ISO 8601 string or a date. */
export type Instant = number | string | Date;

export function epochOf(instant: Instant): number {
  return new Date(instant).getTime();
}

/**
 * A Singapore wall clock, for reading fields and formatting only. The zone has no daylight saving,
 * and dayjs's timezone plugin is wrong on Hermes.
 */
export function inSingapore(instant: Instant): Dayjs {
  return dayjs.utc(epochOf(instant) + 8 * HOUR);
}

/** The plain date in Singapore, as "2027-01-06". */
export function singaporeDate(instant: Instant): string {
  return inSingapore(instant).format('YYYY-MM-DD');
}

/** The time on Singapore's clocks, as "14:04". */
export function timeOfDay(instant: Instant): string {
  return inSingapore(instant).format('HH:mm');
}

/** When Singapore's clocks show a `timeOfDay` on the date of `day`. */
export function atTimeOfDay(day: Instant, time: string): number {
  return epochOf(`${singaporeDate(day)}T${time}:00+08:00`);
}

/** "2:04 pm" */
export function formatTime(instant: Instant): string {
  return inSingapore(instant).format('h:mm a');
}

/** "6 Jan", with the year when it is not that of `now`. */
export function formatDate(instant: Instant, now?: Instant): string {
  const date = inSingapore(instant);
  const isThisYear = now !== undefined && inSingapore(now).year() === date.year();
  return date.format(isThisYear ? 'D MMM' : 'D MMM YYYY');
}

/** "Today", "Yesterday" or "4 Jan" */
export function formatDay(instant: Instant, now: Instant): string {
  const date = singaporeDate(instant);
  if (date === singaporeDate(now)) return 'Today';
  return date === singaporeDate(epochOf(now) - DAY) ? 'Yesterday' : formatDate(instant, now);
}

/** "Wed 6 Jan" */
export function formatWeekday(instant: Instant): string {
  return inSingapore(instant).format('ddd D MMM');
}

/** "Today", "Tomorrow" or "Sat 9 Jan" */
export function formatDayAhead(instant: Instant, now: Instant): string {
  const date = singaporeDate(instant);
  if (date === singaporeDate(now)) return 'Today';
  return date === singaporeDate(epochOf(now) + DAY) ? 'Tomorrow' : formatWeekday(instant);
}

/** "Wed 6 Jan, 2:04 pm" */
export function formatDateTime(instant: Instant): string {
  return inSingapore(instant).format('ddd D MMM, h:mm a');
}

/** "6 min", "1 h 5 min" */
export function formatDuration(seconds: number): string {
  const minutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** "9:41" */
export function formatCountdown(milliseconds: number): string {
  const seconds = Math.max(0, Math.ceil(milliseconds / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
