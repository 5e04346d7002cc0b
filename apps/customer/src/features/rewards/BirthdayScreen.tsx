import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function BirthdayScreen(): ReactElement {
  return <Page title="Birthday bonus" />;
}
