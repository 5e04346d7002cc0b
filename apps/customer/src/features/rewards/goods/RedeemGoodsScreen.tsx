import { api, countOf, type Reward, type User } from '@hantar/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../app/routes.ts';
import { Page } from '../../../components/Page.tsx';
import { QueryState } from '../../../components/QueryState.tsx';
import { useMe } from '../../../services/data/account.ts';
import { useApi } from '../../../services/data/queries.ts';
import { EmptyState, Text } from '../../../ui/index.ts';
import { useRedeem } from '../catalogue/use-redeem.ts';
import { ShippingForm } from './ShippingForm.tsx';

export function RedeemGoodsScreen({ route }: ScreenProps<'RedeemGoods'>): ReactElement {
  const me = useMe();
  const catalogue = useApi(api.rewards.list);
  const reward = catalogue.data?.items.find(
    ({ id, kind }) => kind === 'merch' && id === route.params.rewardId,
  );
  if (reward && me.data) return <Redeeming reward={reward} me={me.data} />;
  return (
    <Page title="Merchandise">
      <QueryState<unknown> query={reward ? me : catalogue}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="No longer offered"
            message="See what else there is in Rewards."
          />
        )}
      </QueryState>
    </Page>
  );
}

function Redeeming({ reward, me }: { reward: Reward; me: User }): ReactElement {
  const [isDone, setDone] = useState(false);
  const { redeem, ...progress } = useRedeem(reward, () => setDone(true));
  return (
    <ShippingForm
      {...progress}
      title={reward.title}
      start={{ contactName: me.name, contactPhone: me.phone ?? undefined }}
      submitLabel={`Spend ${countOf(reward.costPoints, 'point')}`}
      onSubmit={redeem}
      isDone={isDone}
    >
      <Text variant="caption">
        Until it is sent, you can change the address or cancel, in Your rewards.
      </Text>
    </ShippingForm>
  );
}
