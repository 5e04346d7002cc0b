import { formatTotal, priceLines, type OrderType, type Price } from '@hantar/core';
import type { ReactElement } from 'react';
import { Divider, Stack, SummaryLine } from '../ui/index.ts';

interface PriceBreakdownProps {
  price: Price;
  type: OrderType;
  /** Also lists the charges that this trip does not incur, as a quote does. */
  everyLine?: boolean;
  /** Ends with the total, as "SGD 16.50". */
  total?: boolean;
}

/** A price's arithmetic, line by line. */
export function PriceBreakdown({
  price,
  type,
  everyLine,
  total,
}: PriceBreakdownProps): ReactElement {
  const lines = priceLines(price, type).filter((line) => everyLine || line.applies);
  return (
    <Stack>
      <Stack gap="sm">
        {lines.map(({ kind, label, amount, cents }) => (
          <SummaryLine
            key={kind}
            testID={`price-${kind}`}
            label={label}
            value={amount}
            tone={cents < 0 ? 'green' : undefined}
          />
        ))}
      </Stack>
      {total && (
        <>
          <Divider />
          <SummaryLine
            total
            testID="price-total"
            label="Total"
            value={formatTotal(price.totalCents)}
          />
        </>
      )}
    </Stack>
  );
}
