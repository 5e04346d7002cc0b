import { billingFields, type Billing } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { messageOf } from '../../services/server/failures.ts';
import { Banner, Button, FormField, LinkRow, MenuGroup, Sheet } from '../../ui/index.ts';

interface BillingRowProps {
  billing: Billing;
  onSave: (billing: Billing) => Promise<void>;
}

/** What to print on the receipt. It is asked before paying, since a receipt never changes. */
export function BillingRow({ billing, onSave }: BillingRowProps): ReactElement {
  const { companyName = '', reference = '' } = billing;
  const [isOpen, setOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(billingFields),
    values: { companyName, reference },
  });
  const saving = useMutation({ mutationFn: onSave, onSuccess: () => setOpen(false) });
  const save = (): void => void handleSubmit((checked) => saving.mutate(checked))();

  return (
    <>
      <MenuGroup>
        <LinkRow
          icon={ReceiptText}
          title="Receipt details"
          caption={
            [companyName, reference].filter(Boolean).join(' · ') || 'Add a company or a reference'
          }
          onPress={() => setOpen(true)}
        />
      </MenuGroup>
      <Sheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        title="Receipt details"
        footer={<Button label="Save" busy={saving.isPending} onPress={save} />}
      >
        <FormField
          control={control}
          name="companyName"
          label="Company name"
          hint="Recipients also see it as the sender."
          autoComplete="organization"
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="reference"
          label="Your reference"
          hint="Such as a purchase order or a project."
          autoCorrect={false}
          onSubmitEditing={save}
        />
        {saving.error && <Banner kind="error" message={messageOf(saving.error)} />}
      </Sheet>
    </>
  );
}
