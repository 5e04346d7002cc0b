import { formatDateTime, MINUTE, PICKUP_ALLOWANCE, type Instant } from '@hantar/core';
import type { ReactElement } from 'react';
import { unbroken } from '../../../components/captions.ts';
import { Text } from '../../../ui/index.ts';

/** What the arrival times assume. */
export function TimesNote({ slot }: { slot: Instant | null }): ReactElement {
  return (
    <Text variant="small">
      {slot === null
        ? `Estimates allow ${PICKUP_ALLOWANCE / MINUTE} min to find a driver and reach the pickup.`
        : `Times are estimates, for a pickup on ${unbroken(formatDateTime(slot))}.`}
    </Text>
  );
}
