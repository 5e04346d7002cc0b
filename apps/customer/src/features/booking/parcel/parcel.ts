import { formatSize, parcelSchema, readSize, readWeight, type Parcel } from '@hantar/core';
import { z } from 'zod';

/** One kind of thing being sent, with its measures as typed. Either may be blank or unreadable. */
export const typedParcelSchema = z.object({
  name: z.string(),
  count: z.int(),
  weight: z.string(),
  size: z.string(),
  upright: z.boolean(),
  nothingOnTop: z.boolean(),
  stacksTo: parcelSchema.shape.stacksTo,
});
export type TypedParcel = z.infer<typeof typedParcelSchema>;

export function typedParcelOf({
  name,
  count = 1,
  weightKg,
  sizeCm,
  upright = false,
  nothingOnTop = false,
  stacksTo,
}: Partial<Parcel>): TypedParcel {
  const size = sizeCm ? formatSize(sizeCm) : '';
  return {
    name: name ?? '',
    count,
    weight: String(weightKg ?? ''),
    size,
    upright,
    nothingOnTop,
    ...(stacksTo && { stacksTo }),
  };
}

export function nameOf({ name }: TypedParcel): string {
  return name.trim() || 'Parcel';
}

/** As much of the parcel as can be read. */
export function parcelOf(typed: TypedParcel): Parcel {
  const { count, upright, nothingOnTop, stacksTo } = typed;
  const size = readSize(typed.size).value;
  const weightKg = readWeight(typed.weight).value;
  return {
    name: nameOf(typed),
    count,
    sizeCm: size && [...size],
    weightKg,
    upright,
    nothingOnTop,
    stacksTo,
  };
}

/** Why a measure cannot be read, or null. No vehicle is chosen while there is a reason. */
export function parcelsProblem(parcels: readonly TypedParcel[]): string | null {
  for (const parcel of parcels) {
    const problem = readWeight(parcel.weight).problem ?? readSize(parcel.size).problem;
    if (problem) return `${nameOf(parcel)}: ${problem}`;
  }
  return null;
}

/** A weight and a size on their own, as one unnamed parcel or as none. */
export function measuredParcels(weight = '', size = ''): TypedParcel[] {
  return weight || size ? [{ ...typedParcelOf({}), weight, size }] : [];
}
