import type { Ending } from '@hantar/core';
import type { ComponentProps, ReactElement } from 'react';
import { useEnding } from '../../services/data/endings.ts';
import { Banner } from '../../ui/index.ts';

const NOTICES: Record<Ending, ComponentProps<typeof Banner>> = {
  expired: { kind: 'info', message: 'Your session has ended. Sign in to carry on.' },
  password_reset: {
    kind: 'success',
    title: 'Password changed',
    message: 'That signed you out everywhere. Sign in with the new password.',
  },
  deleted: { kind: 'success', message: 'Your account has been deleted.' },
};

/** Says why the last session ended, if it is a reason that this screen should give. */
export function EndingNotice({ of }: { of: Ending[] }): ReactElement | null {
  const ending = useEnding();
  return ending && of.includes(ending) ? <Banner {...NOTICES[ending]} /> : null;
}
