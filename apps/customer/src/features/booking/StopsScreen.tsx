import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function StopsScreen(): ReactElement {
  return <Page title="Stops" />;
}
