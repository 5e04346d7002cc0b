import { z } from 'zod';
import { lineField, opaqueId, optionalField } from '../fields/text.ts';
import { latLngSchema } from '../geometry.ts';
import { stopFields } from '../orders/stops.ts';
import { doneSchema, idParams, idSchema, pageOf, type Endpoints } from './endpoint.ts';

/** Few enough to send in one reply and keep on a device. */
export const MAX_ADDRESSES = 200;

export const addressSchema = latLngSchema.extend({
  id: idSchema,
  userId: idSchema,
  label: z.string(),
  line: z.string(),
  postalCode: z.string().nullable(),
  unit: z.string().nullable(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  isFavourite: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;

export const addressFields = stopFields
  .pick({ line: true, lat: true, lng: true, postalCode: true, unit: true })
  .extend({
    label: lineField('a label', 40),
    contactName: optionalField(stopFields.shape.contactName),
    contactPhone: optionalField(stopFields.shape.contactPhone),
    isFavourite: z.boolean().optional(),
  });
export type AddressFields = z.output<typeof addressFields>;

export const addressesApi = {
  list: {
    method: 'GET',
    path: '/addresses',
    access: 'customer',
    summary: 'Every saved address, by label',
    reply: pageOf(addressSchema),
  },
  create: {
    method: 'POST',
    path: '/addresses',
    access: 'customer',
    summary: 'Save an address. Saving it again, or with the same key, changes that entry',
    body: addressFields.extend({ key: opaqueId(100).optional() }),
    reply: addressSchema,
  },
  update: {
    method: 'PATCH',
    path: '/addresses/:id',
    access: 'customer',
    summary: 'Change the fields given. Null or a blank clears an optional one',
    params: idParams,
    body: addressFields.partial(),
    reply: addressSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/addresses/:id',
    access: 'customer',
    summary: 'Delete a saved address',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
