import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function SignInScreen(): ReactElement {
  return <Page title="Sign in" />;
}
