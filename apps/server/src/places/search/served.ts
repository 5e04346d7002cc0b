import { Refusal, type LatLng } from '@hantar/core';
import type { Geo, Unserved } from '@hantar/geo';

const REASONS: Record<Unserved, string> = {
  sea: 'is in the sea. Move it onto land',
  abroad: 'is outside Singapore. We deliver within Singapore only',
  island: 'is on an island that no road reaches. Choose its ferry terminal instead',
  no_road: 'is more than 500 m from any road that we can reach. Move it nearer to one',
};

/** Refuses a point that no driver can reach. `name` starts the sentence, as in "This pin". */
export function requireServed(geo: Geo, point: LatLng, name: string, field?: string): void {
  const reason = geo.whyUnserved(point);
  if (reason) throw new Refusal('unserved_stop', `${name} ${REASONS[reason]}.`, field);
}
