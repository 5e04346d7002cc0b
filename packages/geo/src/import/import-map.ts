import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MapError } from '../map-error.ts';
import { buildPack } from '../pack/build.ts';
import type { Pack } from '../pack/pack.ts';
import { checkPackFolder, writePack } from '../pack/store.ts';
import { starterSource } from '../starter/index.ts';
import { OSM_CREDIT, publisherCredits } from './credits.ts';
import { readAddresses, readPlaces, type Listing } from './csv.ts';
import { findSource, readWhole, type Input, type Source } from './input.ts';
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
  /** Shown beside those of the publishers that the importer knows. */
  credits?: string[];
  /** Takes an extract with no road in Singapore whole. Nothing can be booked on such a pack. */
  allowAbroad?: boolean;
}

type Log = (line: string) => void;

/** Writes a full pack. Nothing in `out` changes until every file has been read and routed. */
export async function importMap(options: ImportOptions, log: Log): Promise<Pack> {
  await checkPackFolder(options.out);
  const downloads = await mkdtemp(join(tmpdir(), 'hantar-map-'));
  try {
    const pack = await assemblePack(
      options,
      (location) => findSource(location, downloads, log),
      log,
    );
    await writePack(options.out, pack);
    return pack;
  } finally {
    await rm(downloads, { recursive: true });
  }
}

async function assemblePack(
  options: ImportOptions,
  find: (location: string) => Promise<Source>,
  log: Log,
): Promise<Pack> {
  const { osm, region } = await readRoadMap(await find(options.osm), options, log);
  const credits = new Set([OSM_CREDIT, ...(options.credits ?? [])]);

  async function readList<Item>(
    what: string,
    location: string | undefined,
    read: (input: Input, region: Region) => Listing<Item>,
  ): Promise<Item[]> {
    if (location === undefined) return [];
    const source = await find(location);
    log(`Reading the ${what}…`);
    const input = await readWhole(source);
    const { items, skipped } = read(input, region);
    for (const credit of publisherCredits(input)) credits.add(credit);
    logReading(log, `${counted(items.length)} ${what}`, skipped);
    return items;
  }
  const listedAddresses = await readList('addresses', options.addresses, readAddresses);
  const listedPlaces = await readList('places', options.places, readPlaces);
  const addresses = mergeAddresses(listedAddresses, osm.addresses);
  const places = mergePlaces([...listedPlaces, ...osm.places]);
  const repeatedAddresses = listedAddresses.length + osm.addresses.length - addresses.length;
  const repeatedPlaces = listedPlaces.length + osm.places.length - places.length;
  log(
    `Merged ${counted(repeatedAddresses)} repeated addresses and ${counted(repeatedPlaces)} repeated places`,
  );

  log('Preparing routes…');
  // A road file has no coastline, and a bare one has no towns or postal sectors either.
  const starter = starterSource();
  const hasTowns = places.some((place) => place.kind === 'town');
  const pack = buildPack({
    kind: 'full',
    credits: [...credits],
    land: starter.land,
    roads: osm.roads,
    turnRules: osm.turnRules,
    addresses,
    places: hasTowns
      ? places
      : [...places, ...starter.places.filter(({ kind }) => kind === 'town')],
    sectors: locateSectors(addresses, starter.sectors),
  });
  const cutOff = pack.roads.count - new Set(pack.network.road).size;
  log(`  ${counted(cutOff)} roads cannot be both entered and left, so no route uses them`);
  return pack;
}

async function readRoadMap(
  source: Source,
  options: ImportOptions,
  log: Log,
): Promise<{ osm: OsmExtract; region: Region }> {
  log('Reading the road map…');
  for (const region of options.allowAbroad ? [SINGAPORE, WORLD] : [SINGAPORE]) {
    const osm = await readOsm(source, region);
    if (osm.roads.length === 0) continue;
    const { roads, turnRules, addresses, places, skipped } = osm;
    const found = `${counted(roads.length)} roads, ${counted(turnRules.length)} turn restrictions, ${counted(addresses.length)} addresses and ${counted(places.length)} places`;
    logReading(log, found, skipped);
    if (region === WORLD) {
      log('  Warning: no road is in Singapore, so nothing can be booked on this map.');
    }
    return { osm, region };
  }
  throw new MapError(
    `${source.name} has no drivable roads in Singapore. It may be truncated, or cover another region.`,
  );
}

function logReading(log: Log, found: string, skipped: Skipped): void {
  log(`  ${found}`);
  for (const line of skipped.lines()) log(`  skipped ${line}`);
}
