import { DAY, formatTime, inSingapore, singaporeDate } from '@hantar/core';

/** Any later, and a weekday could be taken for this week's. */
const WEEKDAY_ALONE_WITHIN = 5 * DAY;

interface Delivery {
  senderName: string;
  url: string;
  dueAt: number | null;
  isDelivered: boolean;
  hasPin: boolean;
}

/** Never "tomorrow", which goes wrong when a message is read the next morning. */
function dayOf(instant: number, now: number): string {
  if (singaporeDate(instant) === singaporeDate(now)) return 'today';
  return inSingapore(instant).format(instant - now < WEEKDAY_ALONE_WITHIN ? 'dddd' : 'dddd D MMM');
}

/** "From Siti: Saturday, about 11:20 am. Follow your delivery: https://…" */
export function messageFor(delivery: Delivery, now: number): string {
  const { senderName, url, dueAt, isDelivered, hasPin } = delivery;
  const from = `From ${senderName}:`;
  if (isDelivered) return `${from} your parcel has been delivered. See it here: ${url}`;
  const when = dueAt ? `${dayOf(dueAt, now)}, about ${formatTime(dueAt)}` : 'a parcel is coming';
  return `${from} ${when}. Follow your delivery${hasPin ? ', and get your PIN' : ''}: ${url}`;
}
