import type { ReactElement } from 'react';
import { Card, Stack, Text } from '../../ui/index.ts';

interface TermsProps {
  title: string;
  terms: readonly { topic: string; text: string }[];
}

export function Terms({ title, terms }: TermsProps): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="overline" heading>
        {title}
      </Text>
      <Card variant="inset" gap="md">
        {terms.map(({ topic, text }) => (
          <Stack key={topic} gap="xxs">
            <Text variant="label">{topic}</Text>
            <Text variant="caption" tone="strong">
              {text}
            </Text>
          </Stack>
        ))}
      </Card>
    </Stack>
  );
}
