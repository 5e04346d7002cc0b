import { z } from 'zod';
import { birthdayField } from '../fields/birthday.ts';
import { userSchema } from './accounts.ts';
import { idParams, type Endpoints } from './endpoint.ts';

export const birthdayStatusSchema = z.object({
  birthday: z.iso.date().nullable(),
  /** Null until there is a birthday. */
  nextBonusOn: z.iso.date().nullable(),
  /** Every bonus so far, newest first. */
  bonuses: z.array(z.object({ dueOn: z.iso.date(), points: z.int() })),
});
export type BirthdayStatus = z.infer<typeof birthdayStatusSchema>;

export const birthdayApi = {
  status: {
    method: 'GET',
    path: '/me/birthday',
    access: 'customer',
    summary: 'The next birthday bonus, and those already paid',
    reply: birthdayStatusSchema,
  },
} as const satisfies Endpoints;

export const supportBirthdayApi = {
  correct: {
    method: 'PUT',
    path: '/partner/support/customers/:id/birthday',
    access: 'support',
    summary: 'Correct a birthday. That never brings a second bonus in one calendar year',
    params: idParams,
    body: z.object({ birthday: birthdayField }),
    reply: userSchema.pick({ id: true, birthday: true }),
  },
} as const satisfies Endpoints;
