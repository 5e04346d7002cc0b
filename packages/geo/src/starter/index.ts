import type { NamedPlace, PackSource, Road } from '../pack/source.ts';
import { NEIGHBOURHOODS, TOWNS } from './areas.ts';
import { joinLines } from './junctions.ts';
import { ISLANDS } from './outline.ts';
import { CAMPUSES, HOSPITALS, LANDMARKS, MALLS } from './places.ts';
import { ROAD_TABLES } from './roads.ts';
import { SECTORS } from './sectors.ts';
import { STATIONS } from './stations.ts';
import { readLine, readPoint, readRows } from './table.ts';

const PLACE_TABLES: [NamedPlace['kind'], string][] = [
  ['town', TOWNS],
  ['neighbourhood', NEIGHBOURHOODS],
  ['station', STATIONS],
  ['mall', MALLS],
  ['hospital', HOSPITALS],
  ['campus', CAMPUSES],
  ['other', LANDMARKS],
];

/** The small, approximate map that serves until an operator imports a full one. */
export function starterSource(): PackSource {
  return {
    kind: 'starter',
    credits: ["Hantar's own approximate starter map"],
    land: ISLANDS,
    roads: starterRoads(),
    addresses: [],
    places: starterPlaces(),
    sectors: readRows(SECTORS).map(([prefix = '', point]) => ({ prefix, ...readPoint(point) })),
  };
}

function starterRoads(): Road[] {
  const drawn = ROAD_TABLES.flatMap(([roadClass, table]) =>
    readRows(table).map(([name, line]) => ({ roadClass, name, line: readLine(line) })),
  );
  const joined = joinLines(drawn.map(({ line }) => line));
  return drawn.map(({ roadClass, name }, index) => ({
    class: roadClass,
    name,
    ramp: false,
    oneWay: false,
    points: joined[index] ?? [],
  }));
}

function starterPlaces(): NamedPlace[] {
  return PLACE_TABLES.flatMap(([kind, table]) =>
    readRows(table).map(([name = '', point, address, postalCode]) => ({
      name: kind === 'station' ? `${name} MRT` : name,
      kind,
      ...readPoint(point),
      address,
      postalCode,
    })),
  );
}
