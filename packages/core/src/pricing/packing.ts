/** Length, width and height. */
export type SizeCm = readonly [number, number, number];

/** Some boxes of one size. */
export interface Boxes {
  sizeCm: SizeCm;
  count: number;
  upright?: boolean;
  nothingOnTop?: boolean;
  stacksTo?: number;
}

const WAYS_UP = 6;

function volumeOf([length, width, height]: SizeCm): number {
  return length * width * height;
}

/** The ways in which a box may stand square to the walls, starting from the `first`. */
function stancesOf({ sizeCm: [a, b, c], upright }: Boxes, first: number): SizeCm[] {
  const all: SizeCm[] = [
    [a, b, c],
    [b, a, c],
    [a, c, b],
    [c, a, b],
    [b, c, a],
    [c, b, a],
  ];
  const allowed = upright ? all.slice(0, 2) : all;
  const start = first % allowed.length;
  return [...allowed.slice(start), ...allowed.slice(0, start)];
}

function timesInto(room: number, side: number): number {
  return Math.floor(room / side + 1e-9);
}

/** How many boxes go along, across and up a space. */
function gridOf(space: SizeCm, box: SizeCm): SizeCm {
  const along = (axis: 0 | 1 | 2): number => timesInto(space[axis], box[axis]);
  return [along(0), along(1), along(2)];
}

/** Puts one block of up to `count` boxes in a corner of a space, and gives the spaces around it. */
function fill(
  space: SizeCm,
  boxes: Boxes,
  firstStance: number,
): { placed: number; around: SizeCm[] } | null {
  const [length, width, height] = space;
  const capacityOf = (box: SizeCm): number => volumeOf(gridOf(space, box));
  // A pile that can carry nothing else shares all the room above it among its boxes.
  const roomFor = (h: number): number =>
    boxes.nothingOnTop
      ? height / Math.min(boxes.stacksTo ?? 1, boxes.count, timesInto(height, h))
      : h;
  const [box] = stancesOf(boxes, firstStance)
    .filter((stance) => capacityOf(stance) > 0)
    .map(([l, w, h]): SizeCm => [l, w, roomFor(h)])
    .sort((a, b) => capacityOf(b) - capacityOf(a));
  if (!box) return null;

  const grid = gridOf(space, box);
  const up = Math.min(grid[2], boxes.count);
  const across = Math.min(grid[1], Math.floor(boxes.count / up));
  const along = Math.min(grid[0], Math.floor(boxes.count / (up * across)));
  const [l, w, h] = [along * box[0], across * box[1], up * box[2]];
  return {
    placed: along * across * up,
    around: [
      [l, w, height - h],
      [l, width - w, height],
      [length - l, width, height],
    ],
  };
}

/** Loads the boxes in the order given, each kind into the smallest spaces that take it. */
function loads(hold: SizeCm, cargo: readonly Boxes[], firstStance: number): boolean {
  let spaces = [hold];
  for (const boxes of cargo) {
    const tooSmall: SizeCm[] = [];
    for (let count = boxes.count; count > 0;) {
      const space = spaces.sort((a, b) => volumeOf(b) - volumeOf(a)).pop();
      if (!space) return false;
      const block = fill(space, { ...boxes, count }, firstStance);
      if (block) spaces.push(...block.around);
      else tooSmall.push(space);
      count -= block?.placed ?? 0;
    }
    spaces = [...spaces, ...tooSmall].filter((space) => volumeOf(space) > 0);
  }
  return true;
}

/**
 * Whether all the boxes go into a hold together. It says yes only to a loading that it has found,
 * and tries a dozen, so a cleverer packer might get a little more in.
 */
export function packsInto([length, width, height]: SizeCm, cargo: readonly Boxes[]): boolean {
  const largestFirst = [...cargo].sort((a, b) => volumeOf(b.sizeCm) - volumeOf(a.sizeCm));
  return Array.from({ length: WAYS_UP }).some(
    (_, stance) =>
      loads([length, width, height], largestFirst, stance) ||
      loads([width, length, height], largestFirst, stance),
  );
}
