import { api } from '@hantar/core';
import { readFile } from '../../ordering/orders/file.ts';
import { draftBooking, presentQuote, saveQuote } from '../../ordering/quotes/quotes.ts';
import type { Subject } from '../../platform/services.ts';
import { draftChange } from './change.ts';

/** One call quotes both a booking and a change, which needs its order and that order's driver. */
export const quotingSubject: Subject = {
  mount(router, services) {
    const { db } = services;
    router.handle(
      api.quotes.create,
      async ({ userId, body }) => {
        const draft = body.orderId
          ? await draftChange(services, await readFile(db, { id: body.orderId, userId }), body)
          : await draftBooking(services, userId, body);
        return presentQuote(await saveQuote(db, userId, draft));
      },
      { perMinute: 120, isCostly: true },
    );
  },
};
