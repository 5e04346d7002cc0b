import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function NotificationsScreen(): ReactElement {
  return <Page title="Notifications" />;
}
