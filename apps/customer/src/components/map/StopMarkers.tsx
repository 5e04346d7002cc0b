import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MapMarker, useMapZoom } from '../../services/map/index.ts';
import { makeStyles, radius, useTheme, type Tone } from '../../theme/index.ts';
import { Text } from '../../ui/index.ts';
import { stopLook } from '../stop-look.ts';
import { MARKER_LAYERS } from './layers.ts';
import {
  groupStops,
  isFinished,
  MARKER_SIZE,
  textOf,
  widthOf,
  type MapStop,
  type StopGroup,
} from './stop-groups.ts';

export function StopMarkers({ stops }: { stops: readonly MapStop[] }): ReactElement[] {
  const zoom = useMapZoom();
  return groupStops(stops, zoom).map((group) => (
    <StopMarker key={`${group.seq} ${group.others} ${toneOf(group)}`} group={group} />
  ));
}

function StopMarker({ group }: { group: StopGroup }): ReactElement {
  const styles = useStyles();
  const { fill, onFill } = useTheme().colors[toneOf(group)];
  return (
    <MapMarker
      at={group.stop}
      width={widthOf(group)}
      height={MARKER_SIZE}
      layer={isFinished(group.stop) ? MARKER_LAYERS.finishedStop : MARKER_LAYERS.stop}
      label={group.name}
      testID={`stop-marker-${group.seq}`}
    >
      <View style={[styles.pin, { backgroundColor: fill }]}>
        <Text variant="smallStrong" color={onFill} allowFontScaling={false} selectable={false}>
          {textOf(group)}
        </Text>
      </View>
    </MapMarker>
  );
}

function toneOf({ seq, stop }: StopGroup): Tone {
  return stopLook(seq, stop.status).tone;
}

const useStyles = makeStyles(({ colors }) => ({
  pin: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.map.pinRing,
  },
}));
