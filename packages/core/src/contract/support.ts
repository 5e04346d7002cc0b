/** How support finds a customer and lets them back in. Its other calls are with each subject. */
import { z } from 'zod';
import { parseCode } from '../codes.ts';
import { emailField } from '../fields/email.ts';
import { phoneField } from '../fields/phone.ts';
import { parsedField } from '../fields/text.ts';
import { userSchema } from './accounts.ts';
import { idParams, pageOf, pageQuery, type Endpoints } from './endpoint.ts';
import { ordersApi } from './orders.ts';

export const supportLookUpApi = {
  findOrders: {
    ...ordersApi.list,
    path: '/partner/support/orders',
    access: 'support',
    summary: 'The orders with a reference, in any case and spacing',
    query: pageQuery.extend({
      reference: parsedField(parseCode, 'Give an order’s reference, such as K7M4 QX94.'),
    }),
  },
  findCustomers: {
    method: 'GET',
    path: '/partner/support/customers',
    access: 'support',
    summary: 'The customers who have this email address or this phone number',
    query: z
      .object({ email: emailField.optional(), phone: phoneField.optional() })
      .refine(({ email, phone }) => email ?? phone, 'Give an email address or a phone number.'),
    reply: pageOf(userSchema),
  },
  customer: {
    method: 'GET',
    path: '/partner/support/customers/:id',
    access: 'support',
    summary: 'A customer',
    params: idParams,
    reply: userSchema,
  },
  customerOrders: {
    ...ordersApi.list,
    path: '/partner/support/customers/:id/orders',
    access: 'support',
    summary: 'A customer’s orders, newest first',
    params: idParams,
  },
} as const satisfies Endpoints;

export const supportAccountsApi = {
  confirmEmail: {
    method: 'PUT',
    path: '/partner/support/customers/:id/email',
    access: 'support',
    summary:
      'Give a confirmed email to a customer who has none, so that they can reset the password',
    params: idParams,
    body: z.object({ email: emailField }),
    reply: userSchema,
  },
} as const satisfies Endpoints;
