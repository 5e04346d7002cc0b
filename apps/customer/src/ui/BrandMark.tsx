import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/index.ts';

interface BrandMarkProps {
  size?: number;
}

/** A parcel. `public/icon.svg` is the same drawing. */
export function BrandMark({ size = 56 }: BrandMarkProps): ReactElement {
  const { red } = useTheme().colors;
  return (
    <View accessible role="img" aria-label="Hantar">
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={red.fill} />
        <Path
          d="M32 14l16 9v18l-16 9-16-9V23zM16 23l16 9 16-9M32 32v18"
          fill="none"
          stroke={red.onFill}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
