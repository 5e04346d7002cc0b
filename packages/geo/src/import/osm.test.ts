import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { createGeo } from '../load.ts';
import { geoDataFile } from '../testing/full-pack.ts';
import { at, packOf } from '../testing/grid.ts';
import { osmFile, type OsmContent } from '../testing/osm-file.ts';
import { findSource } from './input.ts';
import { readOsm } from './osm.ts';
import { SINGAPORE, WORLD } from './region.ts';

const NODES = { 1: at(0, 0), 2: at(100, 0), 3: at(100, 100), 4: at(0, 100) };

function read(content: OsmContent) {
  return readOsm({ name: 'map.osm.pbf', open: () => Readable.from([osmFile(content)]) }, SINGAPORE);
}

async function roadsOf(tags: Record<string, string>, nodes: OsmContent['nodes'] = NODES) {
  const { roads } = await read({
    nodes,
    ways: [{ refs: [1, 2, 3], tags: { highway: 'residential', ...tags } }],
  });
  return roads.map(({ points, ...road }) => ({ ...road, nodes: points.map(({ node }) => node) }));
}

describe('reading roads', () => {
  it.each([
    [{}, { oneWay: false, class: 'minor', ramp: false }],
    [{ oneway: 'yes' }, { oneWay: true, nodes: [1, 2, 3] }],
    [{ oneway: '-1' }, { oneWay: true, nodes: [3, 2, 1] }],
    [{ junction: 'roundabout' }, { oneWay: true }],
    [{ highway: 'motorway' }, { oneWay: true }],
    [{ highway: 'motorway', oneway: 'no' }, { oneWay: false }],
    [{ highway: 'trunk_link' }, { class: 'trunk', ramp: true }],
    [{ access: 'no', motor_vehicle: 'yes' }, { class: 'minor' }],
    [{ access: 'private;delivery' }, { class: 'service' }],
    [{ access: 'destination' }, { class: 'service' }],
    [{ motorcycle: 'no' }, { class: 'service' }],
    [{ hgv: 'no' }, { class: 'service' }],
  ])('takes %o as %o', async (tags, road) => {
    expect(await roadsOf(tags)).toMatchObject([road]);
  });

  it.each([
    { highway: 'footway' },
    { highway: 'construction' },
    { area: 'yes' },
    { access: 'private' },
    { access: 'yes', motorcar: 'no' },
    { vehicle: 'no' },
    { highway: 'service', service: 'emergency_access' },
    { oneway: 'reversible' },
  ])('leaves out %o', async (tags) => {
    expect(await roadsOf(tags)).toEqual([]);
  });

  it.each([
    [{ barrier: 'bollard' }, false],
    [{ barrier: 'gate', access: 'private' }, false],
    [{ barrier: 'bollard', motorcar: 'yes' }, true],
    [{ barrier: 'lift_gate' }, true],
  ])('passes %o: %s', async (tags, passes) => {
    const roads = await roadsOf({}, { ...NODES, 2: { ...NODES[2], tags } });
    expect(roads.map(({ nodes }) => nodes.includes(2))).toEqual(passes ? [true] : [false, false]);
  });

  it('cuts a road at the border', async () => {
    const inJohor = { lat: 1.47, lng: 103.76 };
    expect(await roadsOf({}, { ...NODES, 3: inJohor })).toMatchObject([{ nodes: [1, 2] }]);
  });
});

describe('turn restrictions', () => {
  // West Street meets North Street at node 2. A one-way loop leads on east and round to node 4.
  const nodes = {
    1: at(-400, 0),
    2: at(0, 0),
    3: at(300, 0),
    4: at(0, 400),
    5: at(-800, 0),
    6: at(0, 800),
  };
  const tags = { highway: 'residential' };
  const ways = [
    { refs: [1, 2], tags },
    { refs: [4, 2], tags },
    { refs: [2, 3, 4], tags: { ...tags, oneway: 'yes' } },
    { refs: [5, 1], tags },
    { refs: [4, 6], tags },
  ];
  const noLeft = { from: 1, via: 2, to: 2, tags: { restriction: 'no_left_turn' } };
  const onlyStraight = { from: 1, via: 2, to: 3, tags: { restriction: 'only_straight_on' } };

  async function thereAndBack(restriction, metresOut: number, streets = ways) {
    const { roads, turnRules } = await read({ nodes, ways: streets, restrictions: [restriction] });
    const [west, north] = [at(-metresOut, 0), at(0, metresOut)];
    const geo = createGeo(packOf(roads, turnRules));
    const { legs } = await geo.plan([west, north, west], { optimise: false });
    return legs.map(({ metres }) => metres);
  }

  it.each([noLeft, onlyStraight])(
    'sends a route round $tags.restriction, one way only',
    async (rule) => {
      expect(await thereAndBack(rule, 600)).toEqual([1600, 1200]);
    },
  );

  it('holds for stops on the very roads that it names', async () => {
    expect(await thereAndBack(noLeft, 100)).toEqual([1200, 200]);
  });

  it('never cuts an address off', async () => {
    expect(await thereAndBack(noLeft, 100, ways.slice(0, 2))).toEqual([200, 200]);
  });

  it.each([
    { 'restriction:conditional': 'no_left_turn @ (07:00-09:00)' },
    { restriction: 'no_left_turn', except: 'motorcar' },
  ])('leaves out %o', async (partial) => {
    expect(await thereAndBack({ ...noLeft, tags: partial }, 600)).toEqual([1200, 1200]);
  });
});

describe('reading places and addresses', () => {
  it('takes them from nodes and outlines, but not from bus stops or from abroad', async () => {
    const address = {
      'addr:housenumber': '7',
      'addr:street': 'Test Road',
      'addr:postcode': '570007',
    };
    const { places, addresses } = await read({
      nodes: {
        ...NODES,
        5: { ...at(0, 500), tags: { railway: 'station', name: 'Test Park' } },
        6: { ...at(0, 600), tags: { highway: 'bus_stop', name: 'Opp Test Park' } },
        7: { lat: 1.47, lng: 103.76, tags: { shop: 'mall', name: 'Johor Plaza' } },
      },
      ways: [
        {
          refs: [1, 2, 3, 4, 1],
          tags: { building: 'yes', shop: 'mall', name: 'Test Mall', ...address },
        },
      ],
    });
    expect(places).toMatchObject([
      { name: 'Test Park', kind: 'station' },
      {
        name: 'Test Mall',
        kind: 'mall',
        address: '7 Test Road',
        lat: expect.closeTo(at(50, 50).lat, 6),
      },
    ]);
    expect(addresses).toMatchObject([
      { block: '7', road: 'Test Road', building: 'Test Mall', postalCode: '570007' },
    ]);
  });
});

const monaco = geoDataFile('monaco.osm.pbf');

it.skipIf(!monaco)('reads an unmodified extract (skipped unless GEO_DATA has Monaco)', async () => {
  const { roads, turnRules, places, skipped } = await readOsm(
    await findSource(monaco!, '', () => {}),
    WORLD,
  );
  const rings = roads.filter(({ points }) => points[0]!.node === points.at(-1)!.node);
  expect(rings.filter(({ oneWay }) => oneWay).length).toBeGreaterThan(5);
  expect(skipped.lines()).toContainEqual(expect.stringContaining('60 private or closed roads'));
  expect(turnRules.length).toBeGreaterThan(10);
  expect(places.map(({ name }) => name)).toContain('Monte-Carlo');
});
