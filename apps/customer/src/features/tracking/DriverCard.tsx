import { VEHICLE_NAMES, type Driver } from '@hantar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme/index.ts';
import { Avatar, Card, ListRow, Text } from '../../ui/index.ts';

export function DriverCard({ driver }: { driver: Driver }): ReactElement {
  const styles = useStyles();
  return (
    <Card padding="md" testID="driver-card">
      <ListRow
        title={driver.name}
        caption={VEHICLE_NAMES[driver.vehicle]}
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
    maxWidth: '50%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.neutral.tint,
  },
}));
