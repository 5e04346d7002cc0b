import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useMeta } from '../services/data/meta.ts';
import { iconSize } from '../theme/index.ts';
import { Card, Icon, Row, Stack, Text } from '../ui/index.ts';

/** What a price includes and what it does not, in the operator's words. */
export function PriceCover(): ReactElement | null {
  const { includes = [], excludes = [] } = useMeta().data ?? {};
  const groups = [
    { title: 'Included', lines: includes, icon: Check, tone: 'green' } as const,
    { title: 'Not included', lines: excludes, icon: X, tone: 'secondary' } as const,
  ].filter(({ lines }) => lines.length > 0);
  if (groups.length === 0) return null;
  return (
    <Card variant="inset" gap="md" testID="cover">
      {groups.map(({ title, lines, icon, tone }) => (
        <Stack key={title} gap="xs">
          <Text variant="overline">{title}</Text>
          {lines.map((line) => (
            <Row key={line} gap="sm">
              <Icon icon={icon} size={iconSize.inline} tone={tone} />
              <Text variant="caption" tone="strong">
                {line}
              </Text>
            </Row>
          ))}
        </Stack>
      ))}
    </Card>
  );
}
