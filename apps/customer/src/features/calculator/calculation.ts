import type { OpenTrip, OrderType, Vehicle } from '@hantar/core';
import type { PickedPlace } from '../places/PlacePicker.tsx';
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
  weight: string;
  size: string;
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
  weight: '',
  size: '',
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
  const { mode, pickup, drops, optimise, dropCount, type, weight, size } = calculation;
  const start = { type, parcel: { weight, size } };
  if (mode === 'distance') return { ...start, plannedDrops: dropCount };
  if (!pickup && drops.length === 0) return start;
  return { ...start, route: { pickup, drops }, optimise, plannedDrops: 1 };
}
