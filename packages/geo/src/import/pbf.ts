import { Readable, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import { MapError } from '../map-error.ts';
import type { Input } from './input.ts';

export type Tags = Partial<Record<string, string>>;

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
);

const CHUNK_BYTES = 1 << 20;

/** The library throws on a bad block, which inside a stream would end the process. */
class Parser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      super._transform(chunk, encoding, next);
    } catch (cause) {
      next(new Error('a block cannot be read', { cause }));
    }
  }

  override _flush(next: TransformCallback): void {
    try {
      super._flush(next);
    } catch {
      next(new Error('it ends partway through a block'));
    }
  }
}

/** A PBF file's blocks in order: those of nodes, then of ways, then of relations. */
export async function* readPbf(input: Input): AsyncGenerator<OsmElement[]> {
  if (!input.bytes.subarray(0, 32).includes('OSMHeader')) {
    throw new MapError(`${input.name} is not an OpenStreetMap PBF file (.osm.pbf).`);
  }
  const blocks: AsyncIterable<OsmElement[]> = Readable.from(chunksOf(input.bytes)).pipe(
    new Parser(),
  );
  try {
    // The file's header comes as an element with no type.
    for await (const block of blocks) yield block.filter((element) => element.type);
  } catch (cause) {
    throw MapError.from(`${input.name} is truncated or damaged`, cause);
  }
}

function* chunksOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}
