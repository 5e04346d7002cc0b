import { describe, expect, it } from 'vitest';
import { timesOf, windowOn } from '../orders/window.ts';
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
    ['10pm-1am', '22:00', '01:00'],
    ['2330-0030', '23:30', '00:30'],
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

  it.each([
    '',
    '3',
    '4pm-2pm',
    '4-2',
    '25-26',
    '10:75-12',
    '05-67',
    '20-03',
    '8123-4501',
    'good morning',
  ])('refuses "%s"', (text) => expect(parseTimeWindow(text)).toBeNull());

  it.each([
    ['10pm-1am', '09T21:00', '09T22:00', '10T01:00'],
    ['10pm-1am', '10T00:15', '09T22:00', '10T01:00'],
    ['before 1am', '09T23:30', undefined, '10T01:00'],
    ['after 12.30am', '09T23:30', '10T00:30', undefined],
    ['before 1am', '10T00:15', undefined, '10T01:00'],
    ['10-12', '09T23:30', '09T10:00', '09T12:00'],
  ])('dates %s for a pickup on %s', (text, pickup, from, to) => {
    const at = (time) => time && new Date(`2027-01-${time}+08:00`).toISOString();
    const window = windowOn(at(pickup), parseTimeWindow(text));
    expect(window).toEqual({ from: at(from), to: at(to) });
    expect(timesOf(window)).toEqual(parseTimeWindow(text));
  });
});
