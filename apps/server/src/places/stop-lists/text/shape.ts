import type { StopPart } from '@hantar/core';

/** Where an entry has one of its parts: on which of its lines, from 0. */
export interface Placed {
  part: StopPart;
  line: number;
}

/** How a list writes each entry: its three parts in order. With none, each has its own way. */
export type Shape = Placed[];

export const NO_SHAPE: Shape = [];

const ORDERS: StopPart[][] = [
  ['name', 'phone', 'address'],
  ['name', 'address', 'phone'],
  ['address', 'name', 'phone'],
  ['address', 'phone', 'name'],
  ['phone', 'name', 'address'],
  ['phone', 'address', 'name'],
];

const LINES = [
  [0, 0, 0],
  [0, 0, 1],
  [0, 1, 1],
  [0, 1, 2],
];

export const SHAPES: Shape[] = ORDERS.flatMap((order) =>
  LINES.map((lines) => order.map((part, at) => ({ part, line: lines[at] ?? 0 }))),
);

/** How the parts that an entry has fit a shape. It is `tighter` if it only puts more on one line. */
export function fitOf(entry: Placed[], shape: Shape): 'exact' | 'tighter' | 'off' {
  let fit: 'exact' | 'tighter' = 'exact';
  let before = -1;
  for (const [at, { part, line }] of entry.entries()) {
    const place = shape.findIndex((placed) => placed.part === part);
    const isParted = line !== entry[at - 1]?.line;
    const shouldPart = shape[place]?.line !== shape[before]?.line;
    if (place <= before || (isParted && !shouldPart)) return 'off';
    if (shouldPart && !isParted) fit = 'tighter';
    before = place;
  }
  return fit;
}
