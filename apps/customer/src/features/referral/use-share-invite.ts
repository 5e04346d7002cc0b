import { inviteMessage } from '@hantar/core';
import { useMeta } from '../../services/data/meta.ts';
import { serverAddress } from '../../services/server/server-address';
import { shareText } from '../../services/device/share.ts';
import { showToast } from '../../ui/index.ts';

const NOTICES = {
  copied: 'Invitation copied. Paste it to a friend.',
  failed: 'That could not be shared. Tell your friend the code instead.',
};

/** The address that invitations lead to. */
export function usePublicUrl(): string {
  return useMeta().data?.publicUrl ?? serverAddress();
}

export function useShareInvite(): (code: string) => Promise<void> {
  const publicUrl = usePublicUrl();
  return async (code) => {
    const outcome = await shareText(inviteMessage(publicUrl, code));
    if (outcome === 'copied' || outcome === 'failed') showToast({ message: NOTICES[outcome] });
  };
}
