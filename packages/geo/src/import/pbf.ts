import { Readable, type TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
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

/** Visits a PBF file's nodes, then its ways, then its relations. */
export async function readPbf(input: Input, visit: (element: OsmElement) => void): Promise<void> {
  if (!input.bytes.subarray(0, 32).includes('OSMHeader')) {
    throw new MapError(`${input.name} is not an OpenStreetMap PBF file (.osm.pbf).`);
  }
  try {
    await pipeline(
      Readable.from(chunksOf(input.bytes)),
      new Parser(),
      async (blocks: AsyncIterable<(OsmElement | { type?: undefined })[]>) => {
        for await (const block of blocks) for (const item of block) if (item.type) visit(item);
      },
    );
  } catch (cause) {
    throw MapError.from(`${input.name} is truncated or damaged`, cause);
  }
}

function* chunksOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}
