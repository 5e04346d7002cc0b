import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { iconSize, useTheme } from '../theme/index.ts';
import { inkColor, type Ink } from './ink.ts';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: Ink;
  /** A theme colour, for an icon on a fill or a tint. */
  color?: string;
}

/** Decoration only: the text or label beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = iconSize.control,
  tone = 'neutral',
  color,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? inkColor(colors, tone)} />
    </View>
  );
}
