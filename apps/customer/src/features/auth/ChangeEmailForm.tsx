import { api, type User } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { setCached } from '../../services/data/cache.ts';
import { useApiMutation } from '../../services/data/queries.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Banner, Button, FormField, Stack } from '../../ui/index.ts';
import { refusedField } from './form-refusals.ts';
import { EMAIL_INPUT, NEW_PASSWORD_INPUT, PASSWORD_INPUT } from './inputs.ts';

const FIELDS = ['email', 'password'] as const;

export function ChangeEmailForm({
  user,
  onChanged,
}: {
  user: User;
  onChanged: () => void;
}): ReactElement {
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(api.auth.changeEmail.body),
    defaultValues: { email: user.pendingEmail ?? user.email ?? '', password: '' },
  });
  const change = useApiMutation(api.auth.changeEmail, {
    onSuccess(changed) {
      setCached(api.me.get, {}, changed);
      onChanged();
    },
    onError(error) {
      const field = refusedField(error, FIELDS);
      if (field) setError(field, { message: error.message }, { shouldFocus: true });
    },
  });
  const submit = handleSubmit((body) => {
    if (!change.isPending) change.mutate({ body });
  });

  return (
    <Stack gap="lg">
      <FormField
        control={control}
        name="email"
        {...EMAIL_INPUT}
        hint={
          user.isEmailProved
            ? `${user.email} stays in use until the new one is confirmed.`
            : undefined
        }
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        {...(user.hasPassword
          ? PASSWORD_INPUT
          : { ...NEW_PASSWORD_INPUT, label: 'Choose a password' })}
        onSubmitEditing={() => submit()}
      />
      {change.error && !refusedField(change.error, FIELDS) && (
        <Banner kind="error" message={messageOf(change.error)} />
      )}
      <Button label="Save" busy={change.isPending} onPress={() => submit()} />
    </Stack>
  );
}
