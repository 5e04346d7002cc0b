import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { EmptyState } from '../../ui/index.ts';

export function ChatScreen(): ReactElement {
  return (
    <Page title="Chat">
      <EmptyState
        icon={MessageCircle}
        title="Chat is not available"
        message="This version cannot send messages. Go back to carry on."
      />
    </Page>
  );
}
