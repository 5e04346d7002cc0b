import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function QuoteScreen(): ReactElement {
  return <Page title="Your quote" />;
}
