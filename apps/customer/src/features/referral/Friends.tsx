import {
  api,
  formatDate,
  HOUR,
  REFERRAL_WORTH,
  worthOf,
  type Friend,
  type ReferralStatus,
} from '@hantar/core';
import type { ReactElement } from 'react';
import { QueryState } from '../../components/QueryState.tsx';
import { ShowMore } from '../../components/ShowMore.tsx';
import { usePagedApi } from '../../services/data/queries.ts';
import { useNow } from '../../services/server/clock.ts';
import { Avatar, BlockHeading, Button, LinkRow, MenuGroup, Pill, Stack } from '../../ui/index.ts';
import { useShare } from './use-share.ts';

const PILLS = {
  booked: { label: 'Nearly there', tone: 'blue' },
  rewarded: { label: `+${REFERRAL_WORTH}`, tone: 'green' },
  void: { label: 'No reward', tone: 'neutral' },
} as const;

/** "S$6 earned, S$3 waiting" */
function totalsOf(status: ReferralStatus | undefined): string {
  const totals = [
    status?.pointsEarned && `${worthOf(status.pointsEarned)} earned`,
    status?.pointsWaiting && `${worthOf(status.pointsWaiting)} waiting`,
  ];
  return totals.filter(Boolean).join(', ') || 'Your friends';
}

function captionOf({ progress, joinedAt, rewardedAt }: Friend, now: number): string {
  return {
    joined: 'No delivery yet',
    booked: 'Delivery booked',
    rewarded: `Delivered ${formatDate(rewardedAt ?? joinedAt, now)}`,
    void: `Joined ${formatDate(joinedAt, now)}`,
  }[progress];
}

interface FriendsProps {
  status: ReferralStatus | undefined;
  /** Shown until someone has joined. */
  empty: ReactElement;
}

export function Friends({ status, empty }: FriendsProps): ReactElement {
  const friends = usePagedApi(api.referrals.friends, { query: {} });
  const now = useNow(HOUR);
  return (
    <QueryState query={friends} empty={empty}>
      {(items) => (
        <Stack gap="sm">
          <BlockHeading title={totalsOf(status)} />
          <MenuGroup>
            {items.map((friend) => (
              <FriendRow key={friend.id} friend={friend} now={now} />
            ))}
          </MenuGroup>
          <ShowMore list={friends} />
        </Stack>
      )}
    </QueryState>
  );
}

function FriendRow({ friend, now }: { friend: Friend; now: number }): ReactElement {
  const share = useShare();
  const name = friend.firstName ?? 'A friend who left';
  return (
    <LinkRow
      testID="friend"
      leading={<Avatar name={name} size={36} />}
      title={name}
      caption={captionOf(friend, now)}
      trailing={
        friend.progress === 'joined' ? (
          <Button
            small
            variant="outline"
            label="Nudge"
            aria-label={`Nudge ${name}`}
            onPress={() => share.nudge(name)}
          />
        ) : (
          <Pill dot {...PILLS[friend.progress]} />
        )
      }
    />
  );
}
