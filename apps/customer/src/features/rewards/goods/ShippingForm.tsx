import { contactFields, formatPhone, type Shipping } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardGuard } from '../../../components/DiscardGuard.tsx';
import { Page } from '../../../components/Page.tsx';
import { useGoBack } from '../../../components/use-go-back.ts';
import { useOnline } from '../../../services/server/connection.ts';
import { Banner, Button, Footer, FormField, LinkRow, MenuGroup } from '../../../ui/index.ts';
import { CONTACT_INPUTS } from '../../places/contact-inputs.ts';
import type { PickedPlace } from '../../places/picked-place.ts';
import { PlacePicker } from '../../places/PlacePicker.tsx';

interface ShippingFormProps {
  title: string;
  start: Partial<Shipping>;
  submitLabel: string;
  onSubmit: (address: Shipping) => void;
  isPending: boolean;
  /** The screen then closes. */
  isDone: boolean;
  error: string | undefined;
  children: ReactNode;
}

/** The page that takes where merchandise goes, and who receives it. */
export function ShippingForm({
  title,
  start,
  submitLabel,
  onSubmit,
  isPending,
  isDone,
  error,
  children,
}: ShippingFormProps): ReactElement {
  const online = useOnline();
  const leave = useEffectEvent(useGoBack());
  const [picked, setPicked] = useState<PickedPlace>();
  const [isPicking, setPicking] = useState(false);
  const { line, postalCode, lat, lng } = picked ?? start;
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(contactFields),
    defaultValues: {
      unit: start.unit ?? '',
      contactName: start.contactName ?? '',
      contactPhone: formatPhone(start.contactPhone ?? ''),
    },
  });

  // Leaves in an effect, so that the guard has stood down first.
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  function pick(place: PickedPlace): void {
    if (place.unit || (line && line !== place.line)) setValue('unit', place.unit ?? '');
    if (place.contactName) setValue('contactName', place.contactName);
    if (place.contactPhone) setValue('contactPhone', formatPhone(place.contactPhone));
    setPicked(place);
    setPicking(false);
  }

  const submit = handleSubmit((contact) => {
    if (line) onSubmit({ ...contact, line, postalCode, lat, lng });
  });

  return (
    <Page
      title={title}
      gap="lg"
      offlineNote="Saving needs a connection."
      footer={
        <Footer>
          {error ? <Banner kind="error" message={error} /> : null}
          <Button
            label={submitLabel}
            busy={isPending}
            disabled={!online || !line}
            onPress={() => submit()}
          />
        </Footer>
      }
    >
      <MenuGroup title="Send it to">
        <LinkRow
          icon={MapPin}
          title={line ?? 'Choose an address'}
          caption={line ? postalCode && `Singapore ${postalCode}` : 'Anywhere in Singapore'}
          onPress={() => setPicking(true)}
        />
      </MenuGroup>
      <FormField control={control} name="unit" {...CONTACT_INPUTS.unit} />
      <FormField control={control} name="contactName" {...CONTACT_INPUTS.contactName} />
      <FormField control={control} name="contactPhone" {...CONTACT_INPUTS.contactPhone} />
      {children}
      <PlacePicker
        visible={isPicking}
        title="Send it to"
        onPick={pick}
        onClose={() => setPicking(false)}
      />
      <DiscardGuard hasChanges={!isDone && (formState.isDirty || picked !== undefined)} />
    </Page>
  );
}
