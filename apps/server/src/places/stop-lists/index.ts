import { api, MAX_STOP_FILE_BYTES } from '@hantar/core';
import type { Subject } from '../../platform/services.ts';
import { readList } from './read.ts';
import { reviewList } from './review.ts';

export const stopListsSubject: Subject = {
  mount(router, { geo }) {
    router.handle(
      api.stopLists.read,
      async ({ body }) => reviewList(await readList(body, geo), geo),
      {
        // Each call is up to a thousand searches.
        perMinute: 20,
        isCostly: true,
        // Base64 adds a third. The rest lets a file that is somewhat too large be told so.
        bodyLimit: 3 * MAX_STOP_FILE_BYTES,
      },
    );
  },
};
