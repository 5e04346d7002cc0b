import { addressFields, api, formatPhone, type Address, type AddressFields } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Page } from '../../../components/Page.tsx';
import { call } from '../../../services/server/api.ts';
import { refresh } from '../../../services/data/cache.ts';
import { newId } from '../../../services/device/ids.ts';
import { useOnline } from '../../../services/server/connection.ts';
import { messageOf } from '../../../services/server/failures.ts';
import { Banner, Button, Footer, FormField, Icon, SwitchRow } from '../../../ui/index.ts';
import type { PickedPlace } from '../../places/PlacePicker.tsx';
import { CONTACT_INPUTS } from '../../places/contact-inputs.ts';
import { PlaceChoice } from '../../places/PlaceChoice.tsx';
import { changesTo, isSamePlace } from './changes.ts';
import { DeleteAddressButton } from './DeleteAddressButton.tsx';
import { DiscardGuard } from '../../../components/DiscardGuard.tsx';

const formFields = addressFields.omit({ line: true, lat: true, lng: true, postalCode: true });

interface AddressFormProps {
  /** Absent for a new address. */
  saved?: Address;
  place: PickedPlace;
}

async function saveAddress(
  saved: Address | undefined,
  fields: AddressFields,
  key: string,
): Promise<void> {
  if (saved)
    await call(api.addresses.update, { params: { id: saved.id }, body: changesTo(saved, fields) });
  else await call(api.addresses.create, { body: { ...fields, key } });
  refresh(api.addresses.list);
}

export function AddressForm({ saved, place: firstPlace }: AddressFormProps): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const [place, setPlace] = useState(firstPlace);
  const [key] = useState(newId);
  const [isDone, setIsDone] = useState(false);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formFields),
    defaultValues: {
      label: saved?.label ?? '',
      unit: place.unit ?? '',
      contactName: place.contactName ?? '',
      contactPhone: formatPhone(place.contactPhone ?? ''),
      isFavourite: saved?.isFavourite ?? true,
    },
  });
  const unit = useWatch({ control, name: 'unit' }) ?? undefined;
  const save = useMutation({
    mutationFn: (fields: AddressFields) => saveAddress(saved, fields, key),
    onSuccess: () => setIsDone(true),
  });

  // Leaves in an effect, so that the guard has stood down first.
  useEffect(() => {
    if (isDone) navigation.dispatch(StackActions.popTo('Addresses'));
  }, [isDone, navigation]);

  const submit = handleSubmit((fields) => {
    const { line, lat, lng, postalCode } = place;
    if (!save.isPending) save.mutate({ ...fields, line, lat, lng, postalCode });
  });
  const field = { control, onSubmitEditing: () => void submit() };

  const isMoved = !isSamePlace(place, firstPlace);

  function relocate(picked: PickedPlace): void {
    if (picked.unit || picked.line !== place.line) setValue('unit', picked.unit ?? '');
    setPlace(picked);
  }

  return (
    <Page
      title={saved ? 'Edit address' : 'New address'}
      gap="lg"
      offlineNote="Saving needs a connection."
      footer={
        <Footer>
          {save.error && <Banner kind="error" message={messageOf(save.error)} />}
          <Button
            label="Save address"
            busy={save.isPending}
            disabled={!online}
            onPress={() => submit()}
          />
        </Footer>
      }
    >
      <PlaceChoice
        title="Address"
        place={{ ...place, unit }}
        leading={<Icon icon={MapPin} tone="red" />}
        onChange={relocate}
      />
      <FormField
        {...field}
        name="label"
        label="Label"
        placeholder="Home, Office, Mum"
        autoCapitalize="words"
      />
      <FormField
        {...field}
        name="contactName"
        {...CONTACT_INPUTS.contactName}
        label="Contact name (optional)"
      />
      <FormField
        {...field}
        name="contactPhone"
        {...CONTACT_INPUTS.contactPhone}
        label="Contact phone (optional)"
      />
      <FormField {...field} name="unit" {...CONTACT_INPUTS.unit} />
      <Controller
        control={control}
        name="isFavourite"
        render={({ field: { value = false, onChange } }) => (
          <SwitchRow
            icon={Star}
            title="Favourite"
            caption="Comes first when you choose a stop"
            value={value}
            onChange={onChange}
          />
        )}
      />
      {saved && <DeleteAddressButton address={saved} onDeleted={() => setIsDone(true)} />}
      <DiscardGuard hasChanges={!isDone && (formState.isDirty || isMoved)} />
    </Page>
  );
}
