import { referralCodeFields } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { messageOf } from '../../services/server/failures.ts';
import { Button, LinkRow, Sheet } from '../../ui/index.ts';
import { ReferralCodeField } from './ReferralCodeField.tsx';
import { useAddCode } from './use-add-code.ts';

export function AddCode(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const addCode = useAddCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(referralCodeFields),
    defaultValues: { referralCode: '' },
  });
  const submit = handleSubmit((body) =>
    addCode.mutate(
      { body },
      { onError: (error) => setError('referralCode', { message: messageOf(error) }) },
    ),
  );

  return (
    <>
      <LinkRow
        icon={TicketPlus}
        title="Add a friend’s code"
        caption="Open until your first delivery"
        onPress={() => setOpen(true)}
      />

      <Sheet
        visible={isOpen}
        title="Add a friend’s code"
        onClose={() => setOpen(false)}
        footer={<Button label="Add code" busy={addCode.isPending} onPress={submit} />}
      >
        <ReferralCodeField
          control={control}
          name="referralCode"
          label="Referral code"
          onSubmitEditing={submit}
        />
      </Sheet>
    </>
  );
}
