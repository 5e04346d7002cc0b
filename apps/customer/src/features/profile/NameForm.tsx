import { api, newcomerFields } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { setCached } from '../../services/data/cache.ts';
import { messageOf } from '../../services/server/failures.ts';
import { useApiMutation } from '../../services/data/queries.ts';
import { Banner, Button, FormField, Stack } from '../../ui/index.ts';

const formFields = newcomerFields.pick({ name: true });

export function NameForm({ name, onSaved }: { name: string; onSaved: () => void }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formFields),
    defaultValues: { name },
  });
  const save = useApiMutation(api.me.update, {
    onSuccess(user) {
      setCached(api.me.get, {}, user);
      onSaved();
    },
  });
  const submit = handleSubmit((body) => save.mutate({ body }));

  return (
    <Stack gap="lg">
      <FormField
        control={control}
        name="name"
        label="Name"
        hint="It fills in your pickups. Friends you invite see only its first word."
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      {save.error && <Banner kind="error" message={messageOf(save.error)} />}
      <Button label="Save" busy={save.isPending} onPress={() => submit()} />
    </Stack>
  );
}
