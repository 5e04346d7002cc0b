import {
  formatKm,
  formatMoney,
  midwayReturnOf,
  priceTrip,
  stopName,
  vehicleNoun,
  type OrderType,
  type PlannedRoute,
  type RateCard,
  type Vehicle,
} from '@hantar/core';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useMeta } from '../../services/data/meta.ts';
import { Banner, SwitchRow } from '../../ui/index.ts';
import { useRouteEstimate, type RouteWish } from './use-route-estimate.ts';

interface OptimiseSwitchProps {
  wish: RouteWish;
  type: OrderType;
  vehicle: Vehicle | undefined;
  onChange: (optimise: boolean) => void;
}

function effectOf(
  { wish: { stops, optimise }, type, vehicle = 'motorcycle' }: OptimiseSwitchProps,
  { order, enteredKm, distanceKm }: PlannedRoute,
  card: RateCard,
): string {
  if (order.every((entered, seq) => entered === seq)) return 'Your order is already the best';
  if (enteredKm === distanceKm) {
    return stops.some(({ window }) => window)
      ? 'Suits the windows, at the same price'
      : 'The price stays the same';
  }
  const trip = { type, vehicle, drops: stops.length - 1 };
  const centsFor = (km: number): number => priceTrip(card, { ...trip, distanceKm: km }).totalCents;
  const money = formatMoney(Math.abs(centsFor(enteredKm) - centsFor(distanceKm)));
  const difference = `${formatKm(Math.abs(enteredKm - distanceKm))} and ${money} by ${vehicleNoun(vehicle)}`;
  return distanceKm < enteredKm
    ? `${optimise ? 'Saves' : 'Would save'} ${difference}`
    : `${optimise ? 'Adds' : 'Would add'} ${difference}, to suit the windows`;
}

/** It plans the best route even while it is off, so that it can say what that would change. */
export function OptimiseSwitch(props: OptimiseSwitchProps): ReactElement {
  const { wish, onChange } = props;
  const best = useRouteEstimate({ ...wish, optimise: true }).data;
  const card = useMeta().data?.rateCard;
  const midway = midwayReturnOf(wish.stops);
  if (midway !== null) {
    const message = `${stopName(midway)} is back at the pickup, so your order stands. Move it last to optimise the rest.`;
    return <Banner kind="info" icon={Route} message={message} />;
  }
  return (
    <SwitchRow
      icon={Route}
      title="Optimise route"
      caption={
        best && card ? effectOf(props, best, card) : 'Finds the best order for your drop-offs'
      }
      value={wish.optimise}
      onChange={onChange}
    />
  );
}
