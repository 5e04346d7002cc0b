import { api, formatCount, REFERRAL_POINTS, worthOf } from '@hantar/core';
import Gift from 'lucide-react-native/icons/gift';
import Info from 'lucide-react-native/icons/info';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useMe } from '../../services/data/account.ts';
import { useApi } from '../../services/data/queries.ts';
import { Button, Footer, Row, StatTile } from '../../ui/index.ts';
import { ReferralPromise } from './ReferralPromise.tsx';
import { Spotlight } from '../../components/Spotlight.tsx';
import { Terms } from '../../components/Terms.tsx';
import { AddCode } from './AddCode.tsx';
import { CodeCard } from './CodeCard.tsx';
import { Friends } from './Friends.tsx';
import { useShareInvite } from './use-share-invite.ts';

const TERMS = [
  { icon: Share2, topic: '1. Share your link', text: 'Invite as many friends as you like.' },
  {
    icon: UserPlus,
    topic: '2. Your friend signs up',
    text: 'The link fills in your code. They can also add it later, until their first delivery is completed.',
  },
  {
    icon: Gift,
    topic: `3. You each get ${REFERRAL_POINTS} points`,
    text: 'That happens when their first delivery is completed. A cancelled order does not use it up. A full refund takes both rewards back, until their next delivery.',
  },
  {
    icon: Info,
    topic: 'The small print',
    text: 'Each person can be invited once. You cannot invite yourself, or whoever invited you. You see only a friend’s first name and progress.',
  },
];

export function InviteScreen(): ReactElement {
  const me = useMe();
  const code = me.data?.referralCode;
  const status = useApi(api.referrals.status).data;
  const share = useShareInvite();
  return (
    <Page
      title="Invite friends"
      gap="lg"
      footer={
        code && (
          <Footer>
            <Button icon={Share2} label="Share my link" onPress={() => void share(code)} />
          </Footer>
        )
      }
    >
      <Spotlight
        icon={Gift}
        tone="red"
        title={`${REFERRAL_POINTS} points each`}
        message={`Worth ${worthOf(REFERRAL_POINTS)}, paid to both of you when their first delivery is completed.`}
      />
      <QueryState query={me}>{({ referralCode }) => <CodeCard code={referralCode} />}</QueryState>
      {status && (
        <Row gap="sm">
          <StatTile value={formatCount(status.friendsJoined)} label="Joined" />
          <StatTile value={formatCount(status.pointsWaiting)} label="Points waiting" />
          <StatTile value={formatCount(status.pointsEarned)} label="Points earned" />
        </Row>
      )}
      {code ? <Friends /> : null}
      {status?.canAddCode ? <AddCode /> : <ReferralPromise />}
      <Terms title="How it works" terms={TERMS} />
    </Page>
  );
}
