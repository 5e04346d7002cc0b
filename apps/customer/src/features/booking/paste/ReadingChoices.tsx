import { stopPartSchema, type StopListInput, type StopTable } from '@hantar/core';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../../services/server/connection.ts';
import {
  Banner,
  Card,
  Chip,
  ChoiceGroup,
  LinkRow,
  MenuGroup,
  Stack,
  Text,
} from '../../../ui/index.ts';
import { columnsOf, ColumnsSheet, ROLE_NAMES } from './ColumnsSheet.tsx';
import { useListSource } from './store.ts';
import { useListReading } from './use-list-reading.ts';

/** Where the names, phones and addresses came from, a line for each. */
function summaryOf(table: StopTable): string {
  const lines = stopPartSchema.options.flatMap((part) => {
    const columns = columnsOf(table).filter(({ role }) => role === part);
    return columns.length > 0
      ? `${ROLE_NAMES[part]}: ${columns.map(({ heading }) => heading).join(', ')}`
      : [];
  });
  return lines.join('\n');
}

/** How the list was read, with ways to have it read otherwise: its sheet, columns or division. */
export function ReadingChoices(): ReactElement {
  const { input, tables, workbook, openings } = useListSource();
  const online = useOnline();
  const [problem, setProblem] = useState<string>();
  const [openKey, setOpenKey] = useState<string>();
  const { read, isReading } = useListReading(setProblem);
  const disabled = isReading || !online;
  const open = tables.find(({ key }) => key === openKey);

  function readWith(choices: StopListInput): void {
    setProblem(undefined);
    read({ ...input, ...choices });
  }

  return (
    <>
      {problem && !open ? <Banner kind="error" message={problem} /> : null}
      {openings.length > 0 && (
        <Card tone="amber" padding="md" gap="xs">
          <Text variant="bodyStrong" heading>
            What does each stop start with?
          </Text>
          <Text tone="strong">
            This list can be divided in more than one way, which changes who gets each parcel.
          </Text>
          <ChoiceGroup label="Each stop starts with" horizontal>
            {openings.map((part) => (
              <Chip
                key={part}
                label={`The ${part}`}
                selected={part === input.opensWith}
                disabled={disabled}
                onPress={() => readWith({ opensWith: part })}
              />
            ))}
          </ChoiceGroup>
        </Card>
      )}
      {workbook && workbook.sheets.length > 1 && (
        <Stack gap="xs">
          <Text variant="overline">Sheet</Text>
          <ChoiceGroup label="Sheet" horizontal>
            {workbook.sheets.map((sheet) => (
              <Chip
                key={sheet}
                label={sheet}
                selected={sheet === workbook.sheet}
                disabled={disabled}
                onPress={() => readWith({ sheet, opensWith: undefined })}
              />
            ))}
          </ChoiceGroup>
        </Stack>
      )}
      {tables.length > 0 && (
        <MenuGroup>
          {tables.map((table) => (
            <LinkRow
              key={table.key}
              icon={Columns3}
              title="Columns"
              caption={summaryOf(table)}
              onPress={() => setOpenKey(table.key)}
            />
          ))}
        </MenuGroup>
      )}
      {open && (
        <ColumnsSheet
          table={open}
          disabled={disabled}
          problem={online ? problem : 'Go online to change a column.'}
          onChoose={(at, role) =>
            readWith({
              columns: {
                ...input.columns,
                [open.key]: { ...input.columns?.[open.key], [at]: role },
              },
            })
          }
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </>
  );
}
