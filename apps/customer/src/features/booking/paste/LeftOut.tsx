import type { ReactElement } from 'react';
import { Button, Card, ListRow, Text } from '../../../ui/index.ts';
import { tidySource, titleOf } from './review.ts';
import { includeRow, usePastedList } from './store.ts';

/** All of a list that is not among its stops. */
export function LeftOut(): ReactElement {
  const setAside = usePastedList((list) => list.setAside);
  const headings = usePastedList((list) => list.headings);
  return (
    <>
      {setAside.length > 0 && (
        <Card variant="inset" padding="md" gap="sm">
          <Text variant="overline" heading>
            Set aside
          </Text>
          {setAside.map(({ heading, row }) => (
            <ListRow
              key={row.id}
              title={heading}
              caption={titleOf(row)}
              trailing={
                <Button
                  small
                  variant="outline"
                  label="Include"
                  aria-label={`Include ${heading}`}
                  onPress={() => includeRow(row)}
                />
              }
            />
          ))}
        </Card>
      )}
      {headings.length > 0 && (
        <Card variant="inset" padding="md" gap="xs">
          <Text variant="overline" heading>
            Not read as stops
          </Text>
          <Text variant="caption" tone="strong" selectable>
            {headings.map(tidySource).join('\n')}
          </Text>
        </Card>
      )}
    </>
  );
}
