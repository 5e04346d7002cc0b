import type { LatLng } from '@hantar/core';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { MapMarker } from '../../services/map/index.ts';
import { makeStyles, radius } from '../../theme/index.ts';
import { MARKER_LAYERS } from './layers.ts';

const SIZE = 140;
const PULSE = { duration: 1800, easing: Easing.out(Easing.quad) };
/** With reduced motion, the ring rests this far through its growth. */
const RESTING_SHARE = 0.5;

export function SearchPulse({ at }: { at: LatLng }): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  const share = useSharedValue(still ? RESTING_SHARE : 0);

  useEffect(() => {
    if (still) return;
    share.set(withRepeat(withTiming(1, PULSE), -1));
    return () => cancelAnimation(share);
  }, [share, still]);

  const ring = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - share.get()),
    transform: [{ scale: 0.15 + 0.85 * share.get() }],
  }));

  return (
    <MapMarker
      at={at}
      width={SIZE}
      height={SIZE}
      layer={MARKER_LAYERS.pulse}
      animated={!still}
      testID="search-pulse"
    >
      <View style={[styles.ring, styles.halo]} />
      <Animated.View style={[styles.ring, ring]} />
    </MapMarker>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.orange.fill,
  },
  halo: { opacity: 0.3, transform: [{ scale: 0.36 }] },
}));
