import { api, isRefusal } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../app/routes.ts';
import { QueryState } from '../../components/QueryState.tsx';
import { messageOf } from '../../services/server/failures.ts';
import { useApi, useApiMutation } from '../../services/data/queries.ts';
import { useSignedIn } from '../../services/session/session.ts';
import { Banner, Button, FormField, IconBadge, SwitchRow, Text } from '../../ui/index.ts';
import { AuthPage } from './AuthPage.tsx';
import { NEW_PASSWORD_INPUT } from './inputs.ts';
import { useTyped } from './visitor.ts';

const OFFLINE_NOTE = 'Resetting a password needs a connection.';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const token = route.params?.token ?? '';
  const signedIn = useSignedIn();
  const link = useApi(api.auth.checkReset, { query: { token } });
  const [keepPhone, setKeepPhone] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(api.auth.resetPassword.body.pick({ password: true })),
    defaultValues: { password: '' },
  });
  const reset = useApiMutation(api.auth.resetPassword, {
    onError(error) {
      if (isRefusal(error, 'common_password')) {
        setError('password', { message: error.message }, { shouldFocus: true });
      }
    },
  });
  const submit = handleSubmit(({ password }) => {
    if (!reset.isPending) reset.mutate({ body: { token, password, keepPhone } });
  });

  function leave(): void {
    if (signedIn) return navigation.popToTop();
    useTyped.setState({ method: 'email', email: link.data?.email ?? '' });
    navigation.reset({ index: 1, routes: [{ name: 'Welcome' }, { name: 'SignIn' }] });
  }

  if (reset.isSuccess) {
    return (
      <AuthPage
        emblem={<IconBadge icon={CircleCheck} tone="green" size={56} />}
        title="Password changed"
        subline="The account has been signed out on every device."
        offlineNote="Signing in needs a connection."
      >
        <Button label={signedIn ? 'Done' : 'Sign in'} onPress={leave} />
      </AuthPage>
    );
  }
  if (isRefusal(link.error, 'link_expired') || isRefusal(reset.error, 'link_expired')) {
    return (
      <AuthPage
        emblem={<IconBadge icon={Unlink} tone="amber" size={56} />}
        title="This link no longer works"
        subline="It has expired or has been used."
        offlineNote={OFFLINE_NOTE}
      >
        <Button label="Ask for a new link" onPress={() => navigation.replace('ForgotPassword')} />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      emblem={<IconBadge icon={KeyRound} tone="red" size={56} />}
      title="Choose a new password"
      subline="Saving it signs the account out on every device."
      offlineNote={OFFLINE_NOTE}
    >
      <QueryState query={link}>
        {({ email, phoneEnding }) => (
          <>
            <Text variant="bodyStrong">For {email}</Text>
            <FormField
              control={control}
              name="password"
              label="New password"
              {...NEW_PASSWORD_INPUT}
              enterKeyHint="done"
              onSubmitEditing={() => submit()}
            />
            {phoneEnding && (
              <SwitchRow
                title={`Keep the number ending ${phoneEnding}`}
                caption="It can sign in to this account. Keep it only if it is yours."
                value={keepPhone}
                onChange={setKeepPhone}
              />
            )}
            {reset.error && !isRefusal(reset.error, 'common_password') && (
              <Banner kind="error" message={messageOf(reset.error)} />
            )}
            <Button label="Save password" busy={reset.isPending} onPress={() => submit()} />
          </>
        )}
      </QueryState>
    </AuthPage>
  );
}
