import { countOf, type Order } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useShowTab } from '../../components/use-show-tab.ts';
import { Banner, Button, Card, IconBadge, ListRow } from '../../ui/index.ts';
import { useUnscratchedCards } from '../rewards/scratch/use-unscratched-cards.ts';

/** What a completed order earned, with its scratch card for as long as that is unscratched. */
export function EarnedRewards({ order }: { order: Order }): ReactElement | null {
  const navigation = useNavigation();
  const showTab = useShowTab();
  const card = useUnscratchedCards().find(({ orderId }) => orderId === order.id);
  const points = order.pointsEarned > 0 && countOf(order.pointsEarned, 'point');

  if (card) {
    return (
      <Card gap="md">
        <ListRow
          leading={<IconBadge icon={Sparkles} tone="red" />}
          title={`You earned ${points ? `${points} and ` : ''}a scratch card`}
          caption="It may hide more points, or a voucher."
        />
        <Button
          label="Scratch it now"
          onPress={() => navigation.navigate('ScratchCard', { cardId: card.id })}
        />
      </Card>
    );
  }
  if (!points) return null;
  return (
    <Banner
      kind="success"
      icon={Gift}
      message={`You earned ${points}.`}
      action={{
        label: 'See rewards',
        onPress: () => showTab('Rewards'),
      }}
    />
  );
}
