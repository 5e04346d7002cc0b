import { z } from 'zod';
import { createStoredStore } from '../../services/session/stored-store.ts';

/** The key of the option that was last paid with, which the next checkout opens on. */
export const useLastMethod = createStoredStore({
  name: 'last-payment-method',
  scope: 'user',
  schema: z.object({ key: z.string().nullable() }),
  initial: { key: null },
});

/** A new card is not remembered: if it was saved, it is the first option next time. */
export function rememberMethod(key: string): void {
  useLastMethod.setState({ key: key === 'new_card' ? null : key });
}
