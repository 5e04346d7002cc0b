import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function TrackingScreen(): ReactElement {
  return <Page title="Tracking" />;
}
