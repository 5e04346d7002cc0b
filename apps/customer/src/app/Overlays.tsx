import type { ReactElement } from 'react';

/**
 * What floats above every screen, or runs beside them, while someone is signed in. It is mounted
 * afresh for each user, and can navigate with `useNavigation` and `useLinkTo`.
 */
export function Overlays(): ReactElement {
  return (
    <>
      {/* Rewards */}

      {/* Chat */}

      {/* Notifications */}
    </>
  );
}
