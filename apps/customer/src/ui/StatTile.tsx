import type { ReactElement } from 'react';
import { Card } from './Card.tsx';
import type { IconComponent } from './Icon.tsx';
import { IconBadge } from './IconBadge.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

interface StatTileProps {
  value: string | number;
  label: string;
  icon?: IconComponent;
  testID?: string;
}

/** Tiles share the width of the Row that holds them. */
export function StatTile({ value, label, icon, testID }: StatTileProps): ReactElement {
  return (
    <Card grow padding="sm" testID={testID}>
      <Stack accessible gap="xxs" align="center">
        {icon && <IconBadge icon={icon} size={28} round />}
        <Text variant="price" align="center" tabular>
          {value}
        </Text>
        <Text variant="small" align="center">
          {label}
        </Text>
      </Stack>
    </Card>
  );
}
