import { parseMobile } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../app/routes.ts';
import { SignUpConsent } from '../../components/LegalLinks.tsx';
import { messageOf } from '../../services/server/failures.ts';
import { Banner, Button, FormField, Stack } from '../../ui/index.ts';
import { BirthdayField } from '../birthday/BirthdayField.tsx';
import { ConfirmBirthdayDialog } from '../birthday/ConfirmBirthdayDialog.tsx';
import { ReferralCodeField } from '../referral/ReferralCodeField.tsx';
import { AuthPage } from './AuthPage.tsx';
import { refusedField } from './form-refusals.ts';
import { EMAIL_INPUT, MOBILE_INPUT, NEW_PASSWORD_INPUT } from './inputs.ts';
import { MethodSwitch } from './MethodSwitch.tsx';
import { signUpFields, useSignUp, type SignUpDetails } from './use-sign-up.ts';
import { useKeepTyped } from './use-keep-typed.ts';
import { useSentCode, useTyped, type Method } from './visitor.ts';

const FIELDS = ['name', 'email', 'password', 'phone', 'birthday', 'referralCode'] as const;

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { control, handleSubmit, setError, setValue, setFocus, clearErrors } = useForm({
    resolver: zodResolver(signUpFields),
    defaultValues: { ...useTyped.getState(), password: '', referralCode: '' },
  });
  useKeepTyped(control);
  const method = useWatch({ control, name: 'method' });
  const phone = parseMobile(useTyped((typed) => typed.phone));
  const accepted = useSentCode(
    ({ sent }) => method === 'phone' && sent?.phone === phone && sent.accepted,
  );
  const [unconfirmed, setUnconfirmed] = useState<SignUpDetails>();
  const [confirmedBirthday, setConfirmedBirthday] = useState<string>();
  const attempt = useSignUp();

  function create(details: SignUpDetails): void {
    setUnconfirmed(undefined);
    setConfirmedBirthday(details.birthday);
    attempt.mutate(details, {
      onSuccess(outcome) {
        if (outcome === 'code_sent') navigation.navigate('EnterCode');
      },
      onError(error) {
        const field = refusedField(error, FIELDS);
        if (field) setError(field, { message: error.message }, { shouldFocus: true });
      },
    });
  }

  const submit = handleSubmit((details) => {
    if (attempt.isPending) return;
    if (details.birthday && details.birthday !== confirmedBirthday) setUnconfirmed(details);
    else create(details);
  });

  function choose(chosen: Method): void {
    clearErrors();
    attempt.reset();
    setValue('method', chosen);
  }

  return (
    <AuthPage
      title="Create an account"
      subline="It takes a minute, and every delivery earns points."
      offlineNote="Signing up needs a connection."
    >
      {accepted && <Banner kind="info" title="Your code was right" message={accepted.advice} />}
      <MethodSwitch value={method} onChange={choose} />
      <FormField
        control={control}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus(method)}
      />
      {method === 'email' ? (
        <>
          <FormField
            control={control}
            name="email"
            {...EMAIL_INPUT}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormField
            control={control}
            name="password"
            label="Password"
            {...NEW_PASSWORD_INPUT}
            onSubmitEditing={() => submit()}
          />
        </>
      ) : (
        <FormField
          control={control}
          name="phone"
          {...MOBILE_INPUT}
          onSubmitEditing={() => submit()}
        />
      )}
      <BirthdayField control={control} name="birthday" onSubmitEditing={() => submit()} />
      <ReferralCodeField control={control} name="referralCode" onSubmitEditing={() => submit()} />
      {attempt.error && !refusedField(attempt.error, FIELDS) && (
        <Banner kind="error" message={messageOf(attempt.error)} />
      )}
      <Stack gap="xs">
        <Button
          label={method === 'email' || accepted ? 'Create account' : 'Send code'}
          busy={attempt.isPending}
          onPress={() => submit()}
        />
        <Button
          label="Have an account? Sign in"
          variant="link"
          onPress={() => navigation.replace('SignIn')}
        />
      </Stack>
      <SignUpConsent />
      {unconfirmed && (
        <ConfirmBirthdayDialog
          birthday={unconfirmed.birthday}
          onConfirm={() => create(unconfirmed)}
          onCancel={() => setUnconfirmed(undefined)}
        />
      )}
    </AuthPage>
  );
}
