import { columnRoleSchema, type ColumnRole, type StopTable } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { Button, Chip, ChoiceGroup, LinkRow, MenuGroup, Sheet, Text } from '../../../ui/index.ts';

export const ROLE_NAMES: Record<ColumnRole, string> = {
  name: 'Name',
  phone: 'Phone',
  address: 'Address',
  block: 'Block',
  floor: 'Floor',
  unit: 'Unit',
  postalCode: 'Postal code',
  building: 'Building',
  note: 'Note',
  reference: 'Order reference',
  item: 'Item',
  quantity: 'Quantity',
  window: 'Delivery window',
  status: 'Order status',
  buyerName: 'Buyer’s name',
  buyerPhone: 'Buyer’s phone',
  unused: 'Not used',
};

export function columnsOf(table: StopTable): (StopTable['columns'][number] & { at: number })[] {
  return table.columns.map((column, at) => ({
    ...column,
    at,
    heading: column.heading || `Column ${at + 1}`,
  }));
}

interface ColumnsSheetProps {
  table: StopTable;
  disabled: boolean;
  /** Why the last change did not apply, or why none can be made. */
  problem: string | undefined;
  onChoose: (at: number, role: ColumnRole) => void;
  onClose: () => void;
}

/** Shows what each column was read as and, for one that is pressed, what else it could be. */
export function ColumnsSheet({
  table,
  disabled,
  problem,
  onChoose,
  onClose,
}: ColumnsSheetProps): ReactElement {
  const [changing, setChanging] = useState<number>();
  // An export may have dozens of empty columns, which no choice would affect.
  const columns = columnsOf(table).filter(({ sample }) => sample);
  const column = columns.find(({ at }) => at === changing);
  const goBack = column ? (): void => setChanging(undefined) : onClose;

  return (
    <Sheet
      visible
      title={column?.heading ?? 'Columns'}
      onClose={onClose}
      footer={<Button variant="outline" label={column ? 'All columns' : 'Done'} onPress={goBack} />}
    >
      {column ? (
        <>
          <Text tone="strong">Read “{column.sample}” and the rest of this column as:</Text>
          <ChoiceGroup label="Read this column as" horizontal>
            {columnRoleSchema.options.map((role) => (
              <Chip
                key={role}
                label={ROLE_NAMES[role]}
                selected={role === column.role}
                onPress={() => {
                  onChoose(column.at, role);
                  goBack();
                }}
              />
            ))}
          </ChoiceGroup>
        </>
      ) : (
        <>
          <Text tone={problem ? 'red' : 'strong'}>
            {problem ??
              `Choose a column to read it as something else.${table.key && ' Your choice is kept for lists with these headings.'}`}
          </Text>
          <MenuGroup>
            {columns.map(({ at, heading, sample, role }) => (
              <LinkRow
                key={at}
                title={heading}
                caption={sample}
                value={ROLE_NAMES[role]}
                disabled={disabled}
                onPress={() => setChanging(at)}
              />
            ))}
          </MenuGroup>
        </>
      )}
    </Sheet>
  );
}
