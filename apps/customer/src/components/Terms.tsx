import type { ReactElement } from 'react';
import { Card, IconBadge, Row, Stack, Text, type IconComponent } from '../ui/index.ts';

interface TermsProps {
  title: string;
  terms: readonly { topic: string; text: string; icon?: IconComponent }[];
}

export function Terms({ title, terms }: TermsProps): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="overline" heading>
        {title}
      </Text>
      <Card variant="inset" gap="md">
        {terms.map(({ topic, text, icon }) => (
          <Row key={topic} align="flex-start">
            {icon && <IconBadge icon={icon} tone="red" size={36} round />}
            <Stack grow gap="xxs">
              <Text variant="label">{topic}</Text>
              <Text variant="caption" tone="strong">
                {text}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </Stack>
  );
}
