import { z } from 'zod';
import { parsePhone } from '../fields/phone.ts';
import { lineField, optionalField, parsedField } from '../fields/text.ts';
import { latLngSchema } from '../geometry.ts';
import { orderTypeSchema } from '../orders/schedule.ts';
import { orderStatusSchema } from '../orders/status.ts';
import { MAX_DROPS, stopDetailsSchema } from '../orders/stops.ts';
import { windowSchema } from '../orders/window.ts';
import { parcelsSchema } from '../pricing/parcel.ts';
import { vehicleSchema } from '../pricing/vehicles.ts';
import {
  doneSchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  type Endpoints,
} from './endpoint.ts';
import { stopSchema } from './orders.ts';
import { legSchema } from './places.ts';

export const MAX_PROOF_BYTES = 2 * 1024 * 1024;
export const MAX_POSITIONS_PER_REPORT = 1000;

export const driverIdField = z
  .string('Name the driver.')
  .regex(/^[\w.-]{1,64}$/, 'A driver’s id is 1 to 64 letters, digits, dots and dashes.');
const byDriver = z.object({ driverId: driverIdField });

/** A driver's number may be from across the Causeway. */
const driverPhoneField = parsedField(
  (text) => parsePhone(text) ?? /^\+\d{8,15}$/.exec(text.replace(/[\s-]/g, ''))?.[0] ?? null,
  'Give a Singapore number, or one that starts with + and its country code.',
);

/** The revision of the job that the caller has in mind. */
const revisionField = z.int().positive().optional();
const aboutStop = byDriver.extend({ revision: revisionField });

export const stopParams = idParams.extend({
  seq: z.coerce.number<number>().int().min(0).max(MAX_DROPS),
});

/** What a driver needs to decide on a job. Its id is the order's. */
const offerSchema = z.object({
  id: idSchema,
  /** Rises each time that the sender changes the order. */
  revision: z.int(),
  type: orderTypeSchema,
  vehicle: vehicleSchema,
  scheduledAt: instantSchema.nullable(),
  matchingStartsAt: instantSchema.nullable(),
  distanceKm: z.number(),
  /** From reaching the pickup to the last drop-off, with handovers and waiting. */
  durationSeconds: z.int(),
  drops: z.int(),
  parcels: parcelsSchema,
  /** The drop-offs that have a window. A driver who is early for one waits. */
  windows: z.array(windowSchema.extend({ seq: z.int() })),
  pickup: latLngSchema,
});
export type JobOffer = z.infer<typeof offerSchema>;

const jobStopSchema = latLngSchema.extend({
  ...stopSchema.pick({ id: true, seq: true, status: true, finishedAt: true }).shape,
  /** The road to this stop. The pickup has one if the driver said where they set off from. */
  leg: legSchema.nullable(),
  /** The address, contacts and note, only while a driver holds the job. */
  details: stopDetailsSchema.nullable(),
});
export type JobStop = z.infer<typeof jobStopSchema>;

const jobSchema = offerSchema.extend({
  reference: z.string(),
  status: orderStatusSchema,
  driverId: z.string().nullable(),
  assignedAt: instantSchema.nullable(),
  stops: z.array(jobStopSchema),
});
export type Job = z.infer<typeof jobSchema>;

const positionReportSchema = latLngSchema.extend({
  orderId: idSchema,
  driverId: driverIdField,
  heading: z.number().min(0).max(360),
  /** When the fix was taken. The default is now, and a time in the future counts as now. */
  updatedAt: instantSchema.optional(),
});
export type PositionReport = z.infer<typeof positionReportSchema>;

const driverCall = { access: 'driver', params: idParams, reply: jobSchema } as const;
const stopCall = { ...driverCall, method: 'POST', params: stopParams, body: aboutStop } as const;

/** The calls with which a fleet finds and does jobs. Each is safe to repeat. */
export const dispatchApi = {
  offers: {
    method: 'GET',
    path: '/partner/driver/offers',
    access: 'driver',
    summary: 'Up to 100 jobs that are open now: emergencies first, then the longest waiting',
    query: z.object({ vehicle: vehicleSchema.optional() }),
    reply: pageOf(offerSchema),
  },
  jobs: {
    method: 'GET',
    path: '/partner/driver/jobs',
    access: 'driver',
    summary: 'The jobs that drivers hold now, to resume after a restart',
    query: pageQuery,
    reply: pageOf(jobSchema),
  },
  job: { ...driverCall, method: 'GET', path: '/partner/driver/jobs/:id', summary: 'A job' },
  take: {
    ...driverCall,
    method: 'POST',
    path: '/partner/driver/jobs/:id/take',
    summary: 'Take an open job. The first driver to do so gets it',
    body: byDriver.extend({
      name: lineField('the driver’s name', 80),
      plate: lineField('the number plate', 16),
      vehicle: vehicleSchema,
      /** Where the driver is, which gives the road to the pickup and its arrival time. */
      from: latLngSchema.optional(),
      /** A number on which the sender may call the driver until the order ends. */
      phone: optionalField(driverPhoneField),
      revision: revisionField,
    }),
  },
  dropOut: {
    ...driverCall,
    method: 'POST',
    path: '/partner/driver/jobs/:id/drop-out',
    summary: 'Give a job back before pickup',
    body: byDriver,
    reply: doneSchema,
  },
  arrive: {
    ...stopCall,
    path: '/partner/driver/jobs/:id/stops/:seq/arrive',
    summary: 'Arrive at the next stop. Stop 0 is the pickup',
  },
  uploadProof: {
    ...stopCall,
    path: '/partner/driver/jobs/:id/stops/:seq/proof',
    summary: 'Upload the next stop’s photo: a JPEG, PNG or WebP of up to 2 MB, in Base64',
    body: aboutStop.extend({ image: z.base64('Send the photo in Base64.') }),
    reply: doneSchema,
  },
  finish: {
    ...stopCall,
    path: '/partner/driver/jobs/:id/stops/:seq/finish',
    summary: 'Pick up at stop 0, or deliver the next drop-off, which needs its photo first',
    body: aboutStop.extend({
      /** What the recipient says, for a drop-off that `needsPin`. */
      pin: optionalField(
        z
          .string()
          .trim()
          .regex(/^\d{4}$/, 'A PIN has four digits.'),
      ),
      receivedBy: optionalField(lineField('who received it', 80)),
    }),
  },
  failDrop: {
    ...stopCall,
    path: '/partner/driver/jobs/:id/stops/:seq/fail',
    summary: 'Give up on the next drop-off, and go on',
    body: aboutStop.extend({ reason: lineField('the reason', 200) }),
  },
  depart: {
    ...driverCall,
    method: 'POST',
    path: '/partner/driver/jobs/:id/depart',
    summary: 'Leave the pickup. Reaching a drop-off implies it',
    body: byDriver,
  },
  reportPositions: {
    method: 'POST',
    path: '/partner/driver/positions',
    access: 'driver',
    summary: 'Report where drivers are. The reply lists the jobs that were lost or changed',
    body: z.object({ items: z.array(positionReportSchema).max(MAX_POSITIONS_PER_REPORT) }),
    reply: z.object({
      lostJobs: z.array(idSchema),
      /** Each reported job that its sender has ever changed, with its present revision. */
      changedJobs: z.array(offerSchema.pick({ id: true, revision: true })),
    }),
  },
  failOrder: {
    method: 'POST',
    path: '/partner/support/orders/:id/fail',
    access: 'support',
    summary: 'End an order whose driver has vanished. Any refund is a call of its own',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
