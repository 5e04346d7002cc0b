import { api, formatDate, HOUR, REFERRAL_POINTS, type Friend } from '@hantar/core';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { QueryState } from '../../components/QueryState.tsx';
import { useNow } from '../../services/server/clock.ts';
import { usePagedApi } from '../../services/data/queries.ts';
import { MenuGroup, LinkRow, Pill } from '../../ui/index.ts';
import { ShowMore } from '../../components/ShowMore.tsx';

const PROGRESS_PILLS = {
  joined: { label: 'No delivery yet', tone: 'amber' },
  booked: { label: 'Delivery booked', tone: 'blue' },
  rewarded: { label: `+${REFERRAL_POINTS}`, tone: 'green' },
  void: { label: 'No reward', tone: 'neutral' },
} as const;

function captionOf({ joinedAt, rewardedAt }: Friend, now: number): string {
  return rewardedAt
    ? `Delivered ${formatDate(rewardedAt, now)}`
    : `Joined ${formatDate(joinedAt, now)}`;
}

export function Friends(): ReactElement {
  const friends = usePagedApi(api.referrals.friends, { query: {} });
  const now = useNow(HOUR);
  return (
    <QueryState query={friends}>
      {(items) => (
        <>
          <MenuGroup title="Your friends">
            {items.length === 0 && (
              <LinkRow
                icon={Users}
                title="Nobody yet"
                caption="Share your link, and follow each friend’s progress here."
              />
            )}
            {items.map((friend) => (
              <LinkRow
                key={friend.id}
                testID="friend"
                title={friend.firstName ?? 'A friend who left'}
                caption={captionOf(friend, now)}
                trailing={<Pill dot {...PROGRESS_PILLS[friend.progress]} />}
              />
            ))}
          </MenuGroup>
          <ShowMore list={friends} />
        </>
      )}
    </QueryState>
  );
}
