export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
} as const;

export type Space = keyof typeof space;

export const radius = {
  thumbnail: 8,
  banner: 10,
  card: 12,
  tile: 16,
  map: 20,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 48,
  row: 56,
  /** Wide screens centre their content in a column. */
  column: 720,
  dialog: 400,
  /** What is a sheet on a phone is a panel on a wide screen. */
  panel: 440,
  /** The column of a page that has a second pane beside it. */
  pane: 520,
  /** Centred explanations wrap at this width. */
  prose: 320,
} as const;

export const iconSize = { tiny: 14, inline: 16, control: 20, tab: 24, large: 32 } as const;

/** Values for `boxShadow`. */
export const shadows = {
  card: '0 2px 6px rgba(0, 0, 0, 0.04)',
  raised: '0 4px 16px rgba(0, 0, 0, 0.16)',
  floating: '0 2px 6px rgba(0, 0, 0, 0.2)',
  sheet: '0 -4px 32px rgba(0, 0, 0, 0.2)',
} as const;

export const opacity = { pressed: 0.7, disabled: 0.5 } as const;

export const motion = { durationMs: 220 } as const;
