import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

export function ResetPasswordScreen(): ReactElement {
  return <Page title="Reset password" />;
}
