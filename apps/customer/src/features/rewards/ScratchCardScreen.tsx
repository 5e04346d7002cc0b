import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function ScratchCardScreen(): ReactElement {
  return <Page title="Scratch card" />;
}
