import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function ReceiptScreen(): ReactElement {
  return <Page title="Receipt" />;
}
