import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from '../theme/index.ts';

export interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout = {
    gap: gap === 'none' ? undefined : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}
