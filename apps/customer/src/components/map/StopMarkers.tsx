import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MapMarker, useMapZoom } from '../../services/map/index.ts';
import { makeStyles, radius, useTheme, type Tone } from '../../theme/index.ts';
import { Text } from '../../ui/index.ts';
import { stopLook } from '../stop-look.ts';
import { MARKER_LAYERS } from './layers.ts';
import { groupStops, isFinished, type MapStop, type StopGroup } from './stop-groups.ts';

const SIZE = 28;
const WIDTH_PER_CHARACTER = 6.5;

export function StopMarkers({ stops }: { stops: readonly MapStop[] }): ReactElement[] {
  const zoom = useMapZoom();
  return groupStops(stops, zoom).map((group) => (
    <StopMarker key={`${group.seq} ${group.others} ${toneOf(group)}`} group={group} />
  ));
}

function StopMarker({ group }: { group: StopGroup }): ReactElement {
  const styles = useStyles();
  const { fill, onFill } = useTheme().colors[toneOf(group)];
  const text = textOf(group);
  return (
    <MapMarker
      at={group.stop}
      width={Math.max(SIZE, 14 + text.length * WIDTH_PER_CHARACTER)}
      height={SIZE}
      layer={isFinished(group.stop) ? MARKER_LAYERS.finishedStop : MARKER_LAYERS.stop}
      label={group.name}
      testID={`stop-marker-${group.seq}`}
    >
      <View style={[styles.pin, { backgroundColor: fill }]}>
        <Text variant="smallStrong" color={onFill} allowFontScaling={false} selectable={false}>
          {text}
        </Text>
      </View>
    </MapMarker>
  );
}

function toneOf({ seq, stop }: StopGroup): Tone {
  return stopLook(seq, stop.status).tone;
}

/** "3 +2" for a stop that covers two more. */
function textOf({ seq, stop, others }: StopGroup): string {
  const own = stopLook(seq, stop.status).text;
  return others > 0 ? `${own} +${others}` : own;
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
