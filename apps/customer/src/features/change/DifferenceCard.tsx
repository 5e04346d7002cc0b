import { formatMoney, formatTotal, type Quote } from '@hantar/core';
import type { ReactElement } from 'react';
import { Card, Divider, SummaryLine, Text } from '../../ui/index.ts';

function wordsFor(differenceCents: number): { label: string; note: string } {
  if (differenceCents > 0) {
    return { label: 'To pay', note: 'Until this is paid, the order goes on as it was.' };
  }
  return differenceCents < 0
    ? { label: 'Your refund', note: 'It goes back the way that you paid.' }
    : { label: 'To pay', note: 'This change is free.' };
}

/** The old total, the new one and what lies between them. */
export function DifferenceCard({ quote }: { quote: Quote }): ReactElement {
  const { totalCents, differenceCents = 0 } = quote;
  const { label, note } = wordsFor(differenceCents);
  return (
    <Card variant="inset" gap="sm" testID="change-total">
      <SummaryLine label="Paid so far" value={formatMoney(totalCents - differenceCents)} />
      <SummaryLine label="New total" value={formatMoney(totalCents)} />
      <Divider />
      <SummaryLine
        total
        label={label}
        value={formatTotal(Math.abs(differenceCents))}
        tone={differenceCents < 0 ? 'green' : undefined}
      />
      <Text variant="small">{note}</Text>
    </Card>
  );
}
