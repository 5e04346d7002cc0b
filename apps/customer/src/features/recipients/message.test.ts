import { epochOf } from '@hantar/core';
import { messageFor } from './message.ts';

const WEDNESDAY_NIGHT = epochOf('2027-01-06T23:00:00+08:00');

test.each([
  ['2027-01-06T23:40:00+08:00', 'today, about 11:40 pm'],
  ['2027-01-07T00:20:00+08:00', 'Thursday, about 12:20 am'],
  ['2027-01-09T11:20:00+08:00', 'Saturday, about 11:20 am'],
  ['2027-01-13T11:20:00+08:00', 'Wednesday 13 Jan, about 11:20 am'],
  [null, 'a parcel is coming'],
])('a delivery due at %s is told as “%s”', (due, when) => {
  const delivery = { senderName: 'Siti', url: 'URL', dueAt: due && epochOf(due) };
  expect(messageFor(delivery, WEDNESDAY_NIGHT)).toBe(
    `From Siti: ${when}. Follow your delivery: URL`,
  );
});
