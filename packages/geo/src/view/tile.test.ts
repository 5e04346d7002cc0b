import { fromPixel, TILE_PIXELS, TILE_UNITS, toPixel } from '@hantar/core';
import { describe, expect, it } from 'vitest';
import { packRoads } from '../pack/roads.ts';
import { cutTile } from './tile.ts';

const HOME = { z: 16, x: 51_670, y: 32_528 };

/** A point by its share of the way across and down the home tile. */
const at = (across, down) =>
  fromPixel({ x: (HOME.x + across) * TILE_PIXELS, y: (HOME.y + down) * TILE_PIXELS }, HOME.z);

function homeAt(z) {
  const { x, y } = toPixel(at(0.4, 0.4), z);
  return { z, x: Math.floor(x / TILE_PIXELS), y: Math.floor(y / TILE_PIXELS) };
}

const road = (roadClass, points, name?) => ({ class: roadClass, name, ramp: false, points });

const packOf = ({ roads = [], ...rest }) => ({
  land: [],
  places: [],
  addresses: [],
  roads: packRoads(roads),
  ...rest,
});

describe('cutting a tile', () => {
  it('clips a road that has no point inside the tile, and drops needless points', async () => {
    const across = [at(-5, 0.5), at(-2, 0.5), at(3, 0.5)];
    const down = [0, 0.2, 0.4, 0.6, 0.75].map((share) => at(0.25, share));
    const roads = [
      road('motorway', across),
      road('minor', down),
      road('minor', [at(2, 2), at(3, 3)]),
    ];

    expect((await cutTile(packOf({ roads }), HOME)).roads).toEqual([
      { grade: 'street', path: 'M256 0l0 768' },
      { grade: 'expressway', path: 'M-48 512l1120 0' },
    ]);
  });

  it('adds lesser roads as the zoom rises', async () => {
    const line = [at(0, 0), at(1, 1)];
    const pack = packOf({
      roads: ['motorway', 'minor', 'service'].map((kind) => road(kind, line)),
    });
    const gradesAt = async (z) => (await cutTile(pack, homeAt(z))).roads.map(({ grade }) => grade);

    expect(await gradesAt(10)).toEqual(['expressway']);
    expect(await gradesAt(13)).toEqual(['street', 'expressway']);
    expect(await gradesAt(16)).toEqual(['lane', 'street', 'expressway']);
  });

  it('fills an inland tile with land, and leaves the open sea empty', async () => {
    const pack = packOf({ land: [[at(-9, -9), at(9, -9), at(9, 9), at(-9, 9)]] });
    const { land } = await cutTile(pack, HOME);
    const sides = land.split('l')[1].split(' ').map(Number).filter(Boolean).map(Math.abs);

    expect(sides.length).toBeGreaterThanOrEqual(3);
    expect(Math.min(...sides)).toBeGreaterThan(TILE_UNITS);
    expect(await cutTile(pack, { ...HOME, x: 0 })).toEqual({ land: '', roads: [], labels: [] });
  });

  it('gives a name near an edge to one tile only', async () => {
    const pack = packOf({ places: [{ ...at(0.999, 0.5), name: 'Bishan MRT', kind: 'station' }] });
    expect((await cutTile(pack, HOME)).labels).toMatchObject([{ name: 'Bishan MRT' }]);
    expect((await cutTile(pack, { ...HOME, x: HOME.x + 1 })).labels).toEqual([]);
  });

  it('names main towns from afar, and lesser areas and blocks only from closer', async () => {
    const point = at(0.4, 0.4);
    const pack = packOf({
      places: ['Ardmore', 'Bishan'].map((name) => ({ ...point, name, kind: 'town' })),
      addresses: [{ ...point, block: '190', road: 'Lorong 6' }],
    });
    const namesAt = async (z) => (await cutTile(pack, homeAt(z))).labels.map(({ name }) => name);

    expect(await namesAt(11)).toEqual(['Bishan']);
    expect(await namesAt(13)).toEqual(['Bishan', 'Ardmore']);
    expect(await namesAt(17)).toEqual(['190']);
  });

  it('lays a road’s name upright along its longest straight', async () => {
    const bend = [at(0.9, 0.7), at(0.8, 0.8), at(0.2, 0.2)];
    const { labels } = await cutTile(
      packOf({ roads: [road('primary', bend, 'Orchard Road')] }),
      HOME,
    );

    expect(labels).toMatchObject([{ name: 'Orchard Road', kind: 'road', angle: 45 }]);
    expect(labels[0].lng).toBeCloseTo(at(0.5, 0.5).lng, 4);
  });

  it('lets other work run while it cuts a crowded tile', async () => {
    const roads = Array.from({ length: 3000 }, () => road('minor', [at(0, 0), at(1, 1)]));
    let turns = 0;
    let waiting = setImmediate(function count() {
      turns += 1;
      waiting = setImmediate(count);
    });
    await cutTile(packOf({ roads }), HOME);
    clearImmediate(waiting);

    expect(turns).toBeGreaterThan(3);
  });
});
