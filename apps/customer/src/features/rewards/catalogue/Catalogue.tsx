import { api, SECOND, type Reward } from '@hantar/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { QueryState } from '../../../components/QueryState.tsx';
import { refresh } from '../../../services/data/cache.ts';
import { useApi } from '../../../services/data/queries.ts';
import { Row, Segments } from '../../../ui/index.ts';
import { useSpender } from '../use-spending.ts';
import { RewardTile } from './RewardTile.tsx';

const KINDS = [
  { value: 'discount', label: 'Discounts' },
  { value: 'merch', label: 'Merchandise' },
] as const;

/** Other customers move the stock, and no socket tells of that. */
const STOCK_INTERVAL = 10 * SECOND;

interface CatalogueProps {
  balance: number;
  /** For a voucher to confirm, or anything out of reach to explain. */
  onChoose: (reward: Reward) => void;
}

export function Catalogue({ balance, onChoose }: CatalogueProps): ReactElement {
  const { navigate } = useNavigation();
  const spender = useSpender(balance);
  const [kind, setKind] = useState<Reward['kind']>('discount');
  const showsStock = useIsFocused() && kind === 'merch';
  const catalogue = useApi(api.rewards.list, {}, { refetchInterval: showsStock && STOCK_INTERVAL });
  useEffect(() => {
    if (showsStock) refresh(api.rewards.list);
  }, [showsStock]);

  function choose(reward: Reward): void {
    if (kind === 'merch' && reward.costPoints <= balance)
      navigate('RedeemGoods', { rewardId: reward.id });
    else onChoose(reward);
  }

  return (
    <QueryState query={catalogue}>
      {({ items }) => (
        <>
          {items.some((reward) => reward.kind !== kind) && (
            <Segments tabs label="Catalogue" options={KINDS} value={kind} onChange={setKind} />
          )}
          <Row wrap align="stretch">
            {items
              .filter((reward) => reward.kind === kind)
              .map((reward, index, { length }) => (
                <RewardTile
                  key={reward.id}
                  reward={reward}
                  spender={spender}
                  isAlone={index === length - 1 && index % 2 === 0}
                  onRedeem={() => choose(reward)}
                />
              ))}
          </Row>
        </>
      )}
    </QueryState>
  );
}
