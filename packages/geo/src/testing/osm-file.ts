import { deflateSync } from 'node:zlib';
import type { LatLng } from '@hantar/core';
import Pbf from 'pbf';

type Tags = Record<string, string>;

export interface OsmContent {
  nodes: Record<number, LatLng & { tags?: Tags }>;
  ways: { refs: number[]; tags: Tags }[];
  /** Ways are numbered from `firstWay`. */
  restrictions?: { from: number; via: number; to: number; tags: Tags }[];
  firstWay?: number;
}

/** A small OpenStreetMap PBF file. Field numbers are those of the format's `.proto` files. */
export function osmFile({ nodes, ways, restrictions = [], firstWay = 1 }: OsmContent): Buffer {
  const strings = [''];
  const intern = (text: string): number => strings.push(text) - 1;
  const writeTags = (pbf: Pbf, tags: Tags = {}): void => {
    pbf.writePackedVarint(2, Object.keys(tags).map(intern));
    pbf.writePackedVarint(3, Object.values(tags).map(intern));
  };
  const nodeMessages = Object.entries(nodes).map(([id, { lat, lng, tags }]) =>
    message((pbf) => {
      pbf.writeSVarintField(1, Number(id));
      writeTags(pbf, tags);
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lng * 1e7));
    }),
  );
  const wayMessages = ways.map(({ refs, tags }, index) =>
    message((pbf) => {
      pbf.writeVarintField(1, firstWay + index);
      writeTags(pbf, tags);
      pbf.writePackedSVarint(8, deltas(refs));
    }),
  );
  const relationMessages = restrictions.map(({ from, via, to, tags }, index) =>
    message((pbf) => {
      pbf.writeVarintField(1, index + 1);
      writeTags(pbf, { type: 'restriction', ...tags });
      pbf.writePackedVarint(8, ['from', 'via', 'to'].map(intern));
      pbf.writePackedSVarint(9, deltas([from, via, to]));
      pbf.writePackedVarint(10, [1, 0, 1]);
    }),
  );
  const data = message((pbf) => {
    pbf.writeBytesField(
      1,
      repeated(
        1,
        strings.map((text) => Buffer.from(text)),
      ),
    );
    pbf.writeBytesField(2, repeated(1, nodeMessages));
    pbf.writeBytesField(2, repeated(3, wayMessages));
    pbf.writeBytesField(2, repeated(4, relationMessages));
  });
  const header = message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([block('OSMHeader', header), block('OSMData', data)]);
}

function deltas(ids: number[]): number[] {
  return ids.map((id, i) => id - (ids[i - 1] ?? 0));
}

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function repeated(field: number, items: Uint8Array[]): Uint8Array {
  return message((pbf) => items.forEach((item) => pbf.writeBytesField(field, item)));
}

function block(type: string, content: Uint8Array): Buffer {
  const blob = message((pbf) => pbf.writeBytesField(3, deflateSync(content)));
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}
