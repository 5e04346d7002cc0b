/** The ways into changing an order, for the screens that show one. */
import {
  changeScope,
  formatMoney,
  formatTime,
  type ChangeScope,
  type Order,
  type Stop,
  stopName,
} from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMeta } from '../../services/data/meta.ts';
import { iconSize, sizes, space } from '../../theme/index.ts';
import { Banner, Icon, LinkRow, MenuGroup, Stack, Touchable } from '../../ui/index.ts';
import { isSamePlan } from './differences.ts';
import { DiscardButton } from './DiscardButton.tsx';
import { draftOf } from './plan.ts';
import { useChangeDraft } from './store.ts';

const CAPTIONS = {
  everything: 'Stops, time or vehicle',
  drops: 'Add, move or remove drop-offs until pickup',
  contacts: 'A contact, unit or note',
};

function useScope({ status, stops, isPaused }: Order): ChangeScope {
  const fleet = useMeta().data?.features;
  const hasStopsAhead = stops.some((stop) => stop.status === 'pending');
  return fleet && hasStopsAhead && !isPaused ? changeScope(status, fleet) : 'nothing';
}

export function ChangeOrderRow({ order }: { order: Order }): ReactElement | null {
  const navigation = useNavigation();
  const scope = useScope(order);
  if (scope === 'nothing') return null;
  return (
    <MenuGroup>
      <LinkRow
        icon={Pencil}
        title="Change order"
        caption={CAPTIONS[scope]}
        onPress={() => navigation.navigate('ChangeOrder', { orderId: order.id, screen: 'Stops' })}
      />
    </MenuGroup>
  );
}

export function ChangeStopButton({
  order,
  stop,
}: {
  order: Order;
  stop: Stop;
}): ReactElement | null {
  const navigation = useNavigation();
  if (useScope(order) === 'nothing' || stop.status !== 'pending') return null;
  const step = { screen: 'StopDetails', params: { stopId: stop.id } } as const;
  return (
    <Touchable
      style={styles.pencil}
      aria-label={`Change ${stopName(stop.seq).toLowerCase()}`}
      onPress={() => navigation.navigate('ChangeOrder', { orderId: order.id, ...step })}
    >
      <Icon icon={Pencil} size={iconSize.inline} tone="secondary" />
    </Touchable>
  );
}

/** Says when the order is not yet what the customer has asked for, or has typed. */
export function ChangeNotice({ order }: { order: Order }): ReactElement | null {
  const navigation = useNavigation();
  const store = useChangeDraft(order);
  const isEdited = useSyncExternalStore(
    store.subscribe,
    () => !isSamePlan(draftOf(order), store.getState()),
  );
  const review = (changeId?: string) => (): void =>
    navigation.navigate('ChangeOrder', {
      orderId: order.id,
      screen: 'Review',
      params: { changeId },
      initial: false,
    });

  if (order.isPaused) return null;
  const last = order.changes.at(-1);
  if (last?.status === 'pending') {
    return (
      <Stack gap="none">
        <Banner
          kind="warning"
          title="Your change is not paid yet"
          message={`Pay ${formatMoney(last.differenceCents)} by ${formatTime(last.payBy)}, or the order goes on as it was.`}
          action={{ label: 'Pay', onPress: review(last.id) }}
        />
        <DiscardButton order={order} />
      </Stack>
    );
  }
  return isEdited ? (
    <Banner
      kind="warning"
      title="Your change is not made yet"
      message="The order goes on as it is shown here."
      action={{ label: 'Review', onPress: review() }}
    />
  ) : null;
}

const styles = StyleSheet.create({
  // A full target that takes little of the row's width, level with its first line.
  pencil: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'flex-end',
    paddingTop: space.xxs,
    marginLeft: -2 * space.md,
  },
});
