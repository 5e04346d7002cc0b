import { api } from '@hantar/core';
import type { Subject } from '../platform/services.ts';
import { reviewList } from './review.ts';

export const stopListsSubject: Subject = {
  mount(router, { geo }) {
    router.handle(api.stopLists.read, ({ body }) => reviewList(body.text, geo));
  },
};
