import { api, isRefusal } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { signIn } from '../../services/account.ts';
import { messageOf } from '../../services/failures.ts';
import { useApiMutation } from '../../services/queries.ts';
import { Banner, Button, FormField } from '../../ui/index.ts';
import { BirthdayField } from '../birthday/BirthdayField.tsx';
import { ConfirmBirthdayDialog } from '../birthday/ConfirmBirthdayDialog.tsx';
import { ReferralCodeField } from '../referral/ReferralCodeField.tsx';
import { EMAIL_INPUT } from './inputs.ts';

const fields = api.auth.signUp.body;
type Details = z.output<typeof fields>;

/** The field that a refusal is about, if the form has it. */
function fieldOf(error: unknown): keyof Details | undefined {
  return isRefusal(error) ? fields.keyof().safeParse(error.field).data : undefined;
}

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(fields),
    defaultValues: { name: '', email: '', password: '', birthday: '', referralCode: '' },
  });
  const [unconfirmed, setUnconfirmed] = useState<Details>();
  const attempt = useApiMutation(api.auth.signUp, {
    onSuccess: signIn,
    onError(error) {
      const field = fieldOf(error);
      if (field) setError(field, { message: error.message }, { shouldFocus: true });
    },
  });

  function create(body: Details): void {
    setUnconfirmed(undefined);
    attempt.mutate({ body });
  }
  const submit = handleSubmit((details) =>
    details.birthday ? setUnconfirmed(details) : create(details),
  );

  return (
    <Page title="Create an account" offlineNote="Signing up needs a connection.">
      <FormField control={control} name="name" label="Name" autoComplete="name" />
      <FormField control={control} name="email" {...EMAIL_INPUT} />
      <FormField
        control={control}
        name="password"
        label="Password"
        hint="At least 8 characters."
        secure
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      <BirthdayField control={control} name="birthday" />
      <ReferralCodeField control={control} name="referralCode" onSubmitEditing={() => submit()} />
      {attempt.error && !fieldOf(attempt.error) && (
        <Banner kind="error" message={messageOf(attempt.error)} />
      )}
      <Button label="Create account" busy={attempt.isPending} onPress={() => submit()} />
      <Button
        label="Have an account? Sign in"
        variant="link"
        onPress={() => navigation.replace('SignIn')}
      />
      {unconfirmed && (
        <ConfirmBirthdayDialog
          birthday={unconfirmed.birthday}
          onConfirm={() => create(unconfirmed)}
          onCancel={() => setUnconfirmed(undefined)}
        />
      )}
    </Page>
  );
}
