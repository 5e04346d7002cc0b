import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../../theme/index.ts';

const TONES: Tone[] = ['red', 'orange', 'amber', 'green', 'blue'];
const DURATION_MS = 1800;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Spread as a sunflower's seeds are, which looks scattered with no need of chance. */
const PIECES = Array.from({ length: 8 }, () => TONES)
  .flat()
  .map((tone, index) => {
    const reach = 60 + index * 3;
    const angle = index * GOLDEN_ANGLE;
    return { tone, x: reach * Math.cos(angle), y: (reach * Math.sin(angle)) / 3, spin: index * 40 };
  });

/** One burst from the middle of its parent's top. It is decoration, and takes no touches. */
export function Confetti(): ReactElement {
  const { colors } = useTheme();
  const [time] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const burst = Animated.timing(time, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    burst.start();
    return () => burst.stop();
  }, [time]);

  function through(...outputRange: number[] | string[]): Animated.AnimatedInterpolation<number> {
    return time.interpolate({ inputRange: [0, 0.5, 1], outputRange });
  }

  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.layer]}>
      {PIECES.map(({ tone, x, y, spin }) => (
        <Animated.View
          key={spin}
          style={[
            styles.piece,
            {
              backgroundColor: colors[tone].fill,
              opacity: through(1, 1, 0),
              transform: [
                { translateX: through(0, x * 0.85, x) },
                { translateY: through(0, y, y + 120) },
                { rotate: through('0deg', `${spin / 2}deg`, `${spin}deg`) },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: 52, width: 7, height: 11, borderRadius: 2 },
});
