import type { ReceiptWording } from '@hantar/core';
import { Fragment, type ReactElement } from 'react';
import { BrandMark, Card, Divider, ListRow, Stack, SummaryLine, Text } from '../../../ui/index.ts';

export function ReceiptPaper({ operatorName, subject, sections }: ReceiptWording): ReactElement {
  return (
    <Card gap="lg">
      <ListRow leading={<BrandMark size={40} />} title={operatorName} caption={subject} />
      {sections.map(({ title, lines, isWordy }) => (
        <Fragment key={title}>
          <Divider />
          <Stack gap="sm">
            <Text variant="overline" heading>
              {title}
            </Text>
            {lines.map((line, index) =>
              isWordy ? (
                <Stack key={index} gap="none">
                  <Text variant="caption">{line.label}</Text>
                  <Text variant="bodyStrong">{line.value}</Text>
                </Stack>
              ) : (
                <SummaryLine key={index} {...line} />
              ),
            )}
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}
