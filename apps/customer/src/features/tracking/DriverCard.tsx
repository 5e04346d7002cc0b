import { formatPhone, VEHICLE_NAMES, type Driver } from '@hantar/core';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsDemo } from '../../services/data/meta.ts';
import { openDialler } from '../../services/device/contact.ts';
import { makeStyles, radius, space } from '../../theme/index.ts';
import { Avatar, Card, RoundButton, Row, showToast, Stack, Text } from '../../ui/index.ts';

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
      <Row>
        <Avatar name={driver.name} />
        <Stack grow gap="xs">
          <Text variant="control">{driver.name}</Text>
          <Row wrap gap="sm">
            <View style={styles.plate}>
              <Text variant="control">{driver.plate}</Text>
            </View>
            <Text variant="caption">{VEHICLE_NAMES[driver.vehicle] + pace}</Text>
          </Row>
        </Stack>
        {phone ? (
          <RoundButton icon={Phone} label="Call the driver" onPress={() => dial(phone)} />
        ) : null}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.neutral.tint,
  },
}));
