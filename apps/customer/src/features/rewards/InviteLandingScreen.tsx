import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function InviteLandingScreen(): ReactElement {
  return <Page title="Invitation" />;
}
