import { isRefusal, parseReferralCode } from '@hantar/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { useSignedIn } from '../../services/session/session.ts';
import { EmptyState } from '../../ui/index.ts';
import { offerCode } from '../referral/pending-code.ts';
import { useInvitation } from '../referral/use-invitation.ts';
import { MemberLanding } from './MemberLanding.tsx';
import { VisitorLanding } from './VisitorLanding.tsx';

export function InviteLandingScreen({
  route,
  navigation,
}: ScreenProps<'InviteLanding'>): ReactElement {
  const signedIn = useSignedIn();
  const goBack = useGoBack();
  const code = parseReferralCode(route.params.code);
  const invitation = useInvitation(route.params.code);
  const isDead = code === null || isRefusal(invitation.error, 'unknown_code');
  const isGood = invitation.isSuccess;

  useEffect(() => {
    if (code && !signedIn) offerCode(code, isDead ? 'dead' : isGood ? 'good' : 'unchecked');
  }, [code, isDead, isGood, signedIn]);

  if (!isDead) return signedIn ? <MemberLanding code={code} /> : <VisitorLanding code={code} />;
  return (
    <Page title="Invitation">
      <EmptyState
        icon={SearchX}
        title="This invitation is not valid"
        message="The link may have been cut short, or its owner has left. Ask your friend for their code."
        action={
          signedIn
            ? { label: 'Continue', onPress: goBack }
            : { label: 'Create an account', onPress: () => navigation.navigate('SignUp') }
        }
      />
    </Page>
  );
}
