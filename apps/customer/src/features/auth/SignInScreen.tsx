import { api } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { ScreenProps } from '../../app/routes.ts';
import { signIn } from '../../services/data/account.ts';
import { messageOf } from '../../services/server/failures.ts';
import { useApiMutation } from '../../services/data/queries.ts';
import { Banner, BrandMark, Button, FormField, Stack, Text } from '../../ui/index.ts';
import { AuthPage } from './AuthPage.tsx';
import { EndingNotice } from './EndingNotice.tsx';
import { EMAIL_INPUT, MOBILE_INPUT, PASSWORD_INPUT } from './inputs.ts';
import { MethodSwitch } from './MethodSwitch.tsx';
import { useSendCode } from './send-code.ts';
import { useKeepTyped } from './use-keep-typed.ts';
import { keepSentCode, useTyped, type Method } from './visitor.ts';

const fields = z.discriminatedUnion('method', [
  api.auth.signIn.body.extend({ method: z.literal('email') }),
  api.auth.requestCode.body.extend({ method: z.literal('phone') }),
]);

function Wordmark(): ReactElement {
  return (
    <Stack align="center">
      <BrandMark />
      <Text variant="cardTitle" aria-hidden style={styles.wordmark}>
        HANTAR
      </Text>
    </Stack>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { control, handleSubmit, setValue, setFocus, clearErrors } = useForm({
    resolver: zodResolver(fields),
    defaultValues: { ...useTyped.getState(), password: '' },
  });
  useKeepTyped(control);
  const method = useWatch({ control, name: 'method' });
  const byEmail = useApiMutation(api.auth.signIn, { onSuccess: signIn });
  const byPhone = useSendCode();
  const attempt = method === 'email' ? byEmail : byPhone;

  const submit = handleSubmit((body) => {
    if (attempt.isPending) return;
    if (body.method === 'email') return byEmail.mutate({ body });
    byPhone.mutate(body.phone, {
      onSuccess(request) {
        keepSentCode(request);
        navigation.navigate('EnterCode');
      },
    });
  });

  function choose(chosen: Method): void {
    clearErrors();
    setValue('method', chosen);
  }

  return (
    <AuthPage
      emblem={<Wordmark />}
      title="Sign in"
      subline="Welcome back. Your orders and points are waiting."
      offlineNote="Signing in needs a connection."
    >
      <EndingNotice of={['expired', 'password_reset']} />
      <MethodSwitch value={method} onChange={choose} />
      {method === 'email' ? (
        <>
          <FormField
            control={control}
            name="email"
            {...EMAIL_INPUT}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('password')}
          />
          <Stack gap="none">
            <FormField
              control={control}
              name="password"
              {...PASSWORD_INPUT}
              enterKeyHint="go"
              onSubmitEditing={() => submit()}
            />
            <Button
              label="Forgot your password?"
              variant="link"
              style={styles.forgot}
              onPress={() => navigation.navigate('ForgotPassword')}
            />
          </Stack>
        </>
      ) : (
        <FormField
          control={control}
          name="phone"
          {...MOBILE_INPUT}
          onSubmitEditing={() => submit()}
        />
      )}
      {attempt.error && <Banner kind="error" message={messageOf(attempt.error)} />}
      <Stack gap="xs">
        <Button
          label={method === 'email' ? 'Sign in' : 'Send code'}
          busy={attempt.isPending}
          onPress={() => submit()}
        />
        <Button
          label="New here? Create an account"
          variant="link"
          onPress={() => navigation.replace('SignUp')}
        />
      </Stack>
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  wordmark: { fontWeight: '700', letterSpacing: 1.6 },
  forgot: { alignSelf: 'flex-end' },
});
