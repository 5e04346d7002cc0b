import { DONE, webhookPath, type GatewayName, type GatewayNotice } from '@hantar/core';
import type { FastifyInstance } from 'fastify';
import { gatewaysOf } from '../../money/gateways/index.ts';
import type { Services } from '../../platform/services.ts';
import { settlePayout } from './refunds.ts';
import { isOurReference, settleCredit, settleFailedCredit, settleIntent } from './settle.ts';

/** A repeated notice changes nothing, and neither gateway is believed about the other's money. */
async function actOn(
  services: Services,
  gateway: GatewayName,
  notice: GatewayNotice,
): Promise<void> {
  if (notice.type === 'payout') {
    if (isOurReference(notice.payout.reference))
      await settlePayout(services, gateway, notice.payout);
  } else if (gateway === 'processor') {
    if (notice.type === 'intent') await settleIntent(services, notice.intent);
  } else {
    if (notice.type === 'credit') await settleCredit(services, notice.credit);
    if (notice.type === 'credit_failed') await settleFailedCredit(services, notice.reference);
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
        await actOn(services, name, notice);
        return DONE;
      });
    }
  });
}
