import type { LatLng } from '@hantar/core';
import type { NamedPlace, PackSource, PostalSector, Road } from '../pack/source.ts';
import { ESTATES, NEIGHBOURHOODS, TOWNS } from './areas.ts';
import { CONDOMINIUMS, TOWERS } from './buildings.ts';
import { HOUSING_STREETS } from './housing-streets.ts';
import { joinLines } from './junctions.ts';
import { OTHER_STREETS } from './other-streets.ts';
import { ISLANDS } from './outline.ts';
import { CAMPUSES, HOSPITALS, LANDMARKS, MALLS } from './places.ts';
import { PRIVATE_STREETS } from './private-streets.ts';
import { ROAD_TABLES } from './roads.ts';
import { SECTORS } from './sectors.ts';
import { STATIONS } from './stations.ts';
import { readLine, readNames, readPoint, readRows } from './table.ts';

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
  const places = starterPlaces();
  return {
    kind: 'starter',
    credits: ["Hantar's own approximate starter map"],
    land: ISLANDS,
    roads: starterRoads(),
    addresses: [],
    places,
    sectors: readRows(SECTORS).map((row) => sectorOf(row, places)),
  };
}

/** A sector also reaches every place that has one of its codes. */
function sectorOf([prefix = '', middle, , far]: string[], places: NamedPlace[]): PostalSector {
  const coded = places
    .filter(({ postalCode }) => postalCode?.startsWith(prefix))
    .map(({ lat, lng }) => ({ lat, lng }));
  return { prefix, ...readPoint(middle), outskirts: [...(far ? readLine(far) : []), ...coded] };
}

type NamedPoint = LatLng & { name: string };

/** What search knows beyond the map: names that are placed too roughly to draw. */
export function starterNames(): {
  streets: (NamedPoint & { course: LatLng[] })[];
  places: NamedPlace[];
} {
  const courses = new Map(
    ROAD_TABLES.flatMap(([, table]) => readRows(table)).map(([name = '', line]) => [
      name,
      readLine(line),
    ]),
  );
  const drawn = [...courses].flatMap(([name, course]) => {
    const middle = course[Math.floor(course.length / 2)];
    return middle ? { name, ...middle } : [];
  });
  const undrawn = namedPoints(HOUSING_STREETS + OTHER_STREETS + PRIVATE_STREETS);
  return {
    streets: [...undrawn, ...drawn].map((street) => ({
      ...street,
      course: courses.get(street.name) ?? [],
    })),
    places: [
      ...namedPoints(ESTATES).map((place) => ({ ...place, kind: 'neighbourhood' as const })),
      ...namedPoints(CONDOMINIUMS + TOWERS).map((place) => ({ ...place, kind: 'other' as const })),
    ],
  };
}

function namedPoints(table: string): NamedPoint[] {
  return readRows(table).flatMap(([names, point]) =>
    readNames(names).map((name) => ({ name, ...readPoint(point) })),
  );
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
