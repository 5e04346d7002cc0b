import CircleCheck from 'lucide-react-native/icons/circle-check';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import type { Action } from '../../ui/action.ts';
import { Button, IconBadge } from '../../ui/index.ts';
import { AuthPage } from './AuthPage.tsx';

const EMBLEMS = {
  done: { icon: CircleCheck, tone: 'green' },
  dead: { icon: Unlink, tone: 'amber' },
} as const;

interface LinkOutcomeProps {
  kind: keyof typeof EMBLEMS;
  title: string;
  subline: string;
  action: Action;
}

/** The last page that a mailed link leads to. */
export function LinkOutcome({ kind, action, ...words }: LinkOutcomeProps): ReactElement {
  return (
    <AuthPage
      {...words}
      emblem={<IconBadge {...EMBLEMS[kind]} size={56} />}
      offlineNote="Going on needs a connection."
    >
      <Button {...action} />
    </AuthPage>
  );
}
