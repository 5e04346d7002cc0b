import {
  countOf,
  formatMultiplier,
  scratchRulesOf,
  tierSchema,
  TIERS,
  VOUCHER_DAYS,
  worthOf,
} from '@hantar/core';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { useMeta } from '../../services/data/meta.ts';
import { MenuGroup, LinkRow } from '../../ui/index.ts';
import { ScratchOdds } from './scratch/ScratchOdds.tsx';
import { Terms } from '../../components/Terms.tsx';

const POINTS_TERMS = [
  {
    topic: 'Earning',
    text: 'A completed delivery earns 1 point for each S$1 paid, times your tier’s multiplier, rounded down.',
  },
  {
    topic: 'Spending',
    text: `100 points are worth ${worthOf(100)}. A voucher lasts ${VOUCHER_DAYS} days, and you can use one on each order.`,
  },
  {
    topic: 'Tiers',
    text: 'Your tier follows all the points that you have earned, bonuses included. Spending never lowers it.',
  },
  { topic: 'Refunds', text: 'A refund takes back the points that the refunded amount earned.' },
];

export function RewardRulesScreen(): ReactElement {
  const organiser = useMeta().data?.operator?.legalName ?? 'The operator of this service';
  return (
    <Page title="How rewards work" gap="xl">
      <Terms title="Points" terms={POINTS_TERMS} />
      <MenuGroup title="Tiers">
        {tierSchema.options.map((tier) => (
          <LinkRow
            key={tier}
            title={tier}
            caption={`From ${countOf(TIERS[tier].from, 'point')} earned`}
            value={formatMultiplier(tier)}
          />
        ))}
      </MenuGroup>
      <ScratchOdds />
      <Terms title="Official scratch card rules" terms={scratchRulesOf(organiser)} />
    </Page>
  );
}
