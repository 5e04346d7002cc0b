import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { fixedColors, useTheme } from '../../theme/index.ts';

const WIDTH = 340;
const HEIGHT = 250;

/** City blocks, as x, y, width and height. The gaps between them are the streets. */
const BLOCKS = [
  [0, 34, 62, 58],
  [78, 8, 84, 84],
  [178, 8, 74, 36],
  [178, 60, 74, 32],
  [268, 60, 72, 100],
  [14, 108, 48, 92],
  [78, 108, 84, 36],
  [78, 160, 84, 40],
  [178, 108, 74, 92],
  [268, 176, 50, 50],
  [78, 216, 124, 34],
] as const;

const TRAVELLED = 'M28 208H58Q70 208 70 196V164Q70 152 82 152H158Q170 152 170 140V126';
const AHEAD = 'M170 126V112Q170 100 182 100H248Q260 100 260 88V64Q260 52 272 52H304';

/** A parcel on its way through the streets, from a green pickup to a red drop-off. */
export function WelcomeArt(): ReactElement {
  const { colors } = useTheme();
  const { white } = fixedColors;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        {BLOCKS.map(([x, y, width, height]) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={width}
            height={height}
            rx={10}
            fill={colors.soft}
          />
        ))}
        <G fill="none" strokeWidth={5} strokeLinecap="round">
          <Path d={TRAVELLED} stroke={colors.red.fill} />
          <Path d={AHEAD} stroke={colors.textSecondary} strokeDasharray="0.1 11" />
        </G>
        <G stroke={white} strokeWidth={3}>
          <Circle cx={28} cy={208} r={10} fill={colors.green.fill} />
          <Path
            d="M304 52C296 42 288 34 288 24a16 16 0 0 1 32 0c0 10-8 18-16 28z"
            fill={colors.red.fill}
            strokeLinejoin="round"
          />
        </G>
        <Circle cx={304} cy={24} r={5} fill={white} />
        <Circle cx={170} cy={140} r={38} fill={colors.red.fill} opacity={0.2} />
        <Circle cx={170} cy={140} r={26} fill={white} />
        <Path
          d="M170 126l12 7v14l-12 7-12-7v-14zM158 133l12 7 12-7M170 140v14"
          fill="none"
          stroke={colors.red.fill}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes what room the words leave, so a small phone gets a smaller picture.
  frame: { flexGrow: 1, minHeight: HEIGHT / 3 },
});
