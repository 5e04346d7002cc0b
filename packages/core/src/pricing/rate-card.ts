import { z } from 'zod';
import { vehicleSchema } from './vehicles.ts';

const cents = z.int().min(0).max(1_000_000);
const centimetres = z.number().positive();

export const rateCardSchema = z.strictObject({
  /** Stored with every price that the card produces. */
  version: z
    .string()
    .min(1, 'Once the prices are your own, name their version, such as "2027-01".')
    .max(40),
  extraStopCents: cents,
  emergencyPercent: z.int().min(0).max(500),
  scheduledSlotCents: cents,
  vehicles: z.record(
    vehicleSchema,
    z.strictObject({
      baseCents: cents,
      perKmCents: cents,
      maxSizeCm: z.tuple([centimetres, centimetres, centimetres]),
      maxWeightKg: z.number().positive(),
    }),
  ),
});
export type RateCard = z.infer<typeof rateCardSchema>;

export const SAMPLE_RATE_CARD: RateCard = {
  version: '2027-01',
  extraStopCents: 300,
  emergencyPercent: 50,
  scheduledSlotCents: 0,
  vehicles: {
    motorcycle: { baseCents: 500, perKmCents: 60, maxSizeCm: [40, 25, 25], maxWeightKg: 8 },
    car: { baseCents: 800, perKmCents: 80, maxSizeCm: [70, 50, 50], maxWeightKg: 20 },
    mpv: { baseCents: 1400, perKmCents: 100, maxSizeCm: [110, 80, 50], maxWeightKg: 50 },
    van: { baseCents: 2500, perKmCents: 150, maxSizeCm: [160, 120, 100], maxWeightKg: 400 },
    lorry: { baseCents: 4500, perKmCents: 250, maxSizeCm: [290, 140, 170], maxWeightKg: 1200 },
  },
};
