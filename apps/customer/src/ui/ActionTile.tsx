import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useIsCramped, type Tone } from '../theme/index.ts';
import { Card } from './Card.tsx';
import type { IconComponent } from './Icon.tsx';
import { IconBadge } from './IconBadge.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

interface ActionTileProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  caption?: string;
  onPress: () => void;
  /** Either value makes the tile a radio. Put those in a ChoiceGroup. */
  selected?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** Tiles share the width of the Row that holds them, which should be one that `stacks`. */
export function ActionTile({
  icon,
  tone = 'red',
  title,
  caption,
  ...card
}: ActionTileProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Card {...card} grow gap="md" style={[styles.tile, isCramped && styles.wide]}>
      <IconBadge icon={icon} tone={tone} filled={card.selected} />
      <Stack gap="none" grow={isCramped}>
        <Text variant="cardTitle">{title}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tile },
  wide: { flexDirection: 'row', alignItems: 'center' },
});
