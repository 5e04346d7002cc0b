import type { api, InputOf } from '@hantar/core';

export type QuoteRequest = InputOf<typeof api.quotes.create>['body'];
export type TestStop = QuoteRequest['stops'][number];

function stop(line: string, lat: number, lng: number, contact: number): TestStop {
  return { line, lat, lng, contactName: `Contact ${contact}`, contactPhone: `8123 450${contact}` };
}

export const STOPS = {
  orchard: stop('ION Orchard', 1.304, 103.8318, 0),
  toaPayoh: stop('Toa Payoh Central', 1.3327, 103.8474, 1),
  serangoon: stop('NEX', 1.3507, 103.8722, 2),
  angMoKio: stop('AMK Hub', 1.3692, 103.8484, 3),
  tampines: stop('Tampines Mall', 1.3526, 103.9449, 4),
};

/** A motorcycle, now, from Orchard to Toa Payoh, unless `changes` says otherwise. */
export function trip(changes: Partial<QuoteRequest> = {}): QuoteRequest {
  return { type: 'now', vehicle: 'motorcycle', stops: [STOPS.orchard, STOPS.toaPayoh], ...changes };
}
