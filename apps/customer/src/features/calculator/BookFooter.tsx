import { formatMoney, vehicleNoun, type Offer } from '@hantar/core';
import type { ReactElement } from 'react';
import { useOnline } from '../../services/connection.ts';
import { Button, Footer } from '../../ui/index.ts';
import { useStartBooking } from '../booking/start-booking.ts';
import { placesOf, type Calculation } from './calculation.ts';

interface BookFooterProps {
  calculation: Calculation;
  offer: Offer | undefined;
  /** The offer is for the customer's own trip, and is no mere starting price. */
  isPriced: boolean;
}

function labelOf({ offer, isPriced }: BookFooterProps): string {
  if (!offer) return 'No vehicle fits';
  const vehicle = vehicleNoun(offer.vehicle);
  if (offer.misfit) return `This ${vehicle} cannot take the parcel`;
  return `Book this ${vehicle}${isPriced ? ` · ${formatMoney(offer.price.totalCents)}` : ''}`;
}

/** It carries the price, which then stays in view above the keyboard. */
export function BookFooter(props: BookFooterProps): ReactElement {
  const { calculation, offer } = props;
  const { mode, type, optimise } = calculation;
  const online = useOnline();
  const startBooking = useStartBooking();
  const route = mode === 'route' && { stops: placesOf(calculation), optimise };
  return (
    <Footer>
      <Button
        label={labelOf(props)}
        disabled={!online || !offer || Boolean(offer.misfit)}
        onPress={() => startBooking({ type, vehicle: offer?.vehicle, ...route })}
      />
    </Footer>
  );
}
