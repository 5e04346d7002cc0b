import type { ReactElement } from 'react';
import { Celebrations } from '../features/rewards/celebration/Celebrations.tsx';

/**
 * What floats above every screen, or runs beside them, while someone is signed in. It is mounted
 * afresh for each user, and can navigate with `useNavigation` and `useLinkTo`.
 */
export function Overlays(): ReactElement {
  return (
    <>
      <Celebrations />

      {/* Chat */}

      {/* Notifications */}
    </>
  );
}
