import { formatPlainDate, type Newcomer, type User } from '@hantar/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Terms } from '../../components/Terms.tsx';
import { createStoredStore } from '../../services/session/stored-store.ts';
import { Button, Sheet, Stack, Text } from '../../ui/index.ts';

const useNotice = createStoredStore({
  name: 'existing-account',
  scope: 'user',
  schema: z.object({
    unapplied: z.array(z.object({ topic: z.string(), text: z.string() })).nullable(),
  }),
  initial: { unapplied: null },
});

/** Records what a visitor typed at Sign up that their number's account does not have. */
export function noteExistingAccount(user: User, { name, birthday, referralCode }: Newcomer): void {
  const birthdayAdvice = user.birthday
    ? `The account keeps ${formatPlainDate(user.birthday)}.`
    : 'You can add it in Profile.';
  const unapplied = [
    name === user.name
      ? []
      : { topic: `The name ${name}`, text: `The account keeps ${user.name}.` },
    birthday && birthday !== user.birthday
      ? { topic: `The birthday ${formatPlainDate(birthday)}`, text: birthdayAdvice }
      : [],
    referralCode
      ? {
          topic: 'The referral code',
          text: 'Invite friends, in Profile, shows whether you can still add one.',
        }
      : [],
  ].flat();
  useNotice.setState({ unapplied });
}

function dismiss(): void {
  useNotice.setState({ unapplied: null });
}

export function ExistingAccountNotice(): ReactElement | null {
  const { unapplied } = useNotice();
  if (!unapplied) return null;
  return (
    <Sheet
      visible
      title="You already have an account"
      onClose={dismiss}
      footer={<Button label="Got it" onPress={dismiss} />}
    >
      <Stack gap="lg">
        <Text tone="strong">
          This number has an account, so we signed you in to it and made no new one.
        </Text>
        {unapplied.length > 0 && <Terms title="Not applied" terms={unapplied} />}
      </Stack>
    </Sheet>
  );
}
