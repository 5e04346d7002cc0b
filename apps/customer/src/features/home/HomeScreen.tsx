import { MINUTE } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { DemoLabel } from '../../components/DemoLabel.tsx';
import { Page } from '../../components/Page.tsx';
import { usePullToRefresh } from '../../components/use-pull-to-refresh.ts';
import { queryClient } from '../../services/data/cache.ts';
import { useNow } from '../../services/server/clock.ts';
import { makeStyles, radius, sizes, space } from '../../theme/index.ts';
import { Icon, Row, Text, Touchable } from '../../ui/index.ts';
import { NotificationsButton } from '../notifications/NotificationsButton.tsx';
import { PointsCard } from '../rewards/PointsCard.tsx';
import { ReferralPromise } from '../referral/ReferralPromise.tsx';
import { BookingActions } from './BookingActions.tsx';
import { greetingAt } from './greeting.ts';
import { HomeOrders } from './HomeOrders.tsx';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const pull = usePullToRefresh(() =>
    queryClient.refetchQueries({ queryKey: ['GET'], type: 'active' }),
  );
  return (
    <Page
      {...pull}
      root
      title={greetingAt(useNow(MINUTE))}
      caption="Where is it going today?"
      actions={<NotificationsButton />}
      offlineNote="Booking needs a connection."
    >
      <Touchable onPress={() => navigation.navigate('Calculator')} style={styles.priceBar}>
        <Icon icon={Calculator} tone="strong" />
        <Text variant="bodyStrong" tone="strong">
          Check a price
        </Text>
      </Touchable>
      <BookingActions />
      <ReferralPromise />
      <HomeOrders />
      <PointsCard />
      <Row justify="center">
        <DemoLabel />
      </Row>
    </Page>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  priceBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.soft,
  },
}));
