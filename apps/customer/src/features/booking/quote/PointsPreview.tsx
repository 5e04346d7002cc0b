import { countOf, formatMultiplier, pointsFor } from '@hantar/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useMe } from '../../../services/data/account.ts';
import { Card, IconBadge, ListRow } from '../../../ui/index.ts';

export function PointsPreview({ totalCents }: { totalCents: number }): ReactElement | null {
  const tier = useMe().data?.tier;
  if (!tier) return null;
  const points = pointsFor(totalCents, tier);
  return (
    <Card variant="inset" padding="md">
      <ListRow
        leading={<IconBadge icon={Sparkles} tone="orange" />}
        title={`You will earn ${points > 0 ? countOf(points, 'point') : 'a scratch card'}`}
        caption={
          points > 0
            ? `${tier} ${formatMultiplier(tier)}, plus a scratch card`
            : 'Points are earned on what you pay'
        }
      />
    </Card>
  );
}
