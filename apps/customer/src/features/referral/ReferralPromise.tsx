import { api, REFERRAL_POINTS, REFERRAL_WORTH } from '@hantar/core';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useApi } from '../../services/data/queries.ts';
import { Card, IconBadge, ListRow } from '../../ui/index.ts';

/** Reminds an invited customer of their reward until it is paid. It shows nothing to anyone else. */
export function ReferralPromise(): ReactElement | null {
  const invitation = useApi(api.referrals.status).data?.invitation;
  if (invitation?.status !== 'waiting') return null;
  const inviter = invitation.inviterName ?? 'a friend';
  return (
    <Card variant="dashed" testID="referral-promise">
      <ListRow
        leading={<IconBadge icon={Gift} tone="red" filled />}
        title={`${REFERRAL_WORTH} is waiting for you`}
        caption={`${REFERRAL_POINTS} points after your first delivery, thanks to ${inviter}.`}
      />
    </Card>
  );
}
