import {
  api,
  TILE_PIXELS,
  toPixel,
  type MapInfo,
  type MapTile,
  type Pixel,
  type TileAddress,
} from '@hantar/core';
import { useQueries, type FetchQueryOptions } from '@tanstack/react-query';
import { call } from '../server/api.ts';
import { keyOf, queryClient } from '../data/cache.ts';
import { useApi } from '../data/queries.ts';
import type { Camera, Viewport } from './camera.ts';

export interface TileInView extends Pixel {
  key: string;
  address: TileAddress;
  /** The tile's side on the screen, where `x` and `y` are its top left corner. */
  size: number;
  tile: MapTile;
}

/** Tiles are many, and the HTTP cache has them, so memory lets go of them soon. */
const KEEP_MS = 60_000;

/** The server's map pack. Until that is known, a map shows only its markers and lines. */
export function useMapPack(): MapInfo | undefined {
  return useApi(api.meta.get).data?.map;
}

function tileQuery(pack: string, { z, x, y }: TileAddress): FetchQueryOptions<MapTile> {
  const input = { params: { pack, z, x, y } };
  return {
    queryKey: keyOf(api.map.tile, input),
    queryFn: () => call(api.map.tile, input),
    staleTime: Infinity,
    gcTime: KEEP_MS,
  };
}

export function loadTile(pack: string, address: TileAddress): Promise<MapTile> {
  return queryClient.fetchQuery(tileQuery(pack, address));
}

/** Fetches the tiles that a map will need. One that fails is asked for again when it is shown. */
export function loadTilesAhead(pack: string, camera: Camera, viewport: Viewport): void {
  for (const { address } of squaresInView(camera, viewport)) {
    void queryClient.prefetchQuery(tileQuery(pack, address));
  }
}

/** Those of the tiles under a camera that have loaded. */
export function useTilesInView(pack: string, camera: Camera, viewport: Viewport): TileInView[] {
  const squares = squaresInView(camera, viewport);
  const results = useQueries({ queries: squares.map(({ address }) => tileQuery(pack, address)) });
  return squares.flatMap((square, index) => {
    const tile = results[index]?.data;
    return tile ? [{ ...square, tile }] : [];
  });
}

function squaresInView(camera: Camera, { width, height }: Viewport): Omit<TileInView, 'tile'>[] {
  const z = Math.round(camera.zoom);
  const size = TILE_PIXELS * 2 ** (camera.zoom - z);
  const centre = toPixel(camera.centre, camera.zoom);
  const left = centre.x - width / 2;
  const top = centre.y - height / 2;

  const indexes = (start: number, length: number): number[] => {
    const first = Math.max(0, Math.floor(start / size));
    const end = Math.min(2 ** z, Math.ceil((start + length) / size));
    return Array.from({ length: end - first }, (_, offset) => first + offset);
  };
  return indexes(top, height).flatMap((y) =>
    indexes(left, width).map((x) => ({
      key: `${z}/${x}/${y}`,
      address: { z, x, y },
      x: x * size - left,
      y: y * size - top,
      size,
    })),
  );
}
