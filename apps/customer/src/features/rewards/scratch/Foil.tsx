import { SCRATCH_ODDS, worthOf } from '@hantar/core';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Mask, Path, Rect, Text } from 'react-native-svg';
import { fixedColors, foilColors, typography } from '../../../theme/index.ts';
import { Gold } from './Gold.tsx';

export const SCRATCH_WIDTH = 44;
/** A point is worth a cent, so points and vouchers compare as they are. */
export const TOP_PRIZE = `Up to ${worthOf(Math.max(...SCRATCH_ODDS.map(({ rewardValue }) => rewardValue)))}`;

const PRINT = {
  x: '50%',
  textAnchor: 'middle',
  fill: foilColors.ink,
  fontFamily: 'sans-serif',
  fontWeight: '700',
} as const;

export interface FoilProps {
  /** A finger has touched the foil. */
  onStart: () => void;
  /** Enough has been scratched off. */
  onCleared: () => void;
  isCleared: boolean;
}

/** The card's face, with `scratches`, an SVG path, rubbed out of it. */
export function Foil({ scratches }: { scratches?: string }): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.foil]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Mask id={`${id}left`}>
            <Rect width="100%" height="100%" fill={fixedColors.white} />
            {scratches ? (
              <Path
                d={scratches}
                fill="none"
                stroke={fixedColors.black}
                strokeWidth={SCRATCH_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ) : null}
          </Mask>
        </Defs>
        <G mask={`url(#${id}left)`}>
          <Gold />
          <Text {...PRINT} y="49%" fontSize={typography.pageTitle.fontSize}>
            Scratch to win
          </Text>
          <Text {...PRINT} y="63%" fontSize={typography.control.fontSize}>
            {TOP_PRIZE}
          </Text>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ foil: { pointerEvents: 'none', userSelect: 'none' } });
