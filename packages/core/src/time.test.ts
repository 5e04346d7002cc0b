import { expect, it } from 'vitest';
import { suggestedSlot } from './orders/schedule.ts';
import {
  formatCountdown,
  formatDate,
  formatDateTime,
  formatDuration,
  singaporeDate,
} from './time.ts';

it('turns the date at midnight in Singapore', () => {
  expect(singaporeDate('2027-02-27T15:59:59Z')).toBe('2027-02-27');
  expect(singaporeDate('2027-02-27T16:00:00Z')).toBe('2027-02-28');
});

it('writes times as people in Singapore read them', () => {
  expect(formatDateTime('2027-01-06T06:04:00Z')).toBe('Wed 6 Jan, 2:04 pm');
  expect(formatDate('2026-12-28T00:00:00Z', '2027-01-06T00:00:00Z')).toBe('28 Dec 2026');
  expect([20, 360, 3600, 3900].map(formatDuration)).toEqual(['1 min', '6 min', '1 h', '1 h 5 min']);
  expect([581_000, 1, -5].map(formatCountdown)).toEqual(['9:41', '0:01', '0:00']);
});

it('suggests the first quarter hour at least 45 minutes ahead', () => {
  expect(formatDateTime(suggestedSlot('2027-01-06T02:00:00Z'))).toBe('Wed 6 Jan, 10:45 am');
  expect(formatDateTime(suggestedSlot('2027-01-06T02:00:01Z'))).toBe('Wed 6 Jan, 11:00 am');
});
