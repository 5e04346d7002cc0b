import { api, MAX_STOP_LIST_BYTES, stopListTextSchema } from '@hantar/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Page } from '../../../components/Page.tsx';
import { readClipboard } from '../../../services/device/clipboard.ts';
import { useOnline } from '../../../services/server/connection.ts';
import { messageOf } from '../../../services/server/failures.ts';
import { useApiMutation } from '../../../services/data/queries.ts';
import { Button, Card, Field, Footer, Text } from '../../../ui/index.ts';
import { startReview, usePastedList } from './store.ts';

const EXAMPLE = [
  'Aisha, 8123 4501, 2 Orchard Turn #B2-15 238801',
  'Ben, 8123 4502, 1 Raffles Quay 048583, Call first',
].join('\n');

export function ListEntry({ onLeave }: { onLeave: () => void }): ReactElement {
  const online = useOnline();
  const [text, setText] = useState(() => usePastedList.getState().text);
  const [problem, setProblem] = useState<string>();
  const read = useApiMutation(api.stopLists.read, {
    onError: (error) => setProblem(messageOf(error)),
    onSuccess(list) {
      if (list.rows.length > 0) startReview(list);
      else setProblem('No stops were found. Give each one a name, a phone and an address.');
    },
  });

  function enter(entered: string): void {
    setText(entered);
    setProblem(undefined);
    // A list that is past the limit could also fill the device's storage.
    if (entered.length <= MAX_STOP_LIST_BYTES) usePastedList.setState({ text: entered });
  }

  function review(list: string): void {
    const [issue] = stopListTextSchema.safeParse(list).error?.issues ?? [];
    if (issue) setProblem(issue.message);
    else read.mutate({ body: { text: list } });
  }

  async function reviewClipboard(): Promise<void> {
    const copied = await readClipboard();
    if (!copied) return setProblem('Nothing could be read from the clipboard. Paste into the box.');
    enter(copied);
    review(copied);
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
          <Button {...action} busy={read.isPending} disabled={!online} />
        </Footer>
      }
    >
      <Text tone="strong">
        Copy rows from a spreadsheet, one stop a line, or chat messages. You check every stop before
        it is added.
      </Text>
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
