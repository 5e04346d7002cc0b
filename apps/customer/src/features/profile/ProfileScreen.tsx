import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function ProfileScreen(): ReactElement {
  return <Page title="Profile" root />;
}
