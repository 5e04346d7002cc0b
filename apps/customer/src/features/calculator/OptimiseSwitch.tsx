import {
  formatKm,
  formatMoney,
  priceTrip,
  vehicleNoun,
  type PlannedRoute,
  type RateCard,
  type Vehicle,
} from '@hantar/core';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../ui/index.ts';
import type { CalculationProps } from './calculation.ts';

interface OptimiseSwitchProps extends CalculationProps {
  card: RateCard;
  vehicle: Vehicle;
  shortest: PlannedRoute | undefined;
}

function savingOf({ calculation, card, vehicle, shortest }: OptimiseSwitchProps): string {
  if (!shortest) return 'Finds the shortest order for your drop-offs';
  const { enteredKm, distanceKm } = shortest;
  if (enteredKm <= distanceKm) return 'Your order is already the shortest';

  const trip = { type: calculation.type, vehicle, drops: calculation.drops.length };
  const centsFor = (km: number): number => priceTrip(card, { ...trip, distanceKm: km }).totalCents;
  const money = formatMoney(centsFor(enteredKm) - centsFor(distanceKm));
  const verb = calculation.optimise ? 'Saves' : 'Would save';
  return `${verb} ${formatKm(enteredKm - distanceKm)} and ${money} by ${vehicleNoun(vehicle)}`;
}

export function OptimiseSwitch(props: OptimiseSwitchProps): ReactElement {
  return (
    <SwitchRow
      icon={Route}
      title="Optimise route"
      caption={savingOf(props)}
      value={props.calculation.optimise}
      onChange={(optimise) => props.onChange({ optimise })}
    />
  );
}
