import type { Vehicle } from '@hantar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../theme/index.ts';

interface Drawing {
  body: string;
  glass?: string;
  /** Where the load goes. */
  hold: string;
  axles: number[];
  wheel: number;
}

/** Side views on one scale, of about a decimetre to the unit, standing on the line `GROUND`. */
const DRAWINGS: Record<Vehicle, Drawing> = {
  motorcycle: {
    body: 'M20 22.5h9l1.5 2.5h2.5l1.5-3-1.3-3.2h-2.2v-1.3h3.2l4.3 9-1.2.6-1.5-2.6-2 3.5h-7l-1.8-3h-5z',
    hold: 'M20.5 17h4.5a1 1 0 0 1 1 1v3.8h-6.5v-3.8a1 1 0 0 1 1-1z',
    axles: [23, 38],
    wheel: 3,
  },
  car: {
    body: 'M9 26v-4q0-1.6 2-1.8l4-.4 4.5-3.6q1-.7 2.5-.7h9q1.5 0 2.6.8l5.4 4 8.5 1.2q3.5.6 3.5 3v2q0 1.5-1.5 1.5h-38.5q-2 0-2-2z',
    glass: 'M18 20.2l3.3-3.2h4.7v3.2zM27.2 17h4.6l4.4 3.2h-9z',
    hold: 'M10.5 21.5h5.5v2.6h-5.5z',
    axles: [18, 42],
    wheel: 3.2,
  },
  mpv: {
    body: 'M7 26v-6l1.6-5.3q.5-1.7 2.4-1.7h23q2 0 3.4 1l7.6 5.6 5 1.2q3 .8 3 3.4v2.3q0 1.5-1.5 1.5h-42.5q-2 0-2-2z',
    glass: 'M21.5 14.8h7.5v4.6h-7.5zM30.2 14.8h5l6.2 4.6h-11.2z',
    hold: 'M10.4 14.8h9.8v7.7h-11.2v-2.5z',
    axles: [16, 44],
    wheel: 3.4,
  },
  van: {
    body: 'M5 26v-15.5q0-2.5 2.5-2.5h36q2.3 0 3.5 2l5 8.5q3 1.2 3 4v4q0 1.5-1.5 1.5h-46.5q-2 0-2-2z',
    glass: 'M37.5 10.5h7.2l4.4 7.5h-11.6z',
    hold: 'M7.2 10.5h28v12h-28z',
    axles: [15, 45],
    wheel: 3.5,
  },
  lorry: {
    body: 'M1 23.5h43v-14q0-1.5 1.5-1.5h7.5q2 0 2.7 2l3.3 8.5v8q0 1.5-1.5 1.5h-54.5q-2 0-2-2z',
    glass: 'M47 10.3h6.4l3 7.7h-9.4z',
    hold: 'M2.5 1h38.8q1.5 0 1.5 1.5v20h-41.8v-20q0-1.5 1.5-1.5z',
    axles: [13, 50],
    wheel: 3.9,
  },
};

const GROUND = 31;

/** A vehicle, drawn to the scale of the other four, with its hold picked out. */
export function VehicleArt({ vehicle, lit }: { vehicle: Vehicle; lit?: boolean }): ReactElement {
  const { colors } = useTheme();
  const { body, glass, hold, axles, wheel } = DRAWINGS[vehicle];
  const ink = lit ? colors.text : colors.textStrong;
  return (
    <View aria-hidden>
      <Svg width={72} height={39} viewBox="0 0 60 32.5">
        <Path d={body} fill={ink} />
        {glass && <Path d={glass} fill={colors.page} />}
        <Path d={hold} fill={lit ? colors.red.fill : colors.fieldBorder} />
        {axles.map((cx) => (
          <G key={cx}>
            <Circle
              cx={cx}
              cy={GROUND - wheel}
              r={wheel + 0.4}
              fill={ink}
              stroke={colors.page}
              strokeWidth={0.8}
            />
            <Circle cx={cx} cy={GROUND - wheel} r={wheel / 2.4} fill={colors.page} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
