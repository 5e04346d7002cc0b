import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function PaymentMethodsScreen(): ReactElement {
  return <Page title="Payment methods" />;
}
