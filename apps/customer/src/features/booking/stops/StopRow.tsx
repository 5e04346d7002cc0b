import { stopName, type Arrival } from '@hantar/core';
import type { ReactElement, ReactNode } from 'react';
import { StopBadge } from '../../../components/StopBadge.tsx';
import { makeStyles, radius, sizes, space } from '../../../theme/index.ts';
import { Row, Stack, Text, Touchable } from '../../../ui/index.ts';
import { contactCaption } from '../../../components/captions.ts';
import { stopProblem } from '../draft/checks.ts';
import type { DraftStop } from '../draft/draft.ts';
import { ArrivalTime, spokenArrival } from '../time/ArrivalTime.tsx';
import { deliveryCaption, RETURN_TITLE } from './wording.ts';

interface StopRowProps {
  seq: number;
  /** Without one, the row asks for it. */
  stop?: DraftStop | null;
  /** The caption of a row that has no stop yet. */
  hint?: string;
  isReturn?: boolean;
  arrival?: Arrival;
  onPress: () => void;
  /** A control of its own, beside the row. */
  trailing?: ReactNode;
}

export function StopRow({
  seq,
  stop,
  hint,
  isReturn,
  arrival,
  onPress,
  trailing,
}: StopRowProps): ReactElement {
  const styles = useStyles();
  const prompt = seq === 0 ? 'Where do we collect?' : 'Where is it going?';
  const title = isReturn ? RETURN_TITLE : (stop?.line ?? prompt);
  const delivery = stop && deliveryCaption(stop);
  const caption = stop ? contactCaption(stop) : hint;
  const problem = stop && stopProblem(stop);
  return (
    <Row gap="none">
      <Touchable
        testID="stop-row"
        aria-label={[
          stopName(seq),
          title,
          caption,
          delivery,
          arrival && spokenArrival(arrival),
          problem,
        ]
          .filter(Boolean)
          .join(', ')}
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
          {delivery ? (
            <Text variant="caption" tone="neutral" numberOfLines={2}>
              {delivery}
            </Text>
          ) : null}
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
        <ArrivalTime arrival={arrival} />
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
