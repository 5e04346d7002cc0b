/** Draws a whole number from 0 up to, but not including, `limit`. */
export type Draw = (limit: number) => number;

/** A linear congruential generator, so that every search makes the same choices. */
export function seededDraw(): Draw {
  let state = 1;
  return (limit) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return ((state >>> 16) * limit) >>> 16;
  };
}
