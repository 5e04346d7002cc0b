import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Count } from '../../ui/index.ts';
import { useUnread } from './use-unread.ts';

/** Opens the thread with an order's driver. */
export function ChatButton({ orderId }: { orderId: string }): ReactElement {
  const navigation = useNavigation();
  const unread = useUnread(orderId);
  return (
    <View>
      <Button
        small
        icon={MessageCircle}
        label="Chat"
        aria-label={unread > 0 ? `Chat, ${unread} unread` : undefined}
        onPress={() => navigation.navigate('Chat', { threadId: orderId })}
      />
      <Count value={unread} tone="neutral" />
    </View>
  );
}
