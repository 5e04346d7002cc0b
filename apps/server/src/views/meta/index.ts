import { api } from '@hantar/core';
import type { Subject } from '../../platform/services.ts';

export const metaSubject: Subject = {
  mount(router, { config, geo, publicUrl }) {
    router.handle(api.meta.get, () => ({
      mode: config.mode,
      publicUrl: publicUrl(),
      map: geo.info,
      rateCard: config.rateCard,
    }));
  },
};
