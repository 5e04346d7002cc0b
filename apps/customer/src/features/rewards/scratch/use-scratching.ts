import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { FoilProps } from './Foil.tsx';
import { extendScratch, scratchedShare, UNSCRATCHED, type Point } from './scratches.ts';

const ENOUGH = 0.5;

interface Scratching {
  path: string;
  rub: (point: Point, start?: 'start') => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Gathers a finger's strokes, and reports the first of them and when half the foil has gone. */
export function useScratching({ onStart, onCleared }: FoilProps): Scratching {
  const [scratches, setScratches] = useState(UNSCRATCHED);
  const [area, setArea] = useState(Infinity);

  const isStarted = scratches !== UNSCRATCHED;
  const isEnough = scratchedShare(scratches, area) >= ENOUGH;
  const report = useEffectEvent(() => (isEnough ? onCleared() : onStart()));
  useEffect(() => {
    if (isStarted) report();
  }, [isStarted, isEnough]);

  return {
    path: scratches.path,
    rub: useCallback(
      (point, start) => setScratches((before) => extendScratch(before, point, start)),
      [],
    ),
    onLayout: ({ nativeEvent: { layout } }) => setArea(layout.width * layout.height),
  };
}
