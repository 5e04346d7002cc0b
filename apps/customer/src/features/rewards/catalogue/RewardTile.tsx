import {
  awaitsDelivery,
  countOf,
  formatCount,
  redeemRefusal,
  type Reward,
  type Spender,
} from '@hantar/core';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../../services/server/connection.ts';
import { radius, useIsCramped } from '../../../theme/index.ts';
import { Button, Card, IconBadge, Row, Stack, Text } from '../../../ui/index.ts';
import { iconOf } from './reward-icons.ts';

const LOW_STOCK = 20;

function availabilityOf(reward: Reward, spender: Spender): string {
  const { stock, costPoints } = reward;
  const toGo = costPoints - spender.pointsBalance;
  if (stock === 0) return 'Out of stock';
  const notes = [
    toGo > 0
      ? `${formatCount(toGo)} to go`
      : awaitsDelivery(reward, spender) && 'After your first delivery',
    stock !== null && stock <= LOW_STOCK && `${stock} left`,
  ];
  return notes.filter(Boolean).join(' · ');
}

interface RewardTileProps {
  reward: Reward;
  spender: Spender;
  /** It has a line of the grid to itself. */
  isAlone: boolean;
  onRedeem: () => void;
}

export function RewardTile({ reward, spender, isAlone, onRedeem }: RewardTileProps): ReactElement {
  const online = useOnline();
  const isCramped = useIsCramped();
  const isVoucher = reward.kind === 'discount';
  const availability = availabilityOf(reward, spender);
  const Layout = isAlone && !isCramped ? Row : Stack;
  return (
    <Card style={[styles.tile, isCramped && styles.wide]}>
      <Layout style={styles.fill}>
        <IconBadge
          icon={isVoucher ? Ticket : iconOf(reward.id)}
          tone={isVoucher ? 'green' : 'blue'}
        />
        <Stack gap="none" style={styles.fill}>
          <Text variant={isVoucher ? 'price' : 'cardTitle'}>{reward.title}</Text>
          <Text variant="caption">{countOf(reward.costPoints, 'point')}</Text>
          {availability ? (
            <Text variant="smallStrong" tone="orange">
              {availability}
            </Text>
          ) : null}
        </Stack>
        <Button
          small
          variant={redeemRefusal(reward, spender) ? 'soft' : 'outline'}
          label="Redeem"
          aria-label={`Redeem ${reward.title}`}
          disabled={!online || reward.stock === 0}
          onPress={onRedeem}
        />
      </Layout>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', borderRadius: radius.tile },
  wide: { flexBasis: '100%' },
  fill: { flexGrow: 1, flexShrink: 1 },
});
