import { MapError } from '../map-error.ts';
import { buildPack } from '../pack/build.ts';
import type { Pack } from '../pack/pack.ts';
import { checkPackFolder, writePack } from '../pack/store.ts';
import { starterSource } from '../starter/index.ts';
import { readAddresses, readPlaces, type Listing } from './csv.ts';
import { readInput, type Input } from './input.ts';
import { locateSectors, mergeAddresses, mergePlaces } from './merge.ts';
import { readOsm, type OsmExtract } from './osm.ts';
import { SINGAPORE, WORLD, type Region } from './region.ts';
import { counted, type Skipped } from './skipped.ts';

export interface ImportOptions {
  /** Each file is a path or a URL. */
  osm: string;
  addresses?: string;
  places?: string;
  out: string;
  /** Credits for the two lists. Without any, an address list is taken to be OneMap's. */
  credits?: string[];
  /** Takes an extract with no road in Singapore whole. Nothing can be booked on such a pack. */
  allowAbroad?: boolean;
}

type Log = (line: string) => void;

const OSM_CREDIT = '© OpenStreetMap contributors';
const ONEMAP_CREDIT = '© OneMap, Singapore Land Authority';

/** Writes a full pack. Nothing in `out` changes until every file has been read and routed. */
export async function importMap(options: ImportOptions, log: Log): Promise<Pack> {
  await checkPackFolder(options.out);
  const { osm, region } = await readRoadMap(options, log);

  async function readList<Item>(
    what: string,
    location: string | undefined,
    read: (input: Input, region: Region) => Listing<Item>,
  ): Promise<Item[]> {
    if (location === undefined) return [];
    log(`Reading the ${what}…`);
    const { items, skipped } = read(await readInput(location), region);
    logReading(log, `${counted(items.length)} ${what}`, skipped);
    return items;
  }
  const listed = await readList('addresses', options.addresses, readAddresses);
  const addresses = mergeAddresses(listed, osm.addresses);
  const places = mergePlaces([
    ...(await readList('places', options.places, readPlaces)),
    ...osm.places,
  ]);

  log('Preparing routes…');
  // A road file has no coastline, and a bare one has no towns or postal sectors either.
  const starter = starterSource();
  const hasTowns = places.some((place) => place.kind === 'town');
  const pack = buildPack({
    kind: 'full',
    credits: [OSM_CREDIT, ...(options.credits ?? (options.addresses ? [ONEMAP_CREDIT] : []))],
    land: starter.land,
    roads: osm.roads,
    addresses,
    places: hasTowns
      ? places
      : [...places, ...starter.places.filter(({ kind }) => kind === 'town')],
    sectors: locateSectors(addresses, starter.sectors),
  });
  const cutOff = pack.roads.count - new Set(pack.network.road).size;
  log(`  ${counted(cutOff)} roads cannot be both entered and left, so no route uses them`);

  await writePack(options.out, pack);
  return pack;
}

async function readRoadMap(
  options: ImportOptions,
  log: Log,
): Promise<{ osm: OsmExtract; region: Region }> {
  log('Reading the road map…');
  const input = await readInput(options.osm);
  for (const region of options.allowAbroad ? [SINGAPORE, WORLD] : [SINGAPORE]) {
    const osm = await readOsm(input, region);
    if (osm.roads.length === 0) continue;
    const { roads, addresses, places, skipped } = osm;
    const found = `${counted(roads.length)} roads, ${counted(addresses.length)} addresses and ${counted(places.length)} places`;
    logReading(log, found, skipped);
    if (region === WORLD) {
      log('  Warning: no road is in Singapore, so nothing can be booked on this map.');
    }
    return { osm, region };
  }
  throw new MapError(
    `${input.name} has no drivable roads in Singapore. It may be truncated, or cover another region.`,
  );
}

function logReading(log: Log, found: string, skipped: Skipped): void {
  log(`  ${found}`);
  for (const line of skipped.lines()) log(`  skipped ${line}`);
}
