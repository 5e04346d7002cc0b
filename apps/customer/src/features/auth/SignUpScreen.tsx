import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function SignUpScreen(): ReactElement {
  return <Page title="Create an account" />;
}
