import { bestVoucher, formatMoney, formatRoundMoney, vehicleNoun, type Offer } from '@hantar/core';
import type { ReactElement } from 'react';
import { useOnline } from '../../services/server/connection.ts';
import { Button, Footer, Text } from '../../ui/index.ts';
import { parcelsProblem } from '../booking/parcel/parcel.ts';
import { useStartBooking } from '../booking/start-booking.ts';
import { useVouchers } from '../rewards/use-vouchers.ts';
import { bookingOf, type Calculation } from './calculation.ts';

interface BookFooterProps {
  calculation: Calculation;
  offer: Offer | undefined;
  /** The offer is for the customer's own trip, and is no mere starting price. */
  isPriced: boolean;
}

function labelOf({ calculation, offer, isPriced }: BookFooterProps): string {
  if (!offer) return parcelsProblem(calculation.parcels) ? 'Check the measures' : 'No vehicle fits';
  const price = isPriced ? ` · ${formatMoney(offer.price.totalCents)}` : '';
  return `Book this ${vehicleNoun(offer.vehicle)}${price}`;
}

/** It carries the price, which then stays in view above the keyboard. */
export function BookFooter(props: BookFooterProps): ReactElement {
  const { calculation, offer, isPriced } = props;
  const online = useOnline();
  const startBooking = useStartBooking();
  const vouchers = useVouchers().data?.items ?? [];
  const voucher = offer && isPriced ? bestVoucher(vouchers, offer.price.priceCents) : undefined;

  function book(): void {
    if (!offer) return;
    const voucherId = voucher?.id ?? null;
    startBooking({ ...bookingOf(calculation), vehicle: offer.vehicle, voucherId });
  }

  return (
    <Footer>
      <Button label={labelOf(props)} disabled={!online || !offer} onPress={book} />
      {voucher && (
        <Text variant="small" align="center" tone="green">
          Your {formatRoundMoney(voucher.valueCents)} voucher comes off on the quote
        </Text>
      )}
    </Footer>
  );
}
