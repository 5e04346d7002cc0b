import { api, MINUTE, RESET_LINK_LIFE, resetTokenIn } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../app/routes.ts';
import { useGoBack } from '../../components/use-go-back.ts';
import { messageOf } from '../../services/server/failures.ts';
import { useApiMutation } from '../../services/data/queries.ts';
import { Banner, Button, FormField, IconBadge, Stack, Text } from '../../ui/index.ts';
import { AuthPage } from './AuthPage.tsx';
import { DemoOutbox } from './DemoOutbox.tsx';
import { EMAIL_INPUT } from './inputs.ts';
import { useTyped } from './visitor.ts';

const OFFLINE_NOTE = 'Resetting a password needs a connection.';

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(api.auth.requestReset.body),
    defaultValues: { email: useTyped.getState().email },
  });
  const goBack = useGoBack();
  const request = useApiMutation(api.auth.requestReset);
  const submit = handleSubmit((body) => {
    if (!request.isPending) request.mutate({ body });
  });

  if (request.isSuccess) {
    const { email } = request.variables.body;
    return (
      <AuthPage
        emblem={<IconBadge icon={MailCheck} tone="green" size={56} />}
        title="Check your email"
        subline={`We have written to ${email}.`}
        offlineNote={OFFLINE_NOTE}
      >
        <Text tone="strong">
          If that address has an account, the email holds a link that works for{' '}
          {RESET_LINK_LIFE / MINUTE} minutes. Look in your spam folder too.
        </Text>
        <DemoOutbox
          to={email}
          note="No email is really sent."
          label="Open the link"
          find={resetTokenIn}
          onFound={(token) => navigation.replace('ResetPassword', { token })}
        />
        <Stack gap="xs">
          <Button label="Done" variant="outline" onPress={goBack} />
          <Button label="No email? Try again" variant="link" onPress={request.reset} />
        </Stack>
      </AuthPage>
    );
  }
  return (
    <AuthPage
      emblem={<IconBadge icon={KeyRound} tone="red" size={56} />}
      title="Forgot your password?"
      subline="We will email you a link to choose a new one."
      offlineNote={OFFLINE_NOTE}
    >
      <FormField
        control={control}
        name="email"
        {...EMAIL_INPUT}
        hint="An account made by phone has no password: sign in with a code."
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      {request.error && <Banner kind="error" message={messageOf(request.error)} />}
      <Button label="Send the link" busy={request.isPending} onPress={() => submit()} />
    </AuthPage>
  );
}
