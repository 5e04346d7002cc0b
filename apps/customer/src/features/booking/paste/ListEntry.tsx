import {
  MAX_STOP_FILE_BYTES,
  MAX_STOP_LIST_BYTES,
  STOP_FILE_TOO_LARGE,
  stopListTextSchema,
} from '@hantar/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Page } from '../../../components/Page.tsx';
import type { ChosenFile } from '../../../services/device/chosen-file.ts';
import { readClipboard } from '../../../services/device/clipboard.ts';
import { chooseFile, useFileDrop } from '../../../services/device/files';
import { useOnline } from '../../../services/server/connection.ts';
import { Banner, Button, Card, Field, Footer, ListRow, Text } from '../../../ui/index.ts';
import { usePastedList } from './store.ts';
import { useListReading } from './use-list-reading.ts';

const EXAMPLE = [
  'Aisha, 8123 4501, 2 Orchard Turn #B2-15 238801',
  'Ben, 8123 4502, 1 Raffles Quay 048583, Call first',
].join('\n');

export function ListEntry({ onLeave }: { onLeave: () => void }): ReactElement {
  const online = useOnline();
  const [text, setText] = useState(() => usePastedList.getState().text);
  const [problem, setProblem] = useState<string>();
  const [fileProblem, setFileProblem] = useState<string>();
  const typed = useListReading(setProblem);
  const filed = useListReading(setFileProblem);
  const isDraggedOver = useFileDrop((file) => void reviewFile(async () => file));

  function enter(entered: string): void {
    setText(entered);
    setProblem(undefined);
    // A list that is past the limit could also fill the device's storage.
    if (entered.length <= MAX_STOP_LIST_BYTES) usePastedList.setState({ text: entered });
  }

  function review(list: string): void {
    const [issue] = stopListTextSchema.safeParse(list).error?.issues ?? [];
    if (issue) setProblem(issue.message);
    else typed.read({ text: list });
  }

  async function reviewClipboard(): Promise<void> {
    const copied = await readClipboard();
    if (!copied) return setProblem('Nothing could be read from the clipboard. Paste into the box.');
    enter(copied);
    review(copied);
  }

  async function reviewFile(choose: () => Promise<ChosenFile | undefined>): Promise<void> {
    setFileProblem(undefined);
    try {
      const file = await choose();
      if (!file) return;
      if (file.bytes > MAX_STOP_FILE_BYTES) setFileProblem(STOP_FILE_TOO_LARGE);
      else filed.read({ file: await file.base64(), name: file.name });
    } catch {
      setFileProblem('That file could not be opened. Save it to this device, and try again.');
    }
  }

  const action = text
    ? { label: 'Review the list', onPress: () => review(text) }
    : {
        label: 'Paste from clipboard',
        icon: ClipboardPaste,
        onPress: () => void reviewClipboard(),
      };
  return (
    <Page
      title="Paste a list"
      onBack={onLeave}
      gap="lg"
      offlineNote="Reading a list needs a connection."
      footer={
        <Footer>
          <Button {...action} busy={typed.isReading || filed.isReading} disabled={!online} />
        </Footer>
      }
    >
      <Text tone="strong">
        Use your shop’s export or a spreadsheet, or paste rows, lines or chat messages. You check
        every stop before it is added.
      </Text>
      <Card
        variant="dashed"
        tone={isDraggedOver ? 'green' : undefined}
        disabled={!online || filed.isReading}
        onPress={() => void reviewFile(chooseFile)}
      >
        <ListRow
          icon={FileUp}
          title={
            filed.isReading
              ? 'Reading the file…'
              : isDraggedOver
                ? 'Drop the file'
                : 'Choose a file'
          }
          caption={`CSV, TSV, TXT or XLSX, up to ${MAX_STOP_FILE_BYTES / 1e6} MB`}
        />
      </Card>
      {fileProblem ? <Banner kind="error" message={fileProblem} /> : null}
      <Field
        label="Your list"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={enter}
        error={problem}
        style={styles.box}
      />
      <Card variant="inset" padding="md" gap="xs">
        <Text variant="overline">For example</Text>
        <Text variant="caption" tone="strong">
          {EXAMPLE}
        </Text>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ box: { height: 200 } });
