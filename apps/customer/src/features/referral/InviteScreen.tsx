import { api, REFERRAL_POINTS, REFERRAL_WORTH } from '@hantar/core';
import Gift from 'lucide-react-native/icons/gift';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useMe } from '../../services/data/account.ts';
import { useApi } from '../../services/data/queries.ts';
import { Button, Footer, MenuGroup } from '../../ui/index.ts';
import { AddCode } from './AddCode.tsx';
import { CodeCard } from './CodeCard.tsx';
import { Friends } from './Friends.tsx';
import { GiftHero } from './GiftHero.tsx';
import { ReferralPromise } from './ReferralPromise.tsx';
import { ReferralTerms } from './ReferralTerms.tsx';
import { Steps } from './Steps.tsx';
import { useShare } from './use-share.ts';

const STEPS = [
  { icon: Share2, text: 'You share your link' },
  { icon: PackageCheck, text: 'They send a first parcel' },
  { icon: Gift, text: `You each get ${REFERRAL_WORTH}` },
];

export function InviteScreen(): ReactElement {
  const me = useMe();
  const code = me.data?.referralCode;
  const status = useApi(api.referrals.status).data;
  const share = useShare();
  return (
    <Page
      title="Invite friends"
      gap="lg"
      footer={
        code && (
          <Footer>
            <Button icon={Share2} label="Share my link" onPress={() => share.invite(code)} />
          </Footer>
        )
      }
    >
      <GiftHero
        other="Your friend"
        title={`Give ${REFERRAL_WORTH}, get ${REFERRAL_WORTH}`}
        message={`That is ${REFERRAL_POINTS} points each, for every friend who sends a first parcel.`}
      />
      <QueryState query={me}>
        {({ referralCode }) => (
          <>
            <CodeCard code={referralCode} />
            <Friends status={status} empty={<Steps steps={STEPS} />} />
          </>
        )}
      </QueryState>
      <ReferralPromise />
      <MenuGroup>
        {status?.canAddCode && <AddCode />}
        <ReferralTerms />
      </MenuGroup>
    </Page>
  );
}
