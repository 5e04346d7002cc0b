import {
  api,
  BIRTHDAY_POINTS,
  birthdayField,
  formatPlainDate,
  futureBirthdayProblem,
  worthOf,
} from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { setCached } from '../../services/data/cache.ts';
import { useApiMutation } from '../../services/data/queries.ts';
import { useOnline } from '../../services/server/connection.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Button, Card, IconBadge, ListRow, Text } from '../../ui/index.ts';
import { BirthdayField } from './BirthdayField.tsx';
import { useToday } from './countdown.ts';

const formSchema = z.object({ birthday: birthdayField });

/** Only the button saves, and it says the date in words, so that pressing it is the confirmation. */
export function AddBirthday(): ReactElement {
  const online = useOnline();
  const today = useToday();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { birthday: '' },
  });
  const typed = birthdayField.safeParse(useWatch({ control, name: 'birthday' })).data;
  const save = useApiMutation(api.me.update, {
    refreshes: [api.birthday.status],
    onSuccess: (user) => setCached(api.me.get, {}, user),
    onError: (error) => setError('birthday', { message: messageOf(error) }),
  });

  return (
    <>
      <Card tone="orange">
        <ListRow
          leading={<IconBadge icon={Cake} tone="orange" size={48} round filled />}
          title={`${worthOf(BIRTHDAY_POINTS)} from us, every year`}
          caption={`${BIRTHDAY_POINTS} points arrive at midnight on the day.`}
        />
      </Card>
      <BirthdayField
        control={control}
        name="birthday"
        label="Birthday"
        onSubmitEditing={handleSubmit(() => undefined)}
      />
      <Button
        label={
          typed && !futureBirthdayProblem(typed, today)
            ? `Save ${formatPlainDate(typed)}`
            : 'Save birthday'
        }
        busy={save.isPending}
        disabled={!online}
        onPress={handleSubmit((body) => save.mutate({ body }))}
      />
      <Text variant="caption" align="center">
        Once saved, only support can change it.
      </Text>
    </>
  );
}
