import type { LatLng } from '@hantar/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { MapMarker } from '../../services/map/index.ts';
import { makeStyles, radius } from '../../theme/index.ts';
import { useReducedMotion } from '../../ui/index.ts';
import { MARKER_LAYERS } from './layers.ts';

const SIZE = 140;
const PULSE = {
  toValue: 1,
  duration: 1800,
  easing: Easing.out(Easing.quad),
  useNativeDriver: Platform.OS !== 'web',
  isInteraction: false,
};

export function SearchPulse({ at }: { at: LatLng }): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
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
      {!still && <SpreadingRing />}
    </MapMarker>
  );
}

function SpreadingRing(): ReactElement {
  const styles = useStyles();
  const [share] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const pulse = Animated.loop(Animated.timing(share, PULSE));
    pulse.start();
    return () => pulse.stop();
  }, [share]);

  const opacity = share.interpolate({ inputRange: [0, 1], outputRange: [0.6, 0] });
  return <Animated.View style={[styles.ring, { opacity, transform: [{ scale: share }] }]} />;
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
