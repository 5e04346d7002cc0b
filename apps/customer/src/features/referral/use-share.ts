import { inviteMessage, nudgeMessage } from '@hantar/core';
import { useMeta } from '../../services/data/meta.ts';
import { shareText } from '../../services/device/share.ts';
import { serverAddress } from '../../services/server/server-address';
import { showToast } from '../../ui/index.ts';

const NOTICES = {
  copied: 'Message copied. Paste it to your friend.',
  failed: 'That could not be shared or copied.',
};

async function share(message: string): Promise<void> {
  const outcome = await shareText(message);
  if (outcome === 'copied' || outcome === 'failed') showToast({ message: NOTICES[outcome] });
}

/** The address that invitations lead to. */
export function usePublicUrl(): string {
  return useMeta().data?.publicUrl ?? serverAddress();
}

interface Sharing {
  invite: (code: string) => void;
  nudge: (friendName: string) => void;
}

export function useShare(): Sharing {
  const publicUrl = usePublicUrl();
  return {
    invite: (code) => void share(inviteMessage(publicUrl, code)),
    nudge: (friendName) => void share(nudgeMessage(publicUrl, friendName)),
  };
}
