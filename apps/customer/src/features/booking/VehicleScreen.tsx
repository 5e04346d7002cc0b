import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function VehicleScreen(): ReactElement {
  return <Page title="Vehicle and time" />;
}
