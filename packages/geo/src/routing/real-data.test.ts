import { describe, expect, it } from 'vitest';
import { loadGeo } from '../load.ts';
import { busLegs, errorsOn, fullPackFolder, referenceTrips } from '../testing/index.ts';

const folder = await fullPackFolder();
const geo = await loadGeo(folder ?? undefined);

describe.skipIf(!folder)('routes on real roads (skipped unless GEO_DATA names its folder)', () => {
  it('are within 3% of the reference for most trips', async () => {
    const errors = await errorsOn(geo, referenceTrips());
    expect(errors.filter(({ percent }) => percent <= 3).length / errors.length).toBeGreaterThan(
      0.5,
    );
  });

  it('are within 100 m of four in five published bus legs', async () => {
    const errors = await errorsOn(geo, busLegs());
    expect(errors.filter(({ metres }) => metres <= 100).length / errors.length).toBeGreaterThan(
      0.8,
    );
  });

  it('do not reach an island that has no bridge', () => {
    expect(geo.whyUnserved({ lat: 1.412, lng: 103.958 })).toBe('island');
  });
});
