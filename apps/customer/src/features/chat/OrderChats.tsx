import { SUPPORT_THREAD, type Order } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { MenuGroup, LinkRow } from '../../ui/index.ts';
import { ChatRow } from './ChatRow.tsx';

/** An order's messages, which outlast it, and the way to report it. */
export function OrderChats({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuGroup>
      {order.timeline.some(({ move }) => move === 'assign') && (
        <ChatRow title="Messages with the driver" threadId={order.id} />
      )}
      <LinkRow
        icon={Flag}
        title="Report a problem"
        onPress={() => navigation.navigate('Chat', { threadId: SUPPORT_THREAD, orderId: order.id })}
      />
    </MenuGroup>
  );
}
