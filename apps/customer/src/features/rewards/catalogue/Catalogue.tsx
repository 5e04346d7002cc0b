import { api, type Reward, type User } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { QueryState } from '../../../components/QueryState.tsx';
import { useApi } from '../../../services/data/queries.ts';
import { Row, Segments } from '../../../ui/index.ts';
import { RedeemDialog } from './RedeemDialog.tsx';
import { RewardTile } from './RewardTile.tsx';
import { ShippingSheet } from './ShippingSheet.tsx';

const KINDS = [
  { value: 'discount', label: 'Discounts' },
  { value: 'merch', label: 'Merchandise' },
] as const;

export function Catalogue({ me }: { me: User }): ReactElement {
  const [kind, setKind] = useState<Reward['kind']>('discount');
  const [choice, setChoice] = useState<{ reward: Reward; needsAddress: boolean }>();
  const close = (): void => setChoice(undefined);

  function choose(reward: Reward): void {
    const isAffordable = reward.costPoints <= me.pointsBalance;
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
              .map((reward, index, { length }) => (
                <RewardTile
                  key={reward.id}
                  reward={reward}
                  balance={me.pointsBalance}
                  isAlone={index === length - 1 && index % 2 === 0}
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
