import { formatCode, isRefusal, parseReferralCode, REFERRAL_POINTS, worthOf } from '@hantar/core';
import Gift from 'lucide-react-native/icons/gift';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { useSignedIn } from '../../services/session.ts';
import { space } from '../../theme/index.ts';
import { Card, EmptyState, Stack, Text } from '../../ui/index.ts';
import { Spotlight } from '../rewards/Spotlight.tsx';
import { MemberActions, VisitorActions } from './LandingActions.tsx';
import { keepPendingCode } from './pending-code.ts';
import { useInvitation } from './use-invitation.ts';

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
    <Page title="Invitation" gutter="xxl">
      <QueryState query={invitation}>
        {({ inviterName }) => (
          <Stack gap="lg" style={styles.invitation}>
            <Spotlight
              icon={Gift}
              tone="red"
              title={`${inviterName} invited you to Hantar`}
              message={`Send parcels across Singapore, at a price you see first. After your first delivery you each get ${REFERRAL_POINTS} points, worth ${worthOf(REFERRAL_POINTS)}.`}
            />
            <Card variant="dashed" gap="xxs">
              <Text variant="overline" tone="strong" align="center">
                Referral code
              </Text>
              <Text variant="code" align="center" selectable>
                {formatCode(code)}
              </Text>
            </Card>
            {signedIn ? <MemberActions code={code} /> : <VisitorActions code={code} />}
          </Stack>
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({ invitation: { paddingTop: space.xxl } });
