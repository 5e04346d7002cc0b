import type { ReactNode } from 'react';

/** The heights at which the sheet rests, as shares of the screen. */
export const RESTS = [0.2, 0.48, 0.88] as const;
export const FIRST_REST = 1;

export interface MapSheetProps {
  /** The screen's height. */
  height: number;
  /** An index into `RESTS`. */
  rest: number;
  onRest: (rest: number) => void;
  /** Stays in view at every height, and drags the sheet. */
  header: ReactNode;
  children: ReactNode;
}

export function heightAt(rest: number, screenHeight: number): number {
  return Math.round((RESTS[rest] ?? 0) * screenHeight);
}
