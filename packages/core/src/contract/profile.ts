import { newcomerFields, userSchema } from './accounts.ts';
import type { Endpoints } from './endpoint.ts';

export const meApi = {
  get: {
    method: 'GET',
    path: '/me',
    access: 'customer',
    summary: 'The signed-in customer',
    reply: userSchema,
  },
  update: {
    method: 'PATCH',
    path: '/me',
    access: 'customer',
    summary: 'Change the name, set the birthday once, or add a referral code',
    body: newcomerFields.partial(),
    reply: userSchema,
  },
} as const satisfies Endpoints;
