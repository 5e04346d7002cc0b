import {
  formatKm,
  formatMoney,
  priceTrip,
  vehicleNoun,
  type LatLng,
  type OrderType,
  type PlannedRoute,
  type RateCard,
  type Vehicle,
} from '@hantar/core';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useMeta } from '../../services/data/meta.ts';
import { SwitchRow } from '../../ui/index.ts';
import { useRouteEstimate } from './use-route-estimate.ts';

interface OptimiseSwitchProps {
  /** In the order entered, the pickup first. */
  places: readonly LatLng[];
  type: OrderType;
  vehicle: Vehicle;
  value: boolean;
  onChange: (optimise: boolean) => void;
}

function savingOf(
  { places, type, vehicle, value }: OptimiseSwitchProps,
  { enteredKm, distanceKm }: PlannedRoute,
  card: RateCard,
): string {
  if (enteredKm <= distanceKm) return 'Your order is already the shortest';
  const trip = { type, vehicle, drops: places.length - 1 };
  const centsFor = (km: number): number => priceTrip(card, { ...trip, distanceKm: km }).totalCents;
  const money = formatMoney(centsFor(enteredKm) - centsFor(distanceKm));
  const verb = value ? 'Saves' : 'Would save';
  return `${verb} ${formatKm(enteredKm - distanceKm)} and ${money} by ${vehicleNoun(vehicle)}`;
}

/** It plans the shortest route even while it is off, so that it can offer the saving. */
export function OptimiseSwitch(props: OptimiseSwitchProps): ReactElement {
  const shortest = useRouteEstimate(props.places, true).data;
  const card = useMeta().data?.rateCard;
  return (
    <SwitchRow
      icon={Route}
      title="Optimise route"
      caption={
        shortest && card
          ? savingOf(props, shortest, card)
          : 'Finds the shortest order for your drop-offs'
      }
      value={props.value}
      onChange={props.onChange}
    />
  );
}
