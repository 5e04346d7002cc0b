import { useEffect, type ReactElement } from 'react';
import { useEndPaidDraft } from '../features/booking/use-end-paid-draft.ts';
import { keepChatFlowing } from '../features/chat/outbox.ts';
import { Celebrations } from '../features/celebration/Celebrations.tsx';
import { notificationService } from '../services/push/push.ts';

/**
 * What floats above every screen, or runs beside them, while someone is signed in. It is mounted
 * afresh for each user, and can navigate with `useNavigation` and `useLinkTo`.
 */
export function Overlays(): ReactElement {
  useEndPaidDraft();
  useEffect(keepChatFlowing, []);
  useEffect(() => void notificationService.register(), []);
  return <Celebrations />;
}
