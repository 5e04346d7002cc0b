import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { gunzipSync, gzipSync } from 'node:zlib';
import { MapError } from '../map-error.ts';
import { PACK_VERSION, type Pack } from './pack.ts';

/** A pack is a single file, so that one rename replaces it whole. Gzip's checksum guards it. */
const PACK_FILE = 'hantar.pack';
const IMPORT_AGAIN = 'Import the map again with the geo:import command.';

export function hasPack(dir: string): boolean {
  return existsSync(join(dir, PACK_FILE));
}

/** Refuses a folder that is in use for something else, which is likely a mistyped path. */
export async function checkPackFolder(dir: string): Promise<void> {
  if (!existsSync(dir)) return;
  const names = await readdir(dir).catch((cause: unknown) => {
    throw MapError.from(`Cannot use ${dir} as the pack's folder`, cause);
  });
  const visible = names.filter((name) => !name.startsWith('.') && name !== 'lost+found');
  if (visible.length > 0 && !hasPack(dir)) {
    throw new MapError(`${dir} holds other files and no map pack. Choose a new or empty folder.`);
  }
}

/** Readers see the old pack or the new one, even if the process dies on the way. */
export async function writePack(dir: string, pack: Pack): Promise<void> {
  const bytes = gzipSync(serialize({ version: PACK_VERSION, pack }));
  const draft = join(dir, `.${PACK_FILE}.${randomUUID()}`);
  try {
    await mkdir(dir, { recursive: true });
    await writeFile(draft, bytes, { flush: true });
    await rename(draft, join(dir, PACK_FILE));
  } catch (cause) {
    if (existsSync(draft)) await rm(draft);
    throw MapError.from(`Cannot write the pack to ${dir}`, cause);
  }
}

/** It has no turn restrictions, and its hierarchy numbers junctions as its network does. */
function fromFormat1({ network, hierarchy, ...rest }: Pack): Pack {
  return {
    ...rest,
    network: { ...network, approaches: [] },
    hierarchy: { ...hierarchy, numbering: Int32Array.from(Array(network.junctionCount).keys()) },
  };
}

export async function readPack(dir: string): Promise<Pack> {
  if (!hasPack(dir)) {
    throw new MapError(`${dir} holds no map pack. Write one with the geo:import command.`);
  }
  const bytes = await readFile(join(dir, PACK_FILE));
  let stored: { version: number; pack: Pack };
  try {
    stored = deserialize(gunzipSync(bytes));
  } catch (cause) {
    throw new MapError(`The map pack in ${dir} is damaged. ${IMPORT_AGAIN}`, { cause });
  }
  if (stored.version === 1) return fromFormat1(stored.pack);
  if (stored.version !== PACK_VERSION) {
    throw new MapError(
      `The map pack in ${dir} has format ${stored.version}, and this release reads formats 1 to ${PACK_VERSION}. ${IMPORT_AGAIN}`,
    );
  }
  return stored.pack;
}
