import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { LinkRow, Pill } from '../../ui/index.ts';
import { useUnread } from './use-unread.ts';

/** A menu's way into a thread. */
export function ChatRow({ title, threadId }: { title: string; threadId: string }): ReactElement {
  const navigation = useNavigation();
  const unread = useUnread(threadId);
  return (
    <LinkRow
      icon={MessageCircle}
      title={title}
      trailing={unread > 0 ? <Pill tone="red" label={`${unread} unread`} /> : undefined}
      onPress={() => navigation.navigate('Chat', { threadId })}
    />
  );
}
