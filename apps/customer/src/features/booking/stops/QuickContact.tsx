import { contactFields, formatPhone, stopName } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StopBadge } from '../../../components/StopBadge.tsx';
import { space } from '../../../theme/index.ts';
import { Card, Field, LinkRow, Row, Stack } from '../../../ui/index.ts';
import { CONTACT_INPUTS } from '../../places/contact-inputs.ts';
import { changeStop, type DraftStop } from '../draft/draft.ts';
import { useDraftStore } from '../draft/store.ts';

interface QuickContactProps {
  stop: DraftStop;
  seq: number;
  onEdit: () => void;
}

/** Takes a stop's name and phone in place, with the rest of its form a tap away. */
export function QuickContact({ stop, seq, onEdit }: QuickContactProps): ReactElement {
  return (
    <Card padding="none" gap="none">
      <LinkRow
        leading={<StopBadge seq={seq} />}
        title={stop.line}
        caption={stop.unit ?? 'Add a unit or a note'}
        onPress={onEdit}
      />
      <Row
        stacks
        gap="sm"
        align="flex-start"
        role="group"
        aria-label={stopName(seq)}
        style={styles.fields}
      >
        <ContactField stop={stop} name="contactName" />
        <ContactField stop={stop} name="contactPhone" />
      </Row>
    </Card>
  );
}

function ContactField({
  stop,
  name,
}: {
  stop: DraftStop;
  name: 'contactName' | 'contactPhone';
}): ReactElement {
  const store = useDraftStore();
  const [isTyping, setTyping] = useState(false);
  const text = stop[name];
  const isSettled = !isTyping && text !== '';
  return (
    <Stack grow>
      <Field
        {...CONTACT_INPUTS[name]}
        value={name === 'contactPhone' && isSettled ? formatPhone(text) : text}
        error={
          isSettled
            ? contactFields.shape[name].safeParse(text).error?.issues[0]?.message
            : undefined
        }
        onBlur={() => setTyping(false)}
        onChangeText={(typed) => {
          setTyping(true);
          store.setState((draft) => changeStop(draft, stop.id, { [name]: typed }));
        }}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
