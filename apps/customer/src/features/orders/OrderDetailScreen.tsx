import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function OrderDetailScreen(): ReactElement {
  return <Page title="Order" />;
}
