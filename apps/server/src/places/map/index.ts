import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { api, refusalSchema, type ParsedInputOf, type TileAddress } from '@hantar/core';
import { LRUCache } from 'lru-cache';
import { callerLimit } from '../../platform/http/rate-limit.ts';
import type { Subject } from '../../platform/services.ts';

const CACHE_BYTES = 24 * 1024 * 1024;
/** What an entry costs beyond its bytes, so that a flood of empty tiles is bounded too. */
const ENTRY_BYTES = 512;
/** A view is a dozen tiles or more, and panning must not use up the limit on booking calls. */
const TILES_PER_MINUTE = 3000;
const FOR_GOOD = 'public, max-age=31536000, immutable';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

export const mapSubject: Subject = {
  mount(router, { config, geo }) {
    const tiles = new LRUCache<string, Buffer, TileAddress>({
      maxSize: CACHE_BYTES,
      sizeCalculation: (packed) => packed.length + ENTRY_BYTES,
      // Whoever waits for a tile still gets it if it is evicted before it is ready.
      ignoreFetchAbort: true,
      // zlib's result is a slice of a 16 KB buffer, which the copy lets go of.
      fetchMethod: async (_key, _stale, { context }) =>
        Buffer.copyBytesFrom(await compress(JSON.stringify(await geo.tile(context)))),
    });

    // Not `router.handle`, which would check and serialise the tile again for every request.
    const { path, access, summary, params, reply: tile } = api.map.tile;
    router.app.get<{ Params: ParsedInputOf<typeof api.map.tile>['params'] }>(
      path,
      {
        config: { access, rateLimit: callerLimit(TILES_PER_MINUTE, config) },
        schema: { summary, tags: ['map'], params, response: { 200: tile, '4xx': refusalSchema } },
      },
      async (request, reply) => {
        const { pack, z, x, y } = request.params;
        const key = `${z}/${x}/${y}`;
        const packed =
          tiles.get(key) ??
          (await request.inTurn(() => tiles.forceFetch(key, { context: { z, x, y } })));
        reply.type('application/json').header('vary', 'accept-encoding');
        // An app that has yet to hear of a new pack gets its tiles, but not to keep.
        if (pack === geo.info.id) reply.header('cache-control', FOR_GOOD);
        if (!request.headers['accept-encoding']?.includes('gzip')) return decompress(packed);
        reply.header('content-encoding', 'gzip');
        return packed;
      },
    );
  },
};
