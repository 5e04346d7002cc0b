import { SCRATCH_WIDTH } from './Foil.tsx';

export interface Point {
  x: number;
  y: number;
}

export interface Scratches {
  /** An SVG path of every stroke so far. */
  path: string;
  last: Point;
  /** The squares of a grid, one stroke wide, that a stroke has crossed. */
  squares: ReadonlySet<string>;
}

export const UNSCRATCHED: Scratches = { path: '', last: { x: 0, y: 0 }, squares: new Set() };

export function extendScratch(before: Scratches, { x, y }: Point, start?: 'start'): Scratches {
  const from = start ? { x, y } : before.last;
  // A quick finger reports points far apart, and has crossed the squares between them too.
  const steps = Math.ceil(Math.hypot(x - from.x, y - from.y) / SCRATCH_WIDTH) + 1;
  const crossed = Array.from({ length: steps }, (_, step) =>
    [x + ((from.x - x) * step) / steps, y + ((from.y - y) * step) / steps]
      .map((position) => Math.floor(position / SCRATCH_WIDTH))
      .join(),
  );
  return {
    path: `${before.path}${start ? `M${x} ${y}` : ''}L${x} ${y}`,
    last: { x, y },
    squares: new Set([...before.squares, ...crossed]),
  };
}

/** Roughly how much of an area has been scratched off, from 0. */
export function scratchedShare({ squares }: Scratches, area: number): number {
  return (squares.size * SCRATCH_WIDTH ** 2) / area;
}
