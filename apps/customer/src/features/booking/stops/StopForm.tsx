import {
  formatPhone,
  formatTimeWindow,
  optionalField,
  parseTimeWindow,
  stopFields,
  stopName,
  timeWindowField,
} from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useFieldArray, useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { Page } from '../../../components/Page.tsx';
import { StopBadge } from '../../../components/StopBadge.tsx';
import {
  BlockHeading,
  Button,
  Card,
  Footer,
  FormField,
  ListRow,
  Row,
  Stack,
  type Action,
} from '../../../ui/index.ts';
import { changeStop, draftStopSchema, relocated, type DraftStop } from '../draft/draft.ts';
import { useDraftStore } from '../draft/store.ts';
import type { PickedPlace } from '../../places/PlacePicker.tsx';
import { CONTACT_INPUTS } from '../../places/contact-inputs.ts';
import { PinSwitch } from './PinSwitch.tsx';
import { removeDropWithUndo } from './drop-actions.ts';
import { PlaceChoice } from '../../places/PlaceChoice.tsx';

const FIELDS = {
  contactName: true,
  contactPhone: true,
  unit: true,
  note: true,
  reference: true,
  item: true,
  mergedContacts: true,
} as const;
const formFields = stopFields.pick(FIELDS).extend({ window: optionalField(timeWindowField) });
const typedFields = draftStopSchema.pick(FIELDS);

type Typed = z.infer<typeof typedFields> & { window?: string };
type Checked = z.output<typeof formFields>;
type FormControl = Control<z.input<typeof formFields>, unknown, Checked>;

function typedOf(stop: DraftStop): Typed {
  const { contactPhone, mergedContacts, window, unreadWindow } = stop;
  return {
    ...typedFields.parse(stop),
    contactPhone: formatPhone(contactPhone),
    window: window ? formatTimeWindow(window) : unreadWindow,
    mergedContacts: mergedContacts?.map((other) => ({
      ...other,
      contactPhone: formatPhone(other.contactPhone),
    })),
  };
}

function readWindow(text: string): Pick<DraftStop, 'window' | 'unreadWindow'> {
  const window = parseTimeWindow(text) ?? undefined;
  return { window, unreadWindow: window ? undefined : text.trim() || undefined };
}

interface StopFormProps {
  stop: DraftStop;
  seq: number;
  /** Only the contact, unit and note can be edited. */
  contactOnly?: boolean;
  /** The ways on, once the form is in order. */
  done: Action;
  alternative?: Action;
  onBack?: () => void;
  onRemove: () => void;
}

/** Every keystroke goes into the draft, so leaving by any way loses nothing. */
export function StopForm(props: StopFormProps): ReactElement {
  const { stop, seq, contactOnly, done, alternative, onBack, onRemove } = props;
  const { control, handleSubmit, reset, subscribe } = useForm({
    resolver: zodResolver(formFields),
    defaultValues: typedOf(stop),
  });
  const others = useFieldArray({ control, name: 'mergedContacts' });
  const { id } = stop;
  const store = useDraftStore();
  const save = useCallback(
    (changes: Partial<DraftStop>) => store.setState((draft) => changeStop(draft, id, changes)),
    [id, store],
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Parsing copies the values, which the form goes on changing in place.
        callback: ({ values }) =>
          save({ ...typedFields.parse(values), ...readWindow(values.window ?? '') }),
      }),
    [save, subscribe],
  );

  const submitThen =
    ({ onPress }: Action) =>
    (): void =>
      void handleSubmit((checked) => {
        save(checked);
        onPress();
      })();

  function relocate(place: PickedPlace): void {
    const moved = relocated(stop, place);
    save(moved);
    reset(typedOf(moved));
  }

  function remove(): void {
    onRemove();
    removeDropWithUndo(store, stop, seq);
  }

  return (
    <Page
      title={stopName(seq)}
      onBack={onBack}
      gap="lg"
      offlineNote="What you type here is kept."
      footer={
        <Footer>
          <Row stacks>
            {alternative && (
              <Button
                grow
                variant="outline"
                label={alternative.label}
                onPress={submitThen(alternative)}
              />
            )}
            <Button grow label={done.label} onPress={submitThen(done)} />
          </Row>
        </Footer>
      }
    >
      {contactOnly ? (
        <Card variant="inset" padding="md">
          <ListRow
            leading={<StopBadge seq={seq} />}
            title={stop.line}
            caption="This address can no longer change"
          />
        </Card>
      ) : (
        <PlaceChoice
          title={stopName(seq)}
          place={stop}
          leading={<StopBadge seq={seq} />}
          onChange={relocate}
        />
      )}
      <ContactFields control={control} prefix="" onSubmit={submitThen(done)} />
      {others.fields.map((field, index) => (
        <Stack key={field.id} gap="sm">
          <BlockHeading
            title={`Recipient ${index + 2}`}
            action={{ label: 'Remove', onPress: () => others.remove(index) }}
          />
          <ContactFields
            control={control}
            prefix={`mergedContacts.${index}.`}
            onSubmit={submitThen(done)}
          />
        </Stack>
      ))}
      <FormField control={control} name="note" {...CONTACT_INPUTS.note} />
      {seq > 0 && !contactOnly && (
        <>
          <FormField
            control={control}
            name="window"
            {...CONTACT_INPUTS.window}
            hint={stop.window && `${formatTimeWindow(stop.window)}, on the day of the pickup.`}
          />
          <FormField control={control} name="item" {...CONTACT_INPUTS.item} />
          <FormField control={control} name="reference" {...CONTACT_INPUTS.reference} />
          <PinSwitch needsPin={stop.needsPin} onChange={(needsPin) => save({ needsPin })} />
          <Button variant="link" label="Remove this stop" onPress={remove} />
        </>
      )}
    </Page>
  );
}

interface ContactFieldsProps {
  control: FormControl;
  prefix: '' | `mergedContacts.${number}.`;
  onSubmit: () => void;
}

function ContactFields({ control, prefix, onSubmit }: ContactFieldsProps): ReactElement {
  const field = (name: 'contactName' | 'contactPhone' | 'unit'): ReactElement => (
    <FormField
      control={control}
      name={`${prefix}${name}`}
      {...CONTACT_INPUTS[name]}
      onSubmitEditing={onSubmit}
    />
  );
  return (
    <Stack gap="lg">
      {field('contactName')}
      {field('contactPhone')}
      {field('unit')}
    </Stack>
  );
}
