import {
  countOf,
  formatMultiplier,
  tierProgress,
  type Reward,
  type User,
  type VoucherOutlook,
} from '@hantar/core';
import type { ReactElement } from 'react';
import { useOnline } from '../../services/server/connection.ts';
import { Button, Hero, Progress, Row, Stack, Text } from '../../ui/index.ts';
import { nextTierLine } from './tier-words.ts';
import { useSpending } from './use-spending.ts';

function leadOf({ when, reward }: VoucherOutlook, balance: number): string {
  return {
    now: 'Your points buy',
    after_delivery: 'After your first delivery',
    saving: `${countOf(reward.costPoints - balance, 'more point')} to`,
  }[when];
}

interface PointsHeroProps {
  me: User;
  onRedeem: (reward: Reward) => void;
}

/** Leads with the nearest thing that the points can buy, and keeps the tier at its foot. */
export function PointsHero({ me, onRedeem }: PointsHeroProps): ReactElement {
  const { pointsBalance, lifetimePoints, tier } = me;
  const online = useOnline();
  const outlook = useSpending()?.outlook;
  const progress = tierProgress(lifetimePoints);
  const balance = countOf(pointsBalance, 'point');
  return (
    <Hero testID="points-hero">
      <Stack gap="xl">
        <Stack gap="sm">
          <Row stacks>
            <Stack grow gap="none">
              <Text variant="overline" tone="strong">
                {outlook ? leadOf(outlook, pointsBalance) : 'You have'}
              </Text>
              <Text variant="display">{outlook?.reward.title ?? balance}</Text>
            </Stack>
            {outlook?.when === 'now' && (
              <Button
                small
                label="Get it"
                aria-label={`Get it: ${outlook.reward.title}`}
                disabled={!online}
                onPress={() => onRedeem(outlook.reward)}
              />
            )}
          </Row>
          {outlook?.when === 'saving' && (
            <Progress
              label={`Progress to ${outlook.reward.title}`}
              value={pointsBalance / outlook.reward.costPoints}
            />
          )}
          {outlook && (
            <Text variant="control" aria-live="polite">
              You have {balance}
            </Text>
          )}
          {pointsBalance < 0 && (
            <Text variant="caption" tone="amber">
              A refund took back points that you had spent. You owe nothing, and new points make up
              the difference.
            </Text>
          )}
        </Stack>
        <Stack gap="sm">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="caption" tone="strong">
              {tier} · points {formatMultiplier(tier)}
            </Text>
            <Text variant="caption" tone="strong">
              {nextTierLine(lifetimePoints)}
            </Text>
          </Row>
          {progress && outlook?.when !== 'saving' && (
            <Progress label={`Progress to ${progress.next}`} value={progress.fraction} />
          )}
        </Stack>
      </Stack>
    </Hero>
  );
}
