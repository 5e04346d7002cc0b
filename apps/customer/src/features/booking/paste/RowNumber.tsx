import type { ReactElement } from 'react';
import { radius, useTheme, type Tone } from '../../../theme/index.ts';
import { Stack, Text } from '../../../ui/index.ts';

const SIZE = 28;

interface RowNumberProps {
  number: number;
  tone?: Tone;
}

/** A row's place in the pasted list. It is square, so as not to be taken for a stop's number. */
export function RowNumber({ number, tone = 'neutral' }: RowNumberProps): ReactElement {
  const { tint, onTint } = useTheme().colors[tone];
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        minWidth: SIZE,
        height: SIZE,
        borderRadius: radius.thumbnail,
        backgroundColor: tint,
      }}
    >
      <Text variant="smallStrong" color={onTint} allowFontScaling={false}>
        {number}
      </Text>
    </Stack>
  );
}
