import { metresBetween } from '@hantar/core';
import { describe, expect, it } from 'vitest';
import { loadGeo } from '../load.ts';
import { starterSource } from './index.ts';

const geo = await loadGeo();
const { places } = starterSource();

async function kilometresBetween(...names: string[]) {
  const stops = places.filter(({ name }) => names.includes(name));
  expect(stops).toHaveLength(2);
  return (await geo.plan(stops, { optimise: false })).metres / 1000;
}

describe('trips on the starter map', () => {
  it.each([
    ['ION Orchard', 'Ngee Ann City', 0.3, 1],
    ['ION Orchard', 'One Raffles Quay', 3.5, 6],
    ['Tampines Mall', 'Bedok Mall', 4, 7],
    ['VivoCity', 'Sentosa Cove', 3, 5.5],
    ['Jurong Point', 'Jurong Island', 8, 12],
    ['One Raffles Quay', 'Jewel Changi Airport', 18, 23],
    ['Bukit Panjang', 'Ang Mo Kio', 14, 22],
    ['Woodlands Checkpoint', 'Marina Bay Sands', 23, 31],
    ['Tuas Link MRT', 'Changi Airport MRT', 42, 52],
  ])('takes %s to %s in %d to %d km', async (from, to, least, most) => {
    const kilometres = await kilometresBetween(from, to);
    expect(kilometres).toBeGreaterThan(least);
    expect(kilometres).toBeLessThan(most);
  });

  it('joins every two towns without a shortcut or a wild detour', async () => {
    const towns = places.filter(({ kind }) => kind === 'town');
    for (const [index, from] of towns.entries()) {
      for (const to of towns.slice(index + 1)) {
        const { metres } = await geo.plan([from, to], { optimise: false });
        const detour = metres / metresBetween(from, to);
        expect(detour, `${from.name} to ${to.name}`).toBeGreaterThanOrEqual(1);
        expect(detour, `${from.name} to ${to.name}`).toBeLessThan(2.5);
      }
    }
  });
});
