import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion } from '../../../theme/index.ts';
import { Foil, type FoilProps } from './Foil.tsx';
import { useScratching } from './use-scratching.ts';

/** Foil that a finger rubs off, and that fades once it is cleared. */
export function ScratchFoil(props: FoilProps): ReactElement {
  const { isCleared } = props;
  const { path, rub, onLayout } = useScratching(props);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onStart((point) => rub(point, 'start'))
        .onUpdate((point) => rub(point)),
    [rub],
  );
  const fade = useAnimatedStyle(
    () => ({ opacity: withTiming(isCleared ? 0 : 1, { duration: motion.durationMs }) }),
    [isCleared],
  );

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        testID="scratch-foil"
        style={[StyleSheet.absoluteFill, fade]}
        onLayout={onLayout}
      >
        <Foil scratches={path} />
      </Animated.View>
    </GestureDetector>
  );
}
