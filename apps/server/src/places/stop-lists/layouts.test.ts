import { parsePhone } from '@hantar/core';
import { loadGeo } from '@hantar/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readList } from './read.ts';
import { reviewList } from './review.ts';
import { LAYOUTS, stopNumbered } from './testing/layouts.ts';
import { wordsIn } from './words/plain.ts';

const geo = await loadGeo();
const read = async (text) => reviewList(await readList({ text }, geo), geo);

const SLIPS = [{ name: '' }, { phone: '' }, { street: '', door: '', code: '' }];
const isSound = ({ name, phone, street }) => Boolean(name && phone && street);

const stopsWithSlips = fc
  .tuple(
    fc.uniqueArray(fc.nat(9999), { minLength: 8, maxLength: 14 }),
    fc.dictionary(fc.nat(13).map(String), fc.constantFrom(...SLIPS), { maxKeys: 2 }),
  )
  .map(([numbers, slips]) => numbers.map((n, at) => ({ ...stopNumbered(n), ...slips[at] })));
const title = fc.constantFrom(
  '',
  'Saturday orders\n',
  'Good morning!\n',
  'Hari Raya hampers 9 Jan\n\n',
);

describe.each(Object.entries(LAYOUTS))('a list with slips, written as %s', (_, write) => {
  it('has no row that is ready and wrong, loses nothing of a door, and is mostly ready', async () => {
    let [sound, ready] = [0, 0];
    await fc.assert(
      fc.asyncProperty(stopsWithSlips, title, async (stops, above) => {
        const { rows } = await read(above + write(stops));
        sound += stops.filter(isSound).length;
        for (const row of rows.filter(({ problems }) => problems.length === 0)) {
          const stop = stops.find(({ phone }) => parsePhone(phone) === row.contactPhone);
          expect([row.contactName, row.place.postalCode], row.source).toEqual([
            stop.name,
            stop.code,
          ]);
          expect(wordsIn(`${row.place.line} ${row.unit} ${row.note}`), row.source).toEqual(
            expect.arrayContaining(wordsIn(`${stop.street.match(/\d+/)} ${stop.door}`)),
          );
          ready++;
        }
      }),
      { numRuns: 15 },
    );
    expect(ready / sound).toBeGreaterThan(0.75);
  });
});
