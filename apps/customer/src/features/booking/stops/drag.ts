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
