import { VEHICLES, type Driver, type Vehicle } from '@hantar/core';

const ID_PREFIX = 'demo-';
const DRIVERS_PER_VEHICLE = 8;
const PLATE_SERIES: Record<Vehicle, string> = {
  motorcycle: 'FBR',
  car: 'SKX',
  mpv: 'SMP',
  van: 'GBJ',
  lorry: 'YQ',
};

/** The drivers of a vehicle take jobs in rotation. */
export function driverFor(vehicle: Vehicle, turn: number): Driver {
  const number = VEHICLES.indexOf(vehicle) * DRIVERS_PER_VEHICLE + (turn % DRIVERS_PER_VEHICLE) + 1;
  const plate = `${PLATE_SERIES[vehicle]} ${1000 + ((number * 3821) % 9000)} T`;
  const phone = `+65800000${String(number).padStart(2, '0')}`;
  return { id: ID_PREFIX + number, name: `Demo driver ${number}`, plate, vehicle, phone };
}

export function isOwnDriver(driverId: string | null): driverId is string {
  return driverId?.startsWith(ID_PREFIX) ?? false;
}
