import { api, BIRTHDAY_POINTS, birthdayField, futureBirthdayProblem, worthOf } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import Cake from 'lucide-react-native/icons/cake';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useOnline } from '../../services/server/connection.ts';
import { messageOf } from '../../services/server/failures.ts';
import { useApiMutation } from '../../services/data/queries.ts';
import { Button } from '../../ui/index.ts';
import { Spotlight } from '../../components/Spotlight.tsx';
import { BirthdayField } from './BirthdayField.tsx';
import { ConfirmBirthdayDialog } from './ConfirmBirthdayDialog.tsx';
import { useToday } from './countdown.ts';

const formSchema = z.object({ birthday: birthdayField });

export function AddBirthday(): ReactElement {
  const online = useOnline();
  const today = useToday();
  const [unconfirmed, setUnconfirmed] = useState<string>();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { birthday: '' },
  });
  const save = useApiMutation(api.me.update, {
    refreshes: [api.me.get, api.birthday.status],
    onError: (error) => setError('birthday', { message: messageOf(error) }),
    onSettled: () => setUnconfirmed(undefined),
  });

  const review = handleSubmit(({ birthday }) => {
    const message = futureBirthdayProblem(birthday, today);
    if (message) setError('birthday', { message });
    else setUnconfirmed(birthday);
  });

  return (
    <>
      <Spotlight
        icon={Cake}
        tone="orange"
        title={`${BIRTHDAY_POINTS} points every year`}
        message={`Tell us your birthday, and we add points worth ${worthOf(BIRTHDAY_POINTS)} each time it comes round.`}
      />
      <BirthdayField control={control} name="birthday" label="Birthday" onSubmitEditing={review} />
      <Button label="Save birthday" disabled={!online} onPress={review} />
      <ConfirmBirthdayDialog
        birthday={unconfirmed}
        busy={save.isPending}
        onConfirm={() => save.mutate({ body: { birthday: unconfirmed } })}
        onCancel={() => setUnconfirmed(undefined)}
      />
    </>
  );
}
