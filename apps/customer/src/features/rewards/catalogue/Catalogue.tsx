import { api, countOf, formatCount, shortfallMessage, type Reward, type User } from '@hantar/core';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryState } from '../../../components/QueryState.tsx';
import { useOnline } from '../../../services/connection.ts';
import { useApi } from '../../../services/queries.ts';
import { Button, Card, Icon, Row, Segments, Stack, Text } from '../../../ui/index.ts';
import { RedeemDialog } from './RedeemDialog.tsx';
import { iconOf } from './reward-icons.ts';
import { ShippingSheet } from './ShippingSheet.tsx';

const KINDS = [
  { value: 'discount', label: 'Discounts' },
  { value: 'merch', label: 'Merchandise' },
] as const;

const LOW_STOCK = 20;

export function Catalogue({ me }: { me: User }): ReactElement {
  const [kind, setKind] = useState<Reward['kind']>('discount');
  const [choice, setChoice] = useState<{ reward: Reward; needsAddress: boolean }>();
  const close = (): void => setChoice(undefined);

  function choose(reward: Reward): void {
    const isAffordable = !shortfallMessage(reward, me.pointsBalance);
    setChoice({ reward, needsAddress: reward.kind === 'merch' && isAffordable });
  }

  const Confirmation = choice?.needsAddress ? ShippingSheet : RedeemDialog;
  return (
    <>
      <Segments tabs label="Catalogue" options={KINDS} value={kind} onChange={setKind} />
      <QueryState query={useApi(api.rewards.list)}>
        {({ items }) => (
          <Row wrap align="stretch">
            {items
              .filter((reward) => reward.kind === kind)
              .map((reward) => (
                <RewardTile
                  key={reward.id}
                  reward={reward}
                  balance={me.pointsBalance}
                  onRedeem={() => choose(reward)}
                />
              ))}
          </Row>
        )}
      </QueryState>
      {choice && <Confirmation reward={choice.reward} me={me} onClose={close} />}
    </>
  );
}

function availabilityOf({ stock, costPoints }: Reward, balance: number): string | undefined {
  if (stock === 0) return 'Out of stock';
  const notes = [
    balance < costPoints && `${formatCount(costPoints - balance)} to go`,
    stock !== null && stock <= LOW_STOCK && `${stock} left`,
  ];
  return notes.filter(Boolean).join(' · ');
}

interface RewardTileProps {
  reward: Reward;
  balance: number;
  onRedeem: () => void;
}

function RewardTile({ reward, balance, onRedeem }: RewardTileProps): ReactElement {
  const online = useOnline();
  const availability = availabilityOf(reward, balance);
  return (
    <Card style={styles.tile}>
      <Icon icon={reward.kind === 'discount' ? Ticket : iconOf(reward.id)} />
      <Stack gap="none" style={styles.text}>
        <Text variant={reward.kind === 'discount' ? 'price' : 'cardTitle'}>{reward.title}</Text>
        <Text variant="caption">{countOf(reward.costPoints, 'point')}</Text>
        {availability ? (
          <Text variant="smallStrong" tone="orange">
            {availability}
          </Text>
        ) : null}
      </Stack>
      <Button
        small
        variant={balance < reward.costPoints ? 'soft' : 'outline'}
        label="Redeem"
        aria-label={`Redeem ${reward.title}`}
        disabled={!online || reward.stock === 0}
        onPress={onRedeem}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  text: { flexGrow: 1 },
});
