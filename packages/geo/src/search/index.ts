import type { Geo } from '../geo.ts';
import { createAtlas, type AtlasSource } from './atlas.ts';
import { describePin } from './describe.ts';
import { locate } from './locate.ts';
import { parseQuery } from './query.ts';
import { suggest } from './suggest.ts';

export type Gazetteer = Pick<Geo, 'search' | 'locate' | 'nearest'>;

export function createGazetteer(source: AtlasSource): Gazetteer {
  const atlas = createAtlas(source);
  return {
    search: (text) => suggest(parseQuery(text, { isTyping: true }), atlas),
    locate: (text) => locate(parseQuery(text, { isTyping: false }), atlas),
    nearest: (point) => describePin(point, atlas),
  };
}
