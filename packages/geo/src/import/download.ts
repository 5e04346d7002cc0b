import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { reasonOf } from '../map-error.ts';

const MEGABYTE = 1_000_000;
/** Progress is told at each tenth or, when the size is unknown, this often. */
const UNSIZED_STEP = 20 * MEGABYTE;

/** Saves a URL to a file, following redirects. It rejects if the download is cut off. */
export async function download(
  url: string,
  file: string,
  log: (line: string) => void,
): Promise<void> {
  const { username, password } = new URL(url);
  if (username || password) throw new Error('a URL cannot hold a user name or password');
  const response = await fetch(url, { headers: { 'accept-encoding': 'identity' } }).catch(
    (error: unknown) => {
      throw new Error(
        `the server cannot be reached (${reasonOf(error)}). Check the network, or name a file on disk`,
      );
    },
  );
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`the server answered ${response.status} ${response.statusText}`);
  }

  const size = Number(response.headers.get('content-length'));
  const step = size ? Math.max(size / 10, MEGABYTE) : UNSIZED_STEP;
  let received = 0;
  const progress = (): string =>
    `${(size ? [received, size] : [received]).map((bytes) => (bytes / MEGABYTE).toFixed(1)).join(' of ')} MB`;

  async function* counted(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    try {
      for await (const chunk of chunks) {
        const stepsBefore = Math.floor(received / step);
        received += chunk.length;
        if (Math.floor(received / step) > stepsBefore || received === size) log(`  ${progress()}`);
        yield chunk;
      }
    } catch {
      throw new Error(`the download was cut off at ${progress()}. Run the command again`);
    }
  }
  await pipeline(counted(response.body), createWriteStream(file));
}
