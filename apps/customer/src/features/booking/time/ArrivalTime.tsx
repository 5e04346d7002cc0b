import { formatDuration, formatTime, type Arrival } from '@hantar/core';
import type { ReactElement } from 'react';
import { Stack, Text } from '../../../ui/index.ts';

/** A shorter wait is within the error of the estimate. */
const NOTABLE_WAIT_SECONDS = 300;

function remarkOn({ lateSeconds, waitSeconds }: Arrival): string | undefined {
  // The time beside it drops its seconds, so this does too.
  if (lateSeconds > 0) return `${formatDuration(lateSeconds - (lateSeconds % 60))} late`;
  return waitSeconds >= NOTABLE_WAIT_SECONDS ? `${formatDuration(waitSeconds)} wait` : undefined;
}

export function spokenArrival(arrival: Arrival): string {
  return [`about ${formatTime(arrival.at)}`, remarkOn(arrival)].filter(Boolean).join(', ');
}

/** A stop's planned time, for the end of its row. */
export function ArrivalTime({ arrival }: { arrival: Arrival | undefined }): ReactElement | null {
  if (!arrival) return null;
  const tone = arrival.lateSeconds > 0 ? 'red' : undefined;
  const remark = remarkOn(arrival);
  return (
    <Stack gap="none" align="flex-end" testID="arrival">
      <Text variant="label" tone={tone} tabular maxFontSizeMultiplier={1.3}>
        {formatTime(arrival.at)}
      </Text>
      {remark && (
        <Text variant="small" tone={tone} maxFontSizeMultiplier={1.3}>
          {remark}
        </Text>
      )}
    </Stack>
  );
}
