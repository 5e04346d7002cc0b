import { Children, type ReactElement } from 'react';
import { useIsCramped } from '../theme/index.ts';
import { Stack, type StackProps } from './Stack.tsx';

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Gives each child a line of its own when large text leaves too little room. */
  stacks?: boolean;
}

export function Row({ stacks, ...row }: RowProps): ReactElement {
  return stacks ? <StackingRow {...row} /> : <PlainRow {...row} />;
}

function PlainRow({ align = 'center', wrap, style, ...rest }: RowProps): ReactElement {
  return (
    <Stack
      {...rest}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

function StackingRow({ wrap, ...row }: RowProps): ReactElement {
  if (!useIsCramped()) return <PlainRow {...row} wrap={wrap} />;
  return (
    <Stack {...row} gap="sm" align="stretch">
      {/* A child that grows still fills the width, rather than the height. */}
      {Children.map(row.children, (child) => child && <PlainRow>{child}</PlainRow>)}
    </Stack>
  );
}
