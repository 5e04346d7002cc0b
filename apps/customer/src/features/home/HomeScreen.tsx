import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function HomeScreen(): ReactElement {
  return <Page title="Home" root />;
}
