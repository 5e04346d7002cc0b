import { api, type User } from '@hantar/core';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { setCached } from '../../services/data/cache.ts';
import { useApiMutation } from '../../services/data/queries.ts';
import { useOnline } from '../../services/server/connection.ts';
import { messageOf } from '../../services/server/failures.ts';
import { showToast, SwitchRow } from '../../ui/index.ts';

export function RewardMailSwitch({ user }: { user: User }): ReactElement {
  const online = useOnline();
  const save = useApiMutation(api.me.update, {
    onSuccess: (saved) => setCached(api.me.get, {}, saved),
    onError: (error) => showToast({ message: messageOf(error) }),
  });
  const unsaved = save.isPending ? save.variables.body.wantsRewardMail : undefined;
  return (
    <SwitchRow
      plain
      icon={MailOpen}
      title="Reward emails"
      caption="Birthday gifts, referrals and expiring vouchers"
      value={unsaved ?? user.wantsRewardMail}
      disabled={!online}
      onChange={(wantsRewardMail) => save.mutate({ body: { wantsRewardMail } })}
    />
  );
}
