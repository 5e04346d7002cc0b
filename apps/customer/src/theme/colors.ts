import { GROUND_COLORS, type GroundColors } from '@hantar/core';

export type Tone = 'neutral' | 'red' | 'orange' | 'green' | 'amber' | 'blue';

export interface ToneColors {
  fill: string;
  onFill: string;
  tint: string;
  onTint: string;
  /** Text and icons in this tone, on the page, a card or a soft fill. */
  text: string;
  /** The edge of a tinted panel. */
  border: string;
}

export interface MapColors extends GroundColors {
  /** The route while a delivery is being booked. */
  plannedRoute: string;
  /** The part of a live route that is still ahead. */
  route: string;
  casing: string;
  travelled: string;
  driver: string;
  driverHalo: string;
  pinRing: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  page: string;
  /** Sheets, dialogs and buttons that float over a map. */
  raised: string;
  inset: string;
  soft: string;
  pressed: string;
  hero: string;
  /** The faint picture behind a hero's text. */
  heroArt: string;
  text: string;
  textSecondary: string;
  textStrong: string;
  border: string;
  divider: string;
  fieldBorder: string;
  track: string;
  handle: string;
  focus: string;
  scrim: string;
  map: MapColors;
}

/** For what must not follow the scheme, such as a QR code or a switch's thumb. */
export const fixedColors = { white: '#FFFFFF', black: '#000000' } as const;

export const lightColors: Colors = {
  page: '#FFFFFF',
  raised: '#FFFFFF',
  inset: '#F9FAFB',
  soft: '#F4F4F4',
  pressed: '#E5E7EB',
  hero: '#111111',
  heroArt: '#2C2C2E',
  text: '#111111',
  textSecondary: '#616875',
  textStrong: '#4B5563',
  border: '#E5E7EB',
  divider: '#F0F1F3',
  fieldBorder: '#8B919C',
  track: '#ECEDEF',
  handle: '#D1D5DB',
  focus: '#2563EB',
  scrim: 'rgba(0, 0, 0, 0.5)',
  neutral: {
    fill: '#111111',
    onFill: '#FFFFFF',
    tint: '#F4F4F4',
    onTint: '#4B5563',
    text: '#111111',
    border: '#E5E7EB',
  },
  red: {
    fill: '#D62828',
    onFill: '#FFFFFF',
    tint: '#FEE2E2',
    onTint: '#991B1B',
    text: '#D62828',
    border: '#FCA5A5',
  },
  orange: {
    fill: '#FF6A00',
    onFill: '#111111',
    tint: '#FFF7ED',
    onTint: '#C2410C',
    text: '#C2410C',
    border: '#FDBA74',
  },
  green: {
    fill: '#15803D',
    onFill: '#FFFFFF',
    tint: '#DCFCE7',
    onTint: '#166534',
    text: '#15803D',
    border: '#86EFAC',
  },
  amber: {
    fill: '#F59E0B',
    onFill: '#111111',
    tint: '#FEF3C7',
    onTint: '#92400E',
    text: '#92400E',
    border: '#FCD34D',
  },
  blue: {
    fill: '#2563EB',
    onFill: '#FFFFFF',
    tint: '#DBEAFE',
    onTint: '#1E40AF',
    text: '#1D4ED8',
    border: '#93C5FD',
  },
  map: {
    ...GROUND_COLORS.light,
    plannedRoute: '#D62828',
    route: '#1F2937',
    casing: '#FFFFFF',
    travelled: '#A9B0BC',
    driver: '#2563EB',
    driverHalo: 'rgba(37, 99, 235, 0.2)',
    pinRing: '#FFFFFF',
  },
};

export const darkColors: Colors = {
  page: '#111111',
  raised: '#18181A',
  inset: '#18181A',
  soft: '#1C1C1E',
  pressed: '#2C2C2E',
  hero: '#242427',
  heroArt: '#333337',
  text: '#FFFFFF',
  textSecondary: '#A1A1AA',
  textStrong: '#D4D4D8',
  border: '#2C2C2E',
  divider: '#252528',
  fieldBorder: '#71717A',
  track: '#3F3F46',
  handle: '#52525B',
  focus: '#60A5FA',
  scrim: 'rgba(0, 0, 0, 0.7)',
  neutral: {
    fill: '#FFFFFF',
    onFill: '#111111',
    tint: '#27272A',
    onTint: '#D4D4D8',
    text: '#FFFFFF',
    border: '#3F3F46',
  },
  red: {
    fill: '#D62828',
    onFill: '#FFFFFF',
    tint: '#3B1313',
    onTint: '#FECACA',
    text: '#F87171',
    border: '#7F1D1D',
  },
  orange: {
    fill: '#FF6A00',
    onFill: '#111111',
    tint: '#2E1C0E',
    onTint: '#FDBA74',
    text: '#FDBA74',
    border: '#7C3F12',
  },
  green: {
    fill: '#15803D',
    onFill: '#FFFFFF',
    tint: '#052E16',
    onTint: '#86EFAC',
    text: '#22C55E',
    border: '#166534',
  },
  amber: {
    fill: '#FBBF24',
    onFill: '#111111',
    tint: '#3A2606',
    onTint: '#FDE68A',
    text: '#FBBF24',
    border: '#854D0E',
  },
  blue: {
    fill: '#2563EB',
    onFill: '#FFFFFF',
    tint: '#172554',
    onTint: '#BFDBFE',
    text: '#60A5FA',
    border: '#1E40AF',
  },
  map: {
    ...GROUND_COLORS.dark,
    plannedRoute: '#F87171',
    route: '#F4F4F5',
    casing: '#111111',
    travelled: '#71717A',
    driver: '#2563EB',
    driverHalo: 'rgba(96, 165, 250, 0.3)',
    pinRing: '#FFFFFF',
  },
};
