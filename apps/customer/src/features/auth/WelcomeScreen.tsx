import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function WelcomeScreen(): ReactElement {
  return <Page title="Welcome" root />;
}
