import { useEffect, type ReactElement } from 'react';
import { ExistingAccountNotice } from '../features/auth/ExistingAccountNotice.tsx';
import { useEndPaidDraft } from '../features/booking/use-end-paid-draft.ts';
import { discardEndedEdits } from '../features/change/store.ts';
import { useChatFlow } from '../features/chat/use-chat-flow.ts';
import { Celebrations } from '../features/celebration/Celebrations.tsx';
import { Alerts } from '../features/notifications/Alerts.tsx';

/**
 * What floats above every screen, or runs beside them, while someone is signed in. It is mounted
 * afresh for each user, and can navigate with `useNavigation` and `useLinkTo`.
 */
export function Overlays(): ReactElement {
  useEndPaidDraft();
  useEffect(() => discardEndedEdits(), []);
  useChatFlow();
  return (
    <>
      <ExistingAccountNotice />
      <Celebrations />
      <Alerts />
    </>
  );
}
