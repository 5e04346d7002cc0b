import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { motion } from '../theme/index.ts';

/** A value that eases to `target` whenever that changes, or jumps to it under reduced motion. */
export function useAnimatedNumber(target: number, initial = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(initial));

  useEffect(() => {
    let current = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (!current) return;
      Animated.timing(value, {
        toValue: target,
        duration: reduced ? 0 : motion.durationMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => {
      current = false;
      value.stopAnimation();
    };
  }, [target, value]);

  return value;
}
