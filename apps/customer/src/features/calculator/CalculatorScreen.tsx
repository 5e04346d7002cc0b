import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function CalculatorScreen(): ReactElement {
  return <Page title="Price calculator" />;
}
