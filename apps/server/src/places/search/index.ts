import { api } from '@hantar/core';
import type { Subject } from '../../platform/services.ts';
import { requireServed } from './served.ts';

export const placesSubject: Subject = {
  mount(router, { geo }) {
    router.handle(
      api.places.search,
      ({ query }) => ({
        items: geo.search(query.q),
        nextCursor: null,
      }),
      { isCostly: true },
    );

    router.handle(api.places.locate, ({ query }) => geo.locate(query.q), { isCostly: true });

    router.handle(api.places.nearest, ({ query }) => {
      requireServed(geo, query, 'This pin');
      return geo.nearest(query);
    });
  },
};
