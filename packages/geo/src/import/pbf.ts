import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import { MapError } from '../map-error.ts';
import type { Source } from './input.ts';

export type Tags = Partial<Record<string, string>>;

export interface Member {
  type: string;
  ref: number;
  role: string;
}

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: Member[] }
);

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
export async function* readPbf(source: Source): AsyncGenerator<OsmElement[]> {
  // A failure at any stage ends the parser, and so is thrown by the loop.
  const blocks: AsyncIterable<OsmElement[]> = pipeline(checked(source), new Parser(), () => {});
  try {
    // The file's header comes as an element with no type.
    for await (const block of blocks) yield block.filter((element) => element.type);
  } catch (cause) {
    if (cause instanceof MapError) throw cause;
    throw MapError.from(`${source.name} is truncated or damaged`, cause);
  }
}

async function* checked(source: Source): AsyncGenerator<Uint8Array> {
  let isPbf = false;
  for await (const chunk of source.open()) {
    isPbf ||= Buffer.from(chunk.subarray(0, 32)).includes('OSMHeader');
    if (!isPbf) throw new MapError(`${source.name} is not an OpenStreetMap PBF file (.osm.pbf).`);
    yield chunk;
  }
}
