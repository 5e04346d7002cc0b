import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { RoundButton } from '../../ui/index.ts';
import { useUnread } from './use-unread.ts';

/** Opens the thread with an order's driver. */
export function ChatButton({ orderId }: { orderId: string }): ReactElement {
  const navigation = useNavigation();
  const unread = useUnread(orderId);
  return (
    <RoundButton
      variant="primary"
      icon={MessageCircle}
      label={unread > 0 ? `Chat, ${unread} unread` : 'Chat'}
      badge={unread}
      onPress={() => navigation.navigate('Chat', { threadId: orderId })}
    />
  );
}
