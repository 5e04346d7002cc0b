import { api } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { signIn } from '../../services/account.ts';
import { messageOf } from '../../services/failures.ts';
import { useApiMutation } from '../../services/queries.ts';
import { useSession } from '../../services/session.ts';
import { Banner, Button, FormField } from '../../ui/index.ts';
import { EMAIL_INPUT } from './inputs.ts';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const hasExpired = useSession((session) => session.expired);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(api.auth.signIn.body),
    defaultValues: { email: '', password: '' },
  });
  const attempt = useApiMutation(api.auth.signIn, { onSuccess: signIn });
  const submit = handleSubmit((body) => attempt.mutate({ body }));

  return (
    <Page title="Sign in" offlineNote="Signing in needs a connection.">
      {hasExpired && <Banner kind="info" message="Your session has ended. Sign in to carry on." />}
      <FormField control={control} name="email" {...EMAIL_INPUT} />
      <FormField
        control={control}
        name="password"
        label="Password"
        secure
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      {attempt.error && <Banner kind="error" message={messageOf(attempt.error)} />}
      <Button label="Sign in" busy={attempt.isPending} onPress={() => submit()} />
      <Button
        label="New here? Create an account"
        variant="link"
        onPress={() => navigation.replace('SignUp')}
      />
    </Page>
  );
}
