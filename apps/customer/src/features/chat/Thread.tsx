import { api, MINUTE } from '@hantar/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { QueryState } from '../../components/QueryState.tsx';
import { useNow } from '../../services/server/clock.ts';
import { usePagedApi } from '../../services/data/queries.ts';
import { space } from '../../theme/index.ts';
import { Button, EmptyState, Text } from '../../ui/index.ts';
import { SentBubble, UnsentBubble } from './Bubbles.tsx';
import { entriesOf, type Entry } from './entries.ts';
import type { MessageListHandle } from './message-list-props.ts';
import { MessageList } from './MessageList';
import { useOutbox } from './outbox.ts';
import { useMarkRead } from './use-unread.ts';

interface ThreadProps {
  id: string;
  /** Whether it takes messages. */
  open: boolean;
  /** What to write, shown while it is empty. */
  hint?: string;
}

export function Thread({ id, open, hint }: ThreadProps): ReactElement {
  const history = usePagedApi(api.chat.messages, { params: { id }, query: {} });
  const unsent = useOutbox(
    useShallow((outbox) => outbox.filter(({ threadId }) => threadId === id)),
  );
  const entries = entriesOf(history.data ?? [], unsent, useNow(MINUTE));
  useMarkRead(id, history.data?.[0]?.id);

  const list = useRef<MessageListHandle>(null);
  const lastWritten = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (lastWritten) list.current?.scrollToEnd();
  }, [lastWritten]);

  function renderEntry(entry: Entry): ReactElement {
    if (entry.kind === 'sent') return <SentBubble message={entry.message} author={entry.author} />;
    if (entry.kind === 'unsent') return <UnsentBubble message={entry.message} open={open} />;
    return (
      <Text variant="overline" align="center" style={styles.day}>
        {entry.label}
      </Text>
    );
  }

  return (
    <QueryState
      // What is waiting to send shows even if the history has never loaded.
      query={{ ...history, data: history.data || unsent.length > 0 ? entries : undefined }}
      empty={<EmptyState icon={MessageCircle} title="No messages yet" message={hint} />}
    >
      {() => (
        <MessageList
          ref={list}
          entries={entries}
          renderEntry={renderEntry}
          header={
            history.hasNextPage ? (
              <Button
                variant="link"
                label="Show earlier messages"
                busy={history.isFetchingNextPage}
                onPress={history.loadMore}
              />
            ) : null
          }
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: space.md } });
