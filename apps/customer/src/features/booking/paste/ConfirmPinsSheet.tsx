import { countOf } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { Button, MenuGroup, LinkRow, Sheet, Text } from '../../../ui/index.ts';
import { PlacePicker } from '../../places/PlacePicker.tsx';
import { titleOf, withPlace, type ReviewRow } from './review.ts';
import { RowNumber } from './RowNumber.tsx';
import { changeRow, confirmPins } from './store.ts';

interface ConfirmPinsSheetProps {
  /** The rows whose pins are approximate. */
  rows: ReviewRow[];
  onClose: () => void;
}

export function ConfirmPinsSheet({ rows, onClose }: ConfirmPinsSheetProps): ReactElement {
  const [moving, setMoving] = useState<ReviewRow>();

  function confirmAll(): void {
    confirmPins(rows);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Approximate pins"
      onClose={onClose}
      footer={<Button label={`Confirm ${countOf(rows.length, 'pin')}`} onPress={confirmAll} />}
    >
      <Text tone="strong">Open an address to see or move its pin, or confirm them together.</Text>
      <MenuGroup>
        {rows.map((row) => (
          <LinkRow
            key={row.id}
            leading={<RowNumber number={row.number} tone="amber" />}
            title={titleOf(row)}
            caption={row.place?.detail}
            onPress={() => setMoving(row)}
          />
        ))}
      </MenuGroup>
      {moving?.place && (
        <PlacePicker
          visible
          title={`Row ${moving.number}`}
          pinOf={moving.place}
          onPick={(place) => {
            changeRow(moving.id, (row) => withPlace(row, place));
            if (rows.length === 1) onClose();
            else setMoving(undefined);
          }}
          onClose={() => setMoving(undefined)}
        />
      )}
    </Sheet>
  );
}
