import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Mask, Path, Rect, Stop, Text } from 'react-native-svg';
import { fixedColors, lightColors, typography } from '../../../theme/index.ts';

export const SCRATCH_WIDTH = 44;

export interface FoilProps {
  /** A finger has touched the foil. */
  onStart: () => void;
  /** Enough has been scratched off. */
  onCleared: () => void;
  isCleared: boolean;
}

/** Silver in both schemes, with `scratches`, an SVG path, rubbed out of it. */
export function Foil({ scratches }: { scratches?: string }): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.foil]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`${id}sheen`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={lightColors.map.travelled} />
            <Stop offset="0.5" stopColor={lightColors.pressed} />
            <Stop offset="1" stopColor={lightColors.map.travelled} />
          </LinearGradient>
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
          <Rect width="100%" height="100%" fill={`url(#${id}sheen)`} />
          <Text
            x="50%"
            y="53%"
            textAnchor="middle"
            fill={lightColors.textStrong}
            fontFamily="sans-serif"
            fontSize={typography.section.fontSize}
            fontWeight={typography.section.fontWeight}
          >
            Scratch here
          </Text>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ foil: { pointerEvents: 'none', userSelect: 'none' } });
