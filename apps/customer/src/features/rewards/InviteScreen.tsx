import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function InviteScreen(): ReactElement {
  return <Page title="Invite friends" />;
}
