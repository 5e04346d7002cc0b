import { stopName } from '@hantar/core';
import type { ReactElement, ReactNode } from 'react';
import { StopBadge } from '../../../components/StopBadge.tsx';
import { makeStyles, radius, sizes, space } from '../../../theme/index.ts';
import { Row, Stack, Text, Touchable } from '../../../ui/index.ts';
import { contactCaption } from '../../../components/captions.ts';
import { stopProblem } from '../draft/checks.ts';
import type { DraftStop } from '../draft/draft.ts';

interface StopRowProps {
  seq: number;
  /** Without one, the row asks for it. */
  stop?: DraftStop | null;
  /** The caption of a row that has no stop yet. */
  hint?: string;
  onPress: () => void;
  /** A control of its own, beside the row. */
  trailing?: ReactNode;
}

export function StopRow({ seq, stop, hint, onPress, trailing }: StopRowProps): ReactElement {
  const styles = useStyles();
  const title = stop?.line ?? (seq === 0 ? 'Where do we collect?' : 'Where is it going?');
  const caption = stop ? contactCaption(stop) : hint;
  const problem = stop && stopProblem(stop);
  return (
    <Row gap="none">
      <Touchable
        testID="stop-row"
        aria-label={[stopName(seq), title, caption, problem].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.row, trailing ? styles.shortened : null]}
        pressedStyle={styles.pressed}
      >
        <StopBadge seq={seq} />
        <Stack grow gap="none">
          <Text variant="control" tone={stop ? 'neutral' : 'strong'} numberOfLines={2}>
            {title}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
          {stop?.note ? (
            <Text variant="caption" numberOfLines={1}>
              {stop.note}
            </Text>
          ) : null}
          {problem ? (
            <Text variant="label" tone="amber">
              {problem}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
      {trailing}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  shortened: { paddingRight: 0 },
  pressed: { backgroundColor: colors.soft },
}));
