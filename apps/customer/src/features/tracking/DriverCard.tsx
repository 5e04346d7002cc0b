import { VEHICLE_NAMES, type Driver } from '@hantar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsDemo } from '../../services/data/meta.ts';
import { makeStyles, radius, space } from '../../theme/index.ts';
import { Avatar, Card, ListRow, Text } from '../../ui/index.ts';

export function DriverCard({ driver }: { driver: Driver }): ReactElement {
  const styles = useStyles();
  const pace = useIsDemo() ? ' · sped up' : '';
  return (
    <Card padding="md" testID="driver-card">
      <ListRow
        title={driver.name}
        caption={VEHICLE_NAMES[driver.vehicle] + pace}
        leading={<Avatar name={driver.name} />}
        trailing={
          <View style={styles.plate}>
            <Text variant="control">{driver.plate}</Text>
          </View>
        }
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.neutral.tint,
  },
}));
