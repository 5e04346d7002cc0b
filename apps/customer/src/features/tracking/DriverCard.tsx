import { formatPhone, VEHICLE_NAMES, type Driver } from '@hantar/core';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsDemo } from '../../services/data/meta.ts';
import { openDialler } from '../../services/device/contact.ts';
import { makeStyles, radius, space } from '../../theme/index.ts';
import { Avatar, Card, ListRow, RoundButton, Row, showToast, Text } from '../../ui/index.ts';

function dial(phone: string): void {
  openDialler(phone).catch(() =>
    showToast({ message: `Call the driver on ${formatPhone(phone)}.` }),
  );
}

export function DriverCard({ driver }: { driver: Driver }): ReactElement {
  const styles = useStyles();
  const { phone } = driver;
  const pace = useIsDemo() ? ' · sped up' : '';
  return (
    <Card padding="md" testID="driver-card">
      <ListRow
        title={driver.name}
        caption={VEHICLE_NAMES[driver.vehicle] + pace}
        leading={<Avatar name={driver.name} />}
        trailing={
          <Row gap="sm">
            <View style={styles.plate}>
              <Text variant="control">{driver.plate}</Text>
            </View>
            {phone ? (
              <RoundButton icon={Phone} label="Call the driver" onPress={() => dial(phone)} />
            ) : null}
          </Row>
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
