import { MAX_ORDER_SEARCH, ORDER_TABS, type OrderTab } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OrderCard } from '../../components/OrderCard.tsx';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { usePullToRefresh } from '../../components/use-pull-to-refresh.ts';
import { useSettled } from '../../components/use-settled.ts';
import { useOrderSearch, type OrderList } from '../../services/data/orders.ts';
import { useOnline } from '../../services/server/connection.ts';
import { space } from '../../theme/index.ts';
import { Button, EmptyState, Loading, RoundButton, SearchField, Segments } from '../../ui/index.ts';
import { useStartBooking } from '../booking/start-booking.ts';
import { OrderNote } from './OrderNote.tsx';
import { useOrders } from './use-orders.ts';

const SEARCH_PAUSE_MS = 250;
const TAB_NAMES = { active: 'Active', scheduled: 'Scheduled', past: 'Past' };

const EMPTY_STATES = {
  active: {
    icon: Package,
    title: 'No active orders',
    message: 'Book a delivery, and follow it here from payment to the last drop-off.',
  },
  scheduled: {
    icon: CalendarClock,
    title: 'Nothing scheduled',
    message: 'You can book a delivery up to 14 days ahead.',
  },
  past: {
    icon: PackageCheck,
    title: 'No past orders',
    message: 'Finished deliveries stay here, with their receipts and proof photos.',
  },
};

export function OrdersScreen(): ReactElement {
  const [tab, setTab] = useState<OrderTab>('active');
  const [typed, setTyped] = useState('');
  const sought = useSettled(typed.trim(), SEARCH_PAUSE_MS);
  const navigation = useNavigation();
  const online = useOnline();
  const startBooking = useStartBooking();
  const lists = {
    active: useOrders('active'),
    scheduled: useOrders('scheduled'),
    past: useOrders('past'),
  };

  function labelOf(value: OrderTab): string {
    const { data = [], hasNextPage } = lists[value];
    if (value === 'past' || data.length === 0) return TAB_NAMES[value];
    return `${TAB_NAMES[value]} (${data.length}${hasNextPage ? '+' : ''})`;
  }

  return (
    <Page
      root
      title="Orders"
      scroll={false}
      offlineNote="These orders are saved on this device. Booking needs a connection."
      actions={
        <>
          <RoundButton
            icon={ReceiptText}
            label="Monthly total"
            onPress={() => navigation.navigate('Statement')}
          />
          <Button
            small
            label="Book"
            disabled={!online}
            onPress={() => startBooking({ type: tab === 'scheduled' ? 'scheduled' : 'now' })}
          />
        </>
      }
    >
      <SearchField
        label="Search orders"
        placeholder="Reference, name, phone or address"
        maxLength={MAX_ORDER_SEARCH}
        value={typed}
        onChangeText={setTyped}
      />
      {typed && sought ? (
        <FoundOrders text={sought} />
      ) : (
        <>
          <Segments
            tabs
            label="Orders"
            options={ORDER_TABS.map((value) => ({ value, label: labelOf(value) }))}
            value={tab}
            onChange={setTab}
          />
          <QueryState query={lists[tab]} empty={<EmptyState {...EMPTY_STATES[tab]} />}>
            {() => <OrderCards key={tab} orders={lists[tab]} />}
          </QueryState>
        </>
      )}
    </Page>
  );
}

function FoundOrders({ text }: { text: string }): ReactElement {
  const found = useOrderSearch(text);
  const hint = 'Try an order’s reference, or a stop’s contact, phone number or address.';
  return (
    <QueryState
      query={found}
      empty={<EmptyState icon={SearchX} title="No order matches" message={hint} />}
    >
      {() => <OrderCards key={text} orders={found} />}
    </QueryState>
  );
}

function OrderCards({ orders }: { orders: OrderList }): ReactElement {
  const navigation = useNavigation();
  const pull = usePullToRefresh(orders.refetch);
  return (
    <FlashList
      {...pull}
      testID="order-list"
      data={orders.data}
      keyboardShouldPersistTaps="handled"
      keyExtractor={(order) => order.id}
      // A new order should come into view at the top, and not be held above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={orders.loadMore}
      ListFooterComponent={orders.isFetchingNextPage ? <Loading /> : null}
      renderItem={({ item: order }) => (
        <View style={styles.item}>
          <OrderCard
            order={order}
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          >
            <OrderNote order={order} />
          </OrderCard>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.md } });
