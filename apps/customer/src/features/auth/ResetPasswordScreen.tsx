import { api, isRefusal } from '@hantar/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { QueryState } from '../../components/QueryState.tsx';
import { useMeta } from '../../services/data/meta.ts';
import { useApi } from '../../services/data/queries.ts';
import { Banner, IconBadge, Text } from '../../ui/index.ts';
import { AuthPage } from './AuthPage.tsx';
import { LinkOutcome } from './LinkOutcome.tsx';
import { EmailReleased, ReleaseEmail } from './ReleaseEmail.tsx';
import { ResetForm } from './ResetForm.tsx';
import { useLeaveLink } from './use-leave-link.ts';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const token = route.params?.token ?? '';
  // Checked once: after a reset whose reply was lost, a second look would call the link dead.
  const link = useApi(
    api.auth.checkReset,
    { query: { token } },
    { staleTime: 'static', gcTime: 0 },
  );
  const [outcome, setOutcome] = useState<'reset' | 'released' | 'expired'>();
  const leave = useLeaveLink('SignIn', link.data?.email);

  if (outcome === 'reset') {
    const subline = 'The account has been signed out on every device.';
    return <LinkOutcome kind="done" title="Password changed" subline={subline} action={leave} />;
  }
  if (outcome === 'released' && link.data) return <EmailReleased email={link.data.email} />;
  if (outcome === 'expired' || isRefusal(link.error, 'link_expired')) {
    return (
      <LinkOutcome
        kind="dead"
        title="This link no longer works"
        subline="It has expired or has been used. If you saved a new password with it, sign in with that."
        action={{
          label: 'Ask for a new link',
          onPress: () => navigation.replace('ForgotPassword'),
        }}
      />
    );
  }
  return (
    <AuthPage
      emblem={<IconBadge icon={KeyRound} tone="red" size={56} />}
      title="Choose a new password"
      subline="Saving it signs the account out on every device."
      offlineNote="Resetting a password needs a connection."
    >
      <QueryState query={link}>
        {({ email, phoneEnding, questions }) => (
          <>
            <Text variant="bodyStrong">For {email}</Text>
            {questions?.length === 0 ? (
              <Banner
                kind="warning"
                title="This link is not enough"
                message="The email was never confirmed, and the account has nothing else that we can ask about. Confirm the email in Profile, on a device that is still signed in, then open this link again."
              />
            ) : (
              <ResetForm
                token={token}
                phoneEnding={phoneEnding}
                questions={questions ?? []}
                onEnd={setOutcome}
              />
            )}
            {questions && <AskSupport />}
            {questions && <ReleaseEmail token={token} onReleased={() => setOutcome('released')} />}
          </>
        )}
      </QueryState>
    </AuthPage>
  );
}

/** Support can confirm the email of a customer who has no answer to give. */
function AskSupport(): ReactElement | null {
  const email = useMeta().data?.operator?.contacts.email;
  if (!email) return null;
  return (
    <Text align="center" selectable>
      No way to show that it is yours? Write to {email}, and we will help you back in.
    </Text>
  );
}
