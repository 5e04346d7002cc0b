import type { MapInfo } from '@hantar/core';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { makeStyles, radius, space } from '../../theme/index.ts';

/** Says whose data the map is drawn from, along its lower edge. */
export function Credits({ pack, bottom }: { pack: MapInfo; bottom: number }): ReactElement {
  const styles = useStyles();
  return (
    <Text testID="map-credits" allowFontScaling={false} style={[styles.credits, { bottom }]}>
      {pack.credits.join(' · ')}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  credits: {
    position: 'absolute',
    right: space.md,
    maxWidth: '92%',
    marginBottom: space.xxs,
    paddingHorizontal: space.xs,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.map.land,
    color: colors.textSecondary,
    fontSize: 9,
    lineHeight: 12,
    textAlign: 'right',
    pointerEvents: 'none',
  },
}));
