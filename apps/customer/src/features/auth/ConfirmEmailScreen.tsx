import { api, isRefusal } from '@hantar/core';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { QueryState } from '../../components/QueryState.tsx';
import { setCached } from '../../services/data/cache.ts';
import { useApi, useApiMutation } from '../../services/data/queries.ts';
import { messageOf } from '../../services/server/failures.ts';
import { continueAfterSignIn } from '../../services/session/after-sign-in.ts';
import { useSignedIn } from '../../services/session/session.ts';
import { Banner, Button, IconBadge, Stack, Text } from '../../ui/index.ts';
import { AuthPage } from './AuthPage.tsx';
import { LinkOutcome } from './LinkOutcome.tsx';
import { EmailReleased, ReleaseEmail } from './ReleaseEmail.tsx';
import { useLeaveLink } from './use-leave-link.ts';

export function ConfirmEmailScreen({ route }: ScreenProps<'ConfirmEmail'>): ReactElement {
  const token = route.params?.token ?? '';
  const signedIn = useSignedIn();
  const link = useApi(api.auth.checkProof, { query: { token } });
  const [isReleased, setIsReleased] = useState(false);
  const prove = useApiMutation(api.auth.proveEmail, {
    onSuccess: (user) => setCached(api.me.get, {}, user),
  });
  // An address that is only pending cannot sign in yet.
  const leave = useLeaveLink('SignIn', link.data?.status === 'pending' ? '' : link.data?.email);

  function signInFirst(): void {
    continueAfterSignIn(`/confirm-email?token=${encodeURIComponent(token)}`);
    leave.onPress();
  }

  if (isReleased && link.data) return <EmailReleased email={link.data.email} />;
  if (link.data && (prove.isSuccess || link.data.status === 'proved')) {
    const subline = `Receipts and reward news now go to ${link.data.email}.`;
    return <LinkOutcome kind="done" title="Email confirmed" subline={subline} action={leave} />;
  }
  if (isRefusal(link.error, 'link_expired')) {
    const subline = 'It has expired, or the account’s email has changed. Profile can send another.';
    return (
      <LinkOutcome kind="dead" title="This link no longer works" subline={subline} action={leave} />
    );
  }
  return (
    <AuthPage
      emblem={<IconBadge icon={MailCheck} tone="red" size={56} />}
      title="Confirm your email"
      subline="It will get your receipts and reward news, and can reset your password."
      offlineNote="Confirming needs a connection."
    >
      <QueryState query={link}>
        {({ email }) => (
          <>
            <Text variant="cardTitle">{email}</Text>
            {!signedIn && (
              <Text tone="strong">
                Sign in first, so that we know the account is yours as well as the mailbox.
              </Text>
            )}
            {prove.error && <Banner kind="error" message={messageOf(prove.error)} />}
            <Stack gap="xs">
              {signedIn ? (
                <Button
                  label="Confirm my email"
                  busy={prove.isPending}
                  onPress={() => prove.mutate({ body: { token } })}
                />
              ) : (
                <Button label="Sign in to confirm" onPress={signInFirst} />
              )}
              {(!signedIn || isRefusal(prove.error, 'wrong_account')) && (
                <ReleaseEmail token={token} onReleased={() => setIsReleased(true)} />
              )}
            </Stack>
          </>
        )}
      </QueryState>
    </AuthPage>
  );
}
