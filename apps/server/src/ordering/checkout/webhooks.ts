import { DAY, DONE, HOUR, webhookPath, type GatewayName, type GatewayNotice } from '@hantar/core';
import { lt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { after } from '../../platform/clock.ts';
import { prepared } from '../../platform/database/prepared.ts';
import type { Services } from '../../platform/services.ts';
import type { Timer } from '../../platform/timers.ts';
import type { Work } from '../../platform/work.ts';
import { gatewaysOf } from '../../money/gateways/index.ts';
import { settlePayout } from './refunds.ts';
import { settleCredit, settleFailedCredit, settleIntent } from './settle.ts';
import { isOurReference } from './store.ts';
import { gatewayNotices } from '../../money/payments/tables.ts';

const KEPT_FOR = 7 * DAY;

const insertUnlessSeen = prepared((db, notice: typeof gatewayNotices.$inferInsert) =>
  db.insert(gatewayNotices).values(notice).onConflictDoNothing().returning(),
);

async function actOn(work: Work, gateway: GatewayName, notice: GatewayNotice): Promise<void> {
  const stored = await insertUnlessSeen(work.db, { gateway, id: notice.id, receivedAt: work.now });
  if (stored.length === 0) return;

  // Neither gateway is believed about the other's money.
  if (notice.type === 'payout') {
    if (isOurReference(notice.payout.reference)) await settlePayout(work, notice.payout);
  } else if (gateway === 'processor') {
    if (notice.type === 'intent') await settleIntent(work, notice.intent);
  } else {
    if (notice.type === 'credit') await settleCredit(work, notice.credit);
    if (notice.type === 'credit_failed') await settleFailedCredit(work, notice.reference);
  }
}

export function mountWebhooks(app: FastifyInstance, services: Services): void {
  const gateways = gatewaysOf(services);
  void app.register(async (scope) => {
    // A signature covers the body exactly as it was sent.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string' }, (_, text, done) => done(null, text));

    for (const name of ['processor', 'bank'] as const) {
      const options = { config: { rateLimit: false }, schema: { hide: true } } as const;
      scope.post<{ Body?: string }>(webhookPath(name), options, async ({ body = '', headers }) => {
        const notice = gateways[name].readNotice(body, headers, services.clock.now());
        await services.transact((work) => actOn(work, name, notice));
        return DONE;
      });
    }
  });
}

export const noticeSweep: Timer = {
  kind: 'payment.sweep_notices',
  every: HOUR,
  async run({ db, clock }) {
    await db
      .delete(gatewayNotices)
      .where(lt(gatewayNotices.receivedAt, after(clock.now(), -KEPT_FOR)));
  },
};
