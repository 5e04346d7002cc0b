import { api, DAY, HOUR, type Estimate } from '@hantar/core';
import { eq, lt } from 'drizzle-orm';
import { after } from '../../platform/clock.ts';
import type { Subject, Timer } from '../../platform/services.ts';
import { estimate } from './estimates.ts';
import { getQuote, presentQuote } from './quotes.ts';
import { quotes } from './tables.ts';

/** Quotes hold contacts and addresses, so they go a day after they expire. */
const sweepQuotes: Timer = {
  kind: 'quotes.sweep',
  every: HOUR,
  async run({ db, clock }) {
    await db.delete(quotes).where(lt(quotes.expiresAt, after(clock.now(), -DAY)));
  },
};

/** A quote may be for a change to an order, so the call that makes one is in `views/quoting`. */
export const quotesSubject: Subject = {
  mount(router, services) {
    router.handle(
      api.estimates.create,
      ({ body, request }) => {
        const answer = (): Promise<Estimate> => estimate(services, body);
        return body.stops ? request.inTurn(answer) : answer();
      },
      { perMinute: 300 },
    );

    router.handle(api.quotes.get, async ({ userId, params }) =>
      presentQuote(await getQuote(services.db, userId, params.id)),
    );
  },
  timers: [sweepQuotes],
  reactions: {
    async 'account.deleting'({ db }, { user }) {
      await db.delete(quotes).where(eq(quotes.userId, user.id));
    },
  },
};
