import { countOf, formatPhone, shippingFields } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner, Button, FormField, Row, Sheet, Stack } from '../../../ui/index.ts';
import { useRedeem, type RedeemProps } from './use-redeem.ts';

/** Takes the address that merchandise goes to, and redeems it. */
export function ShippingSheet({ reward, me, onClose }: RedeemProps): ReactElement {
  const { redeem, isPending, error } = useRedeem(reward, onClose);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(shippingFields),
    defaultValues: { line: '', contactName: me.name, contactPhone: formatPhone(me.phone ?? '') },
  });
  return (
    <Sheet
      visible
      title={reward.title}
      onClose={onClose}
      footer={
        <>
          {error ? <Banner kind="error" message={error} /> : null}
          <Button
            label={`Spend ${countOf(reward.costPoints, 'point')}`}
            busy={isPending}
            onPress={handleSubmit((address) => redeem(address))}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="line"
        label="Delivery address"
        hint="Anywhere in Singapore."
        autoComplete="street-address"
      />
      <Row stacks align="flex-start">
        <Stack grow>
          <FormField
            control={control}
            name="postalCode"
            label="Postal code"
            placeholder="Optional"
            inputMode="numeric"
            autoComplete="postal-code"
          />
        </Stack>
        <Stack grow>
          <FormField control={control} name="unit" label="Unit" placeholder="Optional" />
        </Stack>
      </Row>
      <FormField control={control} name="contactName" label="Recipient" autoComplete="name" />
      <FormField
        control={control}
        name="contactPhone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
      />
    </Sheet>
  );
}
