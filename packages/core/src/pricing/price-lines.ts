import { formatMoney } from '../money.ts';
import type { OrderType } from '../orders/schedule.ts';
import { formatKm } from './distance.ts';
import { MINIMUM_CHARGE_CENTS, type Price } from './price.ts';

export interface PriceLine {
  kind: 'base' | 'distance' | 'stops' | 'emergency' | 'slot' | 'voucher' | 'waived';
  label: string;
  /** Negative for a discount. The lines sum to the total. */
  cents: number;
  /** False for a line that the trip does not incur, which a short breakdown leaves out. */
  applies: boolean;
  /** "S$8.00"; "Free" for a line that applies at no charge; "–" for one that does not apply. */
  amount: string;
}

function line(
  kind: PriceLine['kind'],
  label: string,
  cents: number,
  applies: boolean = cents !== 0,
): PriceLine {
  const amount = cents === 0 ? 'Free' : formatMoney(cents);
  return { kind, label, cents, applies, amount: applies ? amount : '–' };
}

/** A price as the customer reads it, worded so that they can redo the sum. */
export function priceLines(price: Price, type: OrderType): PriceLine[] {
  const distance = `${formatKm(price.distanceKm)} × ${formatMoney(price.perKmCents)}`;
  const hasStops = price.extraStops > 0;
  const stops = hasStops ? `, ${price.extraStops} × ${formatMoney(price.extraStopCents)}` : '';
  const isEmergency = type === 'emergency';
  const surcharge = isEmergency ? `, +${price.emergencyPercent}%` : '';
  const waived = `Remainder under ${MINIMUM_CHARGE_CENTS}¢, waived`;
  return [
    line('base', 'Base', price.baseCents, true),
    line('distance', `Distance, ${distance}`, price.distanceCents, true),
    line('stops', `Extra stops${stops}`, price.stopsCents, hasStops),
    line('emergency', `Emergency surcharge${surcharge}`, price.emergencyCents, isEmergency),
    line('slot', 'Scheduled slot', price.slotCents, type === 'scheduled'),
    line('voucher', 'Points discount', 0 - price.voucherCents),
    ...(price.waivedCents > 0 ? [line('waived', waived, -price.waivedCents)] : []),
  ];
}
