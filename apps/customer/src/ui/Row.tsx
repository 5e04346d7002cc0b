import type { ReactElement } from 'react';
import { Stack, type StackProps } from './Stack.tsx';

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({ align = 'center', wrap, style, ...rest }: RowProps): ReactElement {
  return (
    <Stack
      {...rest}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
