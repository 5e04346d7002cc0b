/** A row being dragged, and the place that it would take if let go. */
export interface Drag {
  from: number;
  to: number;
  height: number;
}

/** A dragged row passes another once it has covered half of it. Rows differ in height. */
export function dragOf(heights: readonly number[], from: number, distance: number): Drag {
  const ahead = distance > 0 ? heights.slice(from + 1) : heights.slice(0, from).reverse();
  let left = Math.abs(distance);
  let passed = 0;
  for (const height of ahead) {
    if (left <= height / 2) break;
    left -= height;
    passed += 1;
  }
  return { from, to: distance > 0 ? from + passed : from - passed, height: heights[from] ?? 0 };
}

/** How far a row stands aside for the dragged one. */
export function shiftOf(index: number, drag: Drag | null): number {
  if (!drag) return 0;
  if (index > drag.from && index <= drag.to) return -drag.height;
  return index < drag.from && index >= drag.to ? drag.height : 0;
}

const EDGE = 72;
const TOP_SPEED = 0.9;

/** How fast to scroll, in points a millisecond, with a finger `y` down a page that is `height` high. */
export function edgeSpeed(y: number, height: number): number {
  const depthIn = (fromEdge: number): number => Math.min(1, Math.max(0, 1 - fromEdge / EDGE));
  return TOP_SPEED * (depthIn(height - y) - depthIn(y));
}
