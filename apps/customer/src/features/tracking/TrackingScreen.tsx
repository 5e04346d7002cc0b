import { api, isRefusal, type Order } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { TripMap } from '../../components/TripMap.tsx';
import { useApproach, useDriverFeed } from '../../components/use-live-driver.ts';
import { usePhase } from '../../components/use-phase.ts';
import { useOrder } from '../../services/data/orders.ts';
import { useApi } from '../../services/data/queries.ts';
import { useCloseWatch } from '../../services/server/socket.ts';
import { useIsWide } from '../../theme/index.ts';
import { MapSheet } from './MapSheet';
import { FIRST_REST } from './sheet-layout.ts';
import { SheetBody } from './SheetBody.tsx';
import { SheetHeading } from './SheetHeading.tsx';
import { SidePanel } from './SidePanel.tsx';
import { TopBar } from './TopBar.tsx';
import { useMapInsets } from './use-map-insets.ts';

export function TrackingScreen({ route }: ScreenProps<'Tracking'>): ReactElement {
  const order = useOrder(route.params.orderId);
  if (order.data && !isRefusal(order.error, 'not_found')) {
    return <Tracking key={order.data.id} order={order.data} />;
  }
  return (
    <Page title="Tracking">
      <QueryState query={order}>{() => null}</QueryState>
    </Page>
  );
}

function Tracking({ order }: { order: Order }): ReactElement {
  useCloseWatch();
  const phase = usePhase(order);
  const legs = useApi(api.orders.route, { params: { id: order.id } }).data?.legs;
  const { approach } = useApproach(order);
  const driver = useDriverFeed(order);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const isWide = useIsWide();
  const Details = isWide ? SidePanel : MapSheet;
  const [rest, setRest] = useState(FIRST_REST);
  const insets = useMapInsets(height, rest);

  return (
    <View
      testID="tracking-screen"
      style={[styles.screen, isWide && styles.wide]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      <View style={styles.screen}>
        <TripMap
          variant="tracking"
          interactive
          stops={order.stops}
          legs={legs}
          approach={approach}
          driver={driver}
          vehicle={order.vehicle}
          searching={phase.kind === 'searching'}
          insets={insets}
          style={StyleSheet.absoluteFill}
        />
        <TopBar order={order} phase={phase} />
      </View>
      <Details
        height={height}
        rest={rest}
        onRest={setRest}
        header={<SheetHeading order={order} phase={phase} />}
      >
        <SheetBody order={order} phase={phase} />
      </Details>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  wide: { flexDirection: 'row' },
});
