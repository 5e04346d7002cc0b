import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion } from '../../../theme/index.ts';
import { Foil, type FoilProps } from './Foil.tsx';
import { extendScratch, scratchedShare, UNSCRATCHED } from './scratches.ts';

const ENOUGH = 0.5;

/** Foil that a finger rubs off, and that fades once half of it has gone. */
export function GestureFoil({ onStart, onCleared, isCleared }: FoilProps): ReactElement {
  const [scratches, setScratches] = useState(UNSCRATCHED);
  const [area, setArea] = useState(Infinity);

  const rub = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onStart((point) => setScratches((before) => extendScratch(before, point, 'start')))
        .onUpdate((point) => setScratches((before) => extendScratch(before, point))),
    [],
  );

  const isStarted = scratches !== UNSCRATCHED;
  const isEnough = scratchedShare(scratches, area) >= ENOUGH;
  const report = useEffectEvent(() => (isEnough ? onCleared() : onStart()));
  useEffect(() => {
    if (isStarted) report();
  }, [isStarted, isEnough]);

  const fade = useAnimatedStyle(
    () => ({ opacity: withTiming(isCleared ? 0 : 1, { duration: motion.durationMs }) }),
    [isCleared],
  );

  return (
    <GestureDetector gesture={rub}>
      <Animated.View
        testID="scratch-foil"
        style={[StyleSheet.absoluteFill, fade]}
        onLayout={({ nativeEvent: { layout } }) => setArea(layout.width * layout.height)}
      >
        <Foil scratches={scratches.path} />
      </Animated.View>
    </GestureDetector>
  );
}
