import { api } from '@hantar/core';
import type { Subject } from '../../platform/services.ts';

export const metaSubject: Subject = {
  mount(router, { config, geo, gateways, publicUrl }) {
    const { legalName, contacts, includes, excludes } = config.operator;
    router.handle(api.meta.get, () => ({
      mode: config.mode,
      publicUrl: publicUrl(),
      map: geo.info,
      rateCard: config.rateCard,
      operator: { legalName, contacts },
      includes,
      excludes,
      features: {
        ...config.fleet,
        cards: gateways.processor !== undefined,
        paynow: gateways.bank !== undefined,
        sms: config.outbound.SMS_WEBHOOK_URL !== undefined,
      },
    }));
  },
};
