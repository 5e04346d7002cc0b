import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Button } from '../../ui/index.ts';

/** Opens the thread with an order's driver. */
export function ChatButton({ orderId }: { orderId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      small
      icon={MessageCircle}
      label="Chat"
      onPress={() => navigation.navigate('Chat', { threadId: orderId })}
    />
  );
}
