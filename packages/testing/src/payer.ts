import { payerApi, TEST_CARDS, type ReplyOf, type SheetSession } from '@hantar/core';
import { createClient } from '@hantar/server';

/** Submits the processor's sheet with a new card, as a customer's device does. */
export function submitCard(
  { url, secret }: SheetSession,
  number: string = TEST_CARDS.succeeds,
  save = false,
): Promise<ReplyOf<typeof payerApi.confirm>> {
  const card = { number, expiryMonth: 12, expiryYear: 2099, securityCode: '123', save };
  const source = { kind: 'new_card', ...card } as const;
  return createClient(url)(payerApi.confirm, { body: { secret, source } });
}
