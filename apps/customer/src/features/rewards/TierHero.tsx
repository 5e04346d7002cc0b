import { countOf, formatMultiplier, tierProgress, worthOf, type User } from '@hantar/core';
import type { ReactElement } from 'react';
import { Hero, Progress, Row, Text } from '../../ui/index.ts';
import { nextTierLine } from './tier-words.ts';

export function TierHero({ me }: { me: User }): ReactElement {
  const progress = tierProgress(me.lifetimePoints);
  return (
    <Hero testID="tier-hero">
      <Text variant="overline" tone="strong">
        {me.tier} · points {formatMultiplier(me.tier)}
      </Text>
      <Text variant="pageTitle" aria-live="polite">
        {countOf(me.pointsBalance, 'point')}
      </Text>
      {progress && <Progress label={`Progress to ${progress.next}`} value={progress.fraction} />}
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" tone="strong">
          {nextTierLine(me.lifetimePoints)}
        </Text>
        {me.pointsBalance > 0 && (
          <Text variant="caption" tone="strong">
            Worth {worthOf(me.pointsBalance)}
          </Text>
        )}
      </Row>
      {me.pointsBalance < 0 && (
        <Text variant="caption" tone="amber">
          A refund took back points that you had spent. You owe nothing, and new points make up the
          difference.
        </Text>
      )}
    </Hero>
  );
}
