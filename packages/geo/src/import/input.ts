import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { unzipSync } from 'fflate';
import { MapError } from '../map-error.ts';
import { download } from './download.ts';

export interface Source {
  /** What messages call it. */
  name: string;
  /** Its unpacked content, from the start. */
  open(): AsyncIterable<Uint8Array>;
}

/** A source that is small enough to hold whole. */
export interface Input {
  name: string;
  bytes: Buffer;
}

export function isUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

/** Finds a path, or downloads a URL into `scratch`. The file may be gzipped or zipped. */
export async function findSource(
  location: string,
  scratch: string,
  log: (line: string) => void,
): Promise<Source> {
  // A download link's query often holds a key, which does not belong in a log.
  const name = isUrl(location) ? location.replace(/\?.*|(?<=\/\/)[^/]*@/g, '') : location;
  const file = isUrl(location) ? join(scratch, randomUUID()) : location;
  let magic: string;
  try {
    if (isUrl(location)) {
      log(`Downloading ${name}…`);
      await download(location, file, log);
    }
    magic = (await buffer(createReadStream(file, { end: 2 }))).toString('hex');
  } catch (cause) {
    throw MapError.from(`Cannot read ${name}`, cause);
  }
  if (!magic) throw new MapError(`${name} is empty.`);

  const archive = ARCHIVES.get(magic);
  return {
    name,
    async *open() {
      if (!archive) return yield* createReadStream(file);
      try {
        yield* archive.unpack(file);
      } catch (cause) {
        throw MapError.from(`${name} ${archive.fault}`, cause);
      }
    },
  };
}

export async function readWhole(source: Source): Promise<Input> {
  return { name: source.name, bytes: await buffer(source.open()) };
}

function gunzip(file: string): AsyncIterable<Uint8Array> {
  return pipeline(createReadStream(file), createGunzip(), () => {});
}

async function* unzip(file: string): AsyncIterable<Uint8Array> {
  const filter = ({ name }: { name: string }): boolean => !/readme|^__MACOSX|\/$/i.test(name);
  const entries = Object.values(unzipSync(await readFile(file), { filter }));
  if (entries.length !== 1) throw new Error(`it holds ${entries.length}`);
  yield* entries;
}

/** By their first three bytes. */
const ARCHIVES = new Map([
  ['1f8b08', { unpack: gunzip, fault: 'is a truncated or damaged gzip file' }],
  ['504b03', { unpack: unzip, fault: 'is not a whole zip of one data file' }],
]);
