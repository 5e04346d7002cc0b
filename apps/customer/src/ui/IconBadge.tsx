import type { ReactElement } from 'react';
import { radius, useTheme, type Tone } from '../theme/index.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { Stack } from './Stack.tsx';

interface IconBadgeProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  /** A disc rather than a rounded square. */
  round?: boolean;
  /** The tone's solid fill rather than its tint. */
  filled?: boolean;
}

export function IconBadge({
  icon,
  tone = 'neutral',
  size = 40,
  round,
  filled,
}: IconBadgeProps): ReactElement {
  const { fill, onFill, tint, text } = useTheme().colors[tone];
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: round ? radius.pill : size / 4,
        backgroundColor: filled ? fill : tint,
      }}
    >
      <Icon icon={icon} size={Math.round(size / 2)} color={filled ? onFill : text} />
    </Stack>
  );
}
