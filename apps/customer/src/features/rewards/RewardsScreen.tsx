import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function RewardsScreen(): ReactElement {
  return <Page title="Rewards" root />;
}
