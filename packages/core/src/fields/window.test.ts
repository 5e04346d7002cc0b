import { describe, expect, it } from 'vitest';
import { formatTimeWindow, parseTimeWindow } from './window.ts';

describe('a typed delivery window', () => {
  it.each([
    ['10-12', '10:00', '12:00'],
    ['2-4', '14:00', '16:00'],
    ['2-4pm', '14:00', '16:00'],
    ['2 P.M. to 4 P.M.', '14:00', '16:00'],
    ['10-2pm', '10:00', '14:00'],
    ['8-10pm', '20:00', '22:00'],
    ['8-10', '08:00', '10:00'],
    ['6-8am', '06:00', '08:00'],
    ['9-5', '09:00', '17:00'],
    ['1400–1600hrs', '14:00', '16:00'],
    ['930-1130', '09:30', '11:30'],
    ['between 10am and noon', '10:00', '12:00'],
    ['9pm-12am', '21:00', '23:59'],
    ['before 11.30', undefined, '11:30'],
    ['by 5', undefined, '17:00'],
    ['after 6pm', '18:00', undefined],
    ['3pm onwards', '15:00', undefined],
    ['at 3pm', '15:00', '15:30'],
    ['Morning', '09:00', '12:00'],
    ['in the afternoon', '12:00', '18:00'],
    ['any time', undefined, undefined],
  ])('reads %s, and reads its own wording back', (text, from, to) => {
    expect(parseTimeWindow(text)).toEqual({ from, to });
    expect(parseTimeWindow(formatTimeWindow({ from, to }))).toEqual({ from, to });
  });

  it.each(['', '3', '4pm-2pm', '4-2', '25-26', '10:75-12', '05-67', '8123-4501', 'good morning'])(
    'refuses "%s"',
    (text) => expect(parseTimeWindow(text)).toBeNull(),
  );
});
