import { api, optionalField, postalCodeField, stopFields } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Page } from '../../../components/Page.tsx';
import { useApiMutation } from '../../../services/data/queries.ts';
import { useOnline } from '../../../services/server/connection.ts';
import { messageOf } from '../../../services/server/failures.ts';
import { Banner, Button, Footer, FormField } from '../../../ui/index.ts';
import type { PickedPlace } from '../picked-place.ts';
import { PlaceList } from './PlaceList.tsx';
import { placeWorded, type Wording } from './wording.ts';

const formFields = stopFields
  .pick({ line: true })
  .extend({ postalCode: optionalField(postalCodeField) });

interface WordingStepProps {
  start: Wording;
  onChoose: (place: PickedPlace) => void;
  onBack: () => void;
}

/** Takes an address in the customer's own words, and checks it against its postal code. */
export function WordingStep({ start, onChoose, onBack }: WordingStepProps): ReactElement {
  const online = useOnline();
  const locate = useApiMutation(api.places.locate);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(formFields),
    defaultValues: { line: start.line, postalCode: start.postalCode ?? '' },
  });

  // A question is about the text that was checked, so any edit withdraws it.
  const { reset } = locate;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && reset(),
      }),
    [subscribe, reset],
  );

  const submit = handleSubmit(({ line, postalCode }) =>
    locate.mutate(
      { query: { q: [line, postalCode].filter(Boolean).join(', Singapore ') } },
      {
        onSuccess(located) {
          const place = placeWorded({ ...start, line, postalCode }, located);
          if (place) onChoose(place);
        },
      },
    ),
  );
  const field = { control, onSubmitEditing: () => void submit() };
  const doubt = locate.data?.outcome === 'found' ? undefined : locate.data;
  const choices = (doubt?.candidates ?? [])
    .filter(({ partial }) => !partial)
    .map((place) => ({ unit: start.unit, ...place }));
  const lacksOnlyCode = Boolean(start.line) && !start.postalCode && !start.of;

  return (
    <Page
      title="Full address"
      onBack={onBack}
      offlineNote="Checking an address needs a connection."
      gap="lg"
      footer={
        <Footer>
          {locate.error && <Banner kind="error" message={messageOf(locate.error)} />}
          <Button
            label="Use this address"
            busy={locate.isPending}
            disabled={!online}
            onPress={() => void submit()}
          />
        </Footer>
      }
    >
      <FormField
        {...field}
        name="line"
        label="Block, street or building"
        placeholder="88 Dawson Road"
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        autoFocus={!lacksOnlyCode}
      />
      <FormField
        {...field}
        name="postalCode"
        label="Postal code"
        hint="Its six digits lead the driver to the building."
        inputMode="numeric"
        autoComplete="postal-code"
        autoFocus={lacksOnlyCode}
      />
      <PlaceList question={doubt?.question} places={choices} onChoose={onChoose} />
    </Page>
  );
}
