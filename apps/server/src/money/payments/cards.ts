/** Saved cards live at the processor, under the customer's id. We store nothing of them. */
import { api, DONE } from '@hantar/core';
import type { Router } from '../../platform/http/router.ts';
import type { Services, Timer } from '../../platform/services.ts';
import { gatewaysOf } from '../gateways/index.ts';

/** Saving a card tells whether it is good, which is what people with stolen numbers want to know. */
const SETUPS_PER_MINUTE = 20;

export function mountCards(router: Router, services: Services): void {
  const { processor } = gatewaysOf(services);

  router.handle(api.cards.list, async ({ userId }) => ({
    items: await processor.listCards(userId),
    nextCursor: null,
  }));

  router.handle(api.cards.add, ({ userId }) => processor.createCardSetup(userId), {
    perMinute: SETUPS_PER_MINUTE,
  });

  router.handle(api.cards.remove, async ({ userId, params }) => {
    await processor.removeCard(userId, params.id);
    return DONE;
  });
}

export const forgetCardsTimer: Timer = {
  kind: 'payment.forget_cards',
  run: (services, userId) => gatewaysOf(services).processor.forgetCustomer(userId),
};
