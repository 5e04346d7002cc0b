import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function ChatScreen(): ReactElement {
  return <Page title="Chat" />;
}
