import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function PointsHistoryScreen(): ReactElement {
  return <Page title="Points history" />;
}
