import { api } from '@hantar/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOnline } from '../../services/server/connection.ts';
import { useIsForeground } from '../../services/device/foreground.ts';
import { useApi, useApiMutation } from '../../services/data/queries.ts';

export function useUnread(threadId: string): number {
  const threads = useApi(api.chat.unread).data?.items;
  return threads?.find((thread) => thread.threadId === threadId)?.count ?? 0;
}

/** Marks a thread as read up to its latest message, whenever the customer is looking at it. */
export function useMarkRead(threadId: string, messageId: string | undefined): void {
  const { mutate } = useApiMutation(api.chat.markRead, { refreshes: [api.chat.unread] });
  const isDue = [useUnread(threadId) > 0, useIsFocused(), useIsForeground(), useOnline()].every(
    Boolean,
  );
  useEffect(() => {
    if (isDue && messageId) mutate({ params: { id: threadId }, body: { messageId } });
  }, [isDue, threadId, messageId, mutate]);
}
