import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { MapError } from '../map-error.ts';

export interface Input {
  /** What messages call it. */
  name: string;
  bytes: Buffer;
}

const GZIP_MAGIC = Buffer.from([0x1f, 0x8b]);

export function isUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

/** Reads a path or a URL, and unpacks it if it is gzipped. */
export async function readInput(location: string): Promise<Input> {
  // A download link's query often holds a key, which does not belong in a log.
  const name = isUrl(location) ? location.replace(/\?.*|(?<=\/\/)[^/]*@/g, '') : location;
  let bytes: Buffer;
  try {
    bytes = isUrl(location) ? await download(location) : await readFile(location);
  } catch (cause) {
    throw MapError.from(`Cannot read ${name}`, cause);
  }
  if (bytes.length === 0) throw new MapError(`${name} is empty.`);
  if (!bytes.subarray(0, 2).equals(GZIP_MAGIC)) return { name, bytes };
  try {
    return { name, bytes: gunzipSync(bytes) };
  } catch (cause) {
    throw MapError.from(`${name} is a truncated or damaged gzip file`, cause);
  }
}

async function download(url: string): Promise<Buffer> {
  const { username, password } = new URL(url);
  if (username || password) throw new Error('a URL cannot hold a user name or password');
  const response = await fetch(url);
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`the server answered ${response.status} ${response.statusText}`);
  }
  return Buffer.from(await response.arrayBuffer());
}
