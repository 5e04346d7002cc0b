import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { importMap } from '../import/import-map.ts';
import { hasPack } from '../pack/store.ts';

const SOURCE = resolve(import.meta.dirname, '..');
const CACHE = resolve(SOURCE, '../../../.cache/full-pack');
/** The code whose changes can change a pack. */
const PACK_CODE = ['import', 'pack', 'routing', 'starter'];

/** The path of a file in the folder that GEO_DATA names, or null if it is not there. */
export function geoDataFile(name: string): string | null {
  const folder = process.env.GEO_DATA;
  return folder && existsSync(join(folder, name)) ? resolve(folder, name) : null;
}

/**
 * The folder of the full Singapore pack, or null without GEO_DATA. It is imported once for each
 * version of the data and the code. Workers that race each write the same pack, atomically.
 */
export async function fullPackFolder(): Promise<string | null> {
  const osm = geoDataFile('singapore-roads.osm.pbf');
  const addresses = geoDataFile('singapore-addresses.csv.gz');
  const places = geoDataFile('singapore-places.csv');
  if (!osm || !addresses || !places) return null;

  const out = join(CACHE, fingerprint([osm, addresses, places, ...packCodeFiles()]));
  if (!hasPack(out)) await importMap({ osm, addresses, places, out }, () => {});
  return out;
}

function packCodeFiles(): string[] {
  return PACK_CODE.flatMap((folder) =>
    readdirSync(join(SOURCE, folder)).map((name) => join(SOURCE, folder, name)),
  ).filter((file) => statSync(file).isFile() && !file.endsWith('.test.ts'));
}

function fingerprint(files: string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}
