import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function OrdersScreen(): ReactElement {
  return <Page title="Orders" root />;
}
