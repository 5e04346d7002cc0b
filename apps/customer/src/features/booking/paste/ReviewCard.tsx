import { formatTimeWindow } from '@hantar/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  Chip,
  Field,
  ListRow,
  RoundButton,
  Row,
  Stack,
  Text,
} from '../../../ui/index.ts';
import { contactCaption, joinParts } from '../../../components/captions.ts';
import { CONTACT_INPUTS } from '../../places/contact-inputs.ts';
import {
  faultsOf,
  TEXT_FIELDS,
  textOf,
  tidySource,
  titleOf,
  withoutDoubt,
  withText,
  type ReviewRow,
  type TextField,
} from './review.ts';
import { RowNumber } from './RowNumber.tsx';
import { RowPlace } from './RowPlace.tsx';
import { changeRow, removeRow } from './store.ts';

const DISPENSABLE = ['unit', 'window'] as const;

/** A pasted row. It opens on the fields that need fixing, and on request on all of them. */
export const ReviewCard = memo(function ReviewCard({ row }: { row: ReviewRow }): ReactElement {
  const faults = faultsOf(row);
  const isFaulty = Object.keys(faults).length > 0;
  const [open, setOpen] = useState(false);
  // A field stays once it is right, or it would vanish under the customer's fingers.
  const [firstFaults] = useState(faults);
  const fields = TEXT_FIELDS.filter((field) => open || firstFaults[field] || faults[field]);
  const type = (field: TextField, text: string): void =>
    changeRow(row.id, (current) => withText(current, field, text));

  return (
    <Card padding="md" gap="md" testID={`row-${row.number}`}>
      <ListRow
        leading={<RowNumber number={row.number} tone={isFaulty ? 'red' : 'green'} />}
        title={titleOf(row)}
        caption={[
          contactCaption(row),
          joinParts(row.reference, row.item, row.window && formatTimeWindow(row.window)),
          !fields.includes('note') && row.note,
          row.unused.length > 0 && `Not used: ${row.unused.join(', ')}`,
        ]
          .filter(Boolean)
          .join('\n')}
        trailing={
          <RoundButton
            variant="plain"
            icon={open ? ChevronUp : Pencil}
            label={`${open ? 'Close' : 'Edit'} row ${row.number}`}
            onPress={() => setOpen(!open)}
          />
        }
      />
      {(open || isFaulty || fields.length > 0) && (
        <Card variant="inset" padding="sm">
          <Text variant="small" tone="strong" selectable>
            {tidySource(row.source)}
          </Text>
        </Card>
      )}
      {faults.row ? (
        <Banner
          kind="warning"
          message={faults.row}
          action={{
            label: 'They do',
            onPress: () => changeRow(row.id, (current) => withoutDoubt(current, 'row')),
          }}
        />
      ) : null}
      {(open || faults.place) && <RowPlace row={row} fault={faults.place} />}
      {fields.map((field) => (
        <Stack key={field} gap="xs">
          <Field
            {...CONTACT_INPUTS[field]}
            value={textOf(row, field)}
            error={faults[field]}
            onChangeText={(text) => type(field, text)}
          />
          <Suggestions row={row} field={field} onChoose={(text) => type(field, text)} />
        </Stack>
      ))}
      {(open || isFaulty) && (
        <Row wrap gap="lg">
          {DISPENSABLE.filter((field) => faults[field]).map((field) => (
            <Button
              key={field}
              variant="link"
              label={`Leave the ${field} out`}
              onPress={() => type(field, '')}
            />
          ))}
          <Button
            variant="link"
            label={`Remove row ${row.number}`}
            onPress={() => removeRow(row)}
          />
        </Row>
      )}
    </Card>
  );
});

interface SuggestionsProps {
  row: ReviewRow;
  field: TextField;
  onChoose: (text: string) => void;
}

function Suggestions({ row, field, onChoose }: SuggestionsProps): ReactElement | null {
  const suggestions = row.doubts.find((doubt) => doubt.field === field)?.suggestions;
  if (!suggestions) return null;
  return (
    <Row wrap gap="sm">
      {suggestions.map((text) => (
        <Chip key={text} label={`Use ${text}`} onPress={() => onChoose(text)} />
      ))}
    </Row>
  );
}
