import { epochOf, formatCountdown, SEARCH_LIMIT, SECOND } from '@hantar/core';
import type { ReactElement } from 'react';
import { useNow } from '../../services/server/clock.ts';
import { Progress, Stack, Text } from '../../ui/index.ts';

export function SearchCountdown({ startedAt }: { startedAt: string }): ReactElement {
  const elapsed = Math.max(0, useNow(SECOND) - epochOf(startedAt));
  return (
    <Stack gap="sm">
      <Progress label="Time spent searching" value={elapsed / SEARCH_LIMIT} />
      <Text variant="caption">
        <Text variant="label" tabular>
          {formatCountdown(SEARCH_LIMIT - elapsed)} left.
        </Text>{' '}
        If nobody takes it, you get a full refund.
      </Text>
    </Stack>
  );
}
