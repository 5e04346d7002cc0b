import {
  formatCode,
  isRefusal,
  MAX_DROPS,
  parseReferralCode,
  REFERRAL_POINTS,
  worthOf,
} from '@hantar/core';
import Gift from 'lucide-react-native/icons/gift';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import Truck from 'lucide-react-native/icons/truck';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { useSignedIn } from '../../services/session/session.ts';
import { BrandMark, Card, EmptyState, Hero, Text } from '../../ui/index.ts';
import { Terms } from '../../components/Terms.tsx';
import { MemberFooter, VisitorFooter, VisitorLinks } from './LandingActions.tsx';
import { keepPendingCode } from './pending-code.ts';
import { useInvitation } from './use-invitation.ts';

const PITCH = [
  {
    icon: Truck,
    topic: 'Across Singapore',
    text: `Now or later, to up to ${MAX_DROPS} addresses.`,
  },
  { icon: ReceiptText, topic: 'The price comes first', text: 'All-in, and shown line by line.' },
  { icon: MapPinned, topic: 'Tracked live', text: 'With a photo of every drop-off.' },
];

export function InviteLandingScreen({
  route,
  navigation,
}: ScreenProps<'InviteLanding'>): ReactElement {
  const signedIn = useSignedIn();
  const goBack = useGoBack();
  const code = parseReferralCode(route.params.code);
  const invitation = useInvitation(route.params.code);
  const isUnknown = code === null || isRefusal(invitation.error, 'unknown_code');

  // It is kept before the server has answered, so that a poor connection cannot lose it.
  useEffect(() => {
    if (code && !signedIn) keepPendingCode(isUnknown ? '' : formatCode(code));
  }, [code, isUnknown, signedIn]);

  if (isUnknown) {
    return (
      <Page title="Invitation">
        <EmptyState
          icon={SearchX}
          title="This invitation is not valid"
          message="The link may have been cut short, or its owner has left. Ask your friend for their code."
          action={
            signedIn
              ? { label: 'Continue', onPress: goBack }
              : { label: 'Sign up without a code', onPress: () => navigation.navigate('SignUp') }
          }
        />
      </Page>
    );
  }

  return (
    <Page
      title="Invitation"
      gap="lg"
      footer={signedIn ? <MemberFooter code={code} /> : <VisitorFooter code={code} />}
    >
      <QueryState query={invitation}>
        {({ inviterName }) => (
          <>
            <Hero art={Gift}>
              <BrandMark size={40} />
              <Text variant="title" heading>
                {inviterName} invited you to Hantar
              </Text>
              <Text tone="strong">
                After your first delivery you each get {REFERRAL_POINTS} points, worth{' '}
                {worthOf(REFERRAL_POINTS)}.
              </Text>
            </Hero>
            <Card variant="dashed" padding="md" gap="xxs">
              <Text variant="overline" tone="strong" align="center">
                Referral code
              </Text>
              <Text variant="code" align="center" selectable>
                {formatCode(code)}
              </Text>
            </Card>
            <Terms title="Parcel delivery" terms={PITCH} />
            {!signedIn && <VisitorLinks code={code} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
