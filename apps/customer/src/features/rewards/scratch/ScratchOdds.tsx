import { prizeName, SCRATCH_ODDS } from '@hantar/core';
import type { ReactElement } from 'react';
import { Card, Stack, SummaryLine, Text } from '../../../ui/index.ts';

export function ScratchOdds(): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="overline" heading>
        Scratch card odds
      </Text>
      <Card variant="inset">
        {SCRATCH_ODDS.map((prize) => (
          <SummaryLine
            key={prizeName(prize)}
            label={prizeName(prize)}
            value={`${prize.percent}%`}
          />
        ))}
      </Card>
    </Stack>
  );
}
