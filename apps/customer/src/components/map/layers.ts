/** Which marker covers which. A finished stop gives way to one that is still to come. */
export const MARKER_LAYERS = { pulse: 1, finishedStop: 2, stop: 3, driver: 4, vehicle: 5 } as const;
