import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function AddressesScreen(): ReactElement {
  return <Page title="Addresses" />;
}
