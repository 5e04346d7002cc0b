import { api, TILE_PIXELS, toPixel, urlOf } from '@hantar/core';
import { startTestDemo, STOPS, type TestDemo } from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let demo: TestDemo;
let pack: string;
beforeAll(async () => {
  demo = await startTestDemo();
  pack = (await (await fetch(`${demo.url}/meta`)).json()).map.id;
});
afterAll(() => demo.close());

const orchard = toPixel(STOPS.orchard, 12);
const ORCHARD = {
  z: 12,
  x: Math.floor(orchard.x / TILE_PIXELS),
  y: Math.floor(orchard.y / TILE_PIXELS),
};

const getTile = (params = {}, headers = {}) =>
  fetch(demo.url + urlOf(api.map.tile, { params: { pack, ...ORCHARD, ...params } }), { headers });

describe('map tiles', () => {
  it('serves anyone a compressed tile to keep', async () => {
    const reply = await getTile();
    expect(reply.headers.get('content-encoding')).toBe('gzip');
    expect(reply.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
    const tile = api.map.tile.reply.parse(await reply.json());
    expect(tile.roads.map(({ grade }) => grade)).toContain('expressway');
  });

  it('serves the same tile plain to a client that cannot unzip', async () => {
    const reply = await getTile({}, { 'accept-encoding': 'identity' });
    expect(reply.headers.get('content-encoding')).toBeNull();
    expect(await reply.json()).toEqual(await (await getTile()).json());
  });

  it('does not let a tile be kept under another pack’s id', async () => {
    const reply = await getTile({ pack: 'an-older-pack' });
    expect(reply.status).toBe(200);
    expect(reply.headers.get('cache-control')).toBe('no-store');
  });

  it.each([{ z: 3 }, { z: 19 }, { z: 12.5 }, { x: -1 }, { y: 'north' }])(
    'refuses the address %o',
    async (params) => {
      const reply = await getTile(params);
      expect(reply.headers.get('cache-control')).toBe('no-store');
      expect(await reply.json()).toMatchObject({ code: 'invalid' });
    },
  );
});
