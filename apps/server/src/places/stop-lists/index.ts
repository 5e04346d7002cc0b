import { api, MAX_STOP_LIST_BYTES } from '@hantar/core';
import type { Subject } from '../../platform/services.ts';
import { reviewList } from './review.ts';

export const stopListsSubject: Subject = {
  mount(router, { geo }) {
    router.handle(api.stopLists.read, ({ body }) => reviewList(body.text, geo), {
      // Each call is up to a thousand searches.
      perMinute: 20,
      isCostly: true,
      // JSON may spend six bytes on a character.
      bodyLimit: 8 * MAX_STOP_LIST_BYTES,
    });
  },
};
