import { api, formatPhone } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { call } from '../../services/server/api.ts';
import { setCached } from '../../services/data/cache.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Banner, Button, FormField, Stack, Text } from '../../ui/index.ts';
import { CodeEntry } from './CodeEntry.tsx';
import { MOBILE_INPUT } from './inputs.ts';
import { useSendCode, type CodeRequest } from './send-code.ts';

/** Takes a new number for the signed-in customer, proves it by code, and saves it. */
export function ChangePhoneForm({ onChanged }: { onChanged: () => void }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(api.auth.requestCode.body),
    defaultValues: { phone: '' },
  });
  const [sent, setSent] = useState<CodeRequest>();
  const send = useSendCode();
  const submit = handleSubmit(({ phone }) =>
    send.mutate(phone, { onSuccess: (request) => setSent(request) }),
  );

  async function save(phone: string, code: string): Promise<void> {
    setCached(api.me.get, {}, await call(api.auth.changePhone, { body: { phone, code } }));
    onChanged();
  }

  if (sent) {
    return (
      <Stack gap="lg">
        <Text tone="secondary">Enter the code for {formatPhone(sent.phone)}.</Text>
        <CodeEntry
          request={sent}
          onResent={setSent}
          onOtherNumber={() => setSent(undefined)}
          check={(code) => save(sent.phone, code)}
        />
      </Stack>
    );
  }
  return (
    <Stack gap="lg">
      <FormField
        control={control}
        name="phone"
        {...MOBILE_INPUT}
        hint="We text it a code. You can then sign in with this number."
        onSubmitEditing={() => submit()}
      />
      {send.error && <Banner kind="error" message={messageOf(send.error)} />}
      <Button label="Send code" busy={send.isPending} onPress={() => submit()} />
    </Stack>
  );
}
