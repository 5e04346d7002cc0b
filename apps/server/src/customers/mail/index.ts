import type { Subject } from '../../platform/services.ts';
import { mountUnsubscribe } from './unsubscribe.ts';

export const mailSubject: Subject = {
  mount: ({ app }, services) => mountUnsubscribe(app, services),
};
