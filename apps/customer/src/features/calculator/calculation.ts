import { isRoundTrip, type OpenTrip, type OrderType, type Vehicle } from '@hantar/core';
import type { PickedPlace } from '../places/PlacePicker.tsx';
import type { TypedParcel } from '../booking/parcel/parcel.ts';
import type { BookingStart } from '../booking/start-booking.ts';

/** All that the customer has entered. Measures stay as typed, and each mode keeps its own entries. */
export interface Calculation {
  mode: 'route' | 'distance';
  pickup: PickedPlace | null;
  /** In the order entered. */
  drops: PickedPlace[];
  optimise: boolean;
  distance: string;
  dropCount: number;
  type: OrderType;
  /** Epoch milliseconds. It counts only for a scheduled delivery. */
  scheduledAt: number | null;
  parcels: TypedParcel[];
  /** Until the customer chooses, the cheapest vehicle that fits is selected. */
  vehicle: Vehicle | null;
}

/** The props of a part that edits the calculation. */
export interface CalculationProps {
  calculation: Calculation;
  onChange: (changes: Partial<Calculation>) => void;
}

export const BLANK_CALCULATION: Calculation = {
  mode: 'route',
  pickup: null,
  drops: [],
  optimise: false,
  distance: '',
  dropCount: 1,
  type: 'now',
  scheduledAt: null,
  parcels: [],
  vehicle: null,
};

/** The pickup and then the drop-offs, or nothing while there is no pickup to start from. */
export function placesOf({ pickup, drops }: Calculation): PickedPlace[] {
  return pickup ? [pickup, ...drops] : [];
}

/** The shortest trip that fits what has been entered, for starting prices. */
export function shortestTripOf({ mode, type, dropCount }: Calculation): OpenTrip {
  return { type, distanceKm: 0, drops: mode === 'distance' ? dropCount : 1 };
}

/** All of a calculation that a booking can use. A mode's entries count only while it is showing. */
export function bookingOf(calculation: Calculation): BookingStart {
  const { mode, pickup, drops, optimise, dropCount, type, scheduledAt, parcels } = calculation;
  const start = { type, scheduledAt, parcels: parcels.length > 0 ? parcels : null };
  if (mode === 'distance') return { ...start, plannedDrops: dropCount };
  if (!pickup && drops.length === 0) return start;
  const returnsAt = isRoundTrip(placesOf(calculation)) ? drops.length - 1 : null;
  const seeds = drops.map((drop, index) => ({ ...drop, isReturn: index === returnsAt }));
  return { ...start, route: { pickup, drops: seeds }, optimise, plannedDrops: 1 };
}
