import { z } from 'zod';
import { latLngSchema } from '../geometry.ts';
import type { Endpoints } from './endpoint.ts';

export const MIN_MAP_ZOOM = 9;
export const MAX_MAP_ZOOM = 18;

/** A tile's paths run from 0 to this on both axes, and a little beyond so that strokes join up. */
export const TILE_UNITS = 1024;

/** From the least important to the most, which is the order to draw them in. */
export const ROAD_GRADES = ['lane', 'street', 'collector', 'main', 'ramp', 'expressway'] as const;
export type RoadGrade = (typeof ROAD_GRADES)[number];

/** From the most important to the least, which is the order to find room for them in. */
export const LABEL_KINDS = ['town', 'neighbourhood', 'landmark', 'road', 'block', 'shop'] as const;

const mapLabelSchema = latLngSchema.extend({
  name: z.string(),
  kind: z.enum(LABEL_KINDS),
  /** Degrees clockwise, from -90 to 90, so that a road's name lies along it. */
  angle: z.number(),
});
export type MapLabel = z.infer<typeof mapLabelSchema>;

const mapTileSchema = z.object({
  /** SVG path data, to fill. The rest of the tile is water. */
  land: z.string(),
  /** SVG path data, to stroke in this order. */
  roads: z.array(z.object({ grade: z.enum(ROAD_GRADES), path: z.string() })),
  labels: z.array(mapLabelSchema),
});
export type MapTile = z.infer<typeof mapTileSchema>;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

const tileIndex = z.coerce
  .number<number>()
  .int()
  .min(0)
  .lt(2 ** MAX_MAP_ZOOM);

export const mapApi = {
  tile: {
    method: 'GET',
    path: '/map/:pack/:z/:x/:y',
    access: 'public',
    summary: 'Get the land, roads and names of one square of the map',
    params: z.object({
      /** The map's id, which lets a tile be cached for good. */
      pack: z.string().max(100),
      z: z.coerce.number<number>().int().min(MIN_MAP_ZOOM).max(MAX_MAP_ZOOM),
      x: tileIndex,
      y: tileIndex,
    }),
    reply: mapTileSchema,
  },
} as const satisfies Endpoints;
