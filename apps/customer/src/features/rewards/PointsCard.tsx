import { countOf } from '@hantar/core';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useShowTab } from '../../components/use-show-tab.ts';
import { useMe } from '../../services/data/account.ts';
import { Card, IconBadge, ListRow, Pill } from '../../ui/index.ts';
import { nextTierLine } from './tier-words.ts';

const TIER_TONES = { Bronze: 'orange', Silver: 'neutral', Gold: 'amber' } as const;

/** The balance and tier, which opens Rewards. */
export function PointsCard(): ReactElement | null {
  const showTab = useShowTab();
  const me = useMe().data;
  if (!me) return null;
  const tone = TIER_TONES[me.tier];
  return (
    <Card testID="points-card" onPress={() => showTab('Rewards')}>
      <ListRow
        leading={<IconBadge icon={Award} tone={tone} />}
        title={countOf(me.pointsBalance, 'point')}
        caption={nextTierLine(me.lifetimePoints)}
        trailing={<Pill label={me.tier} tone={tone} />}
      />
    </Card>
  );
}
