import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function PaymentScreen(): ReactElement {
  return <Page title="Payment" />;
}
