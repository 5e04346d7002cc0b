import { z } from 'zod';

export const VEHICLES = ['motorcycle', 'car', 'mpv', 'van', 'lorry'] as const;
export const vehicleSchema = z.enum(VEHICLES, `Choose a vehicle: ${VEHICLES.join(', ')}.`);
export type Vehicle = z.infer<typeof vehicleSchema>;

export const VEHICLE_NAMES: Record<Vehicle, string> = {
  motorcycle: 'Motorcycle',
  car: 'Car',
  mpv: 'MPV',
  van: 'Van',
  lorry: 'Lorry',
};

/** "car", "MPV": the name as it reads inside a sentence. */
export function vehicleNoun(vehicle: Vehicle): string {
  return vehicle === 'mpv' ? VEHICLE_NAMES.mpv : vehicle;
}
