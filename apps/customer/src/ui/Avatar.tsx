import type { ReactElement } from 'react';
import { radius, sizes, useTheme, type Tone } from '../theme/index.ts';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = sizes.target, tone = 'neutral' }: AvatarProps): ReactElement {
  const { fill, onFill } = useTheme().colors[tone];
  const [initial = ''] = name.trim();
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor: fill }}
    >
      <Text
        variant="price"
        color={onFill}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size / 2 }}
      >
        {initial.toUpperCase()}
      </Text>
    </Stack>
  );
}
