import { formatCode } from '../codes.ts';
import type { IssuedReceipt } from '../contract/payments.ts';
import { formatMoney, formatTotal } from '../money.ts';
import { ORDER_TYPE_NAMES } from '../orders/schedule.ts';
import { stopName } from '../orders/stops.ts';
import { priceLines } from '../pricing/price-lines.ts';
import { VEHICLE_NAMES } from '../pricing/vehicles.ts';
import { formatDate, formatTime } from '../time.ts';
import { paymentName, receiptSubject } from './wording.ts';

interface Line {
  label: string;
  value: string;
  total?: boolean;
}

export interface ReceiptSection {
  title: string;
  lines: Line[];
  /** Its values are long, such as addresses. */
  isWordy?: boolean;
}

export interface ReceiptWording {
  title: string;
  operatorName: string;
  subject: string;
  sections: ReceiptSection[];
}

function linesOf(values: Record<string, string | null | undefined>): Line[] {
  return Object.entries(values).flatMap(([label, value]) => (value ? { label, value } : []));
}

function chargesOf({ trip, reason }: IssuedReceipt): Line[] {
  if (!trip) return [];
  return [
    ...priceLines(trip.price, trip.type)
      .filter(({ applies }) => applies)
      .map(({ label, amount }) => ({ label, value: amount })),
    ...linesOf({ 'New price': reason === 'change' ? formatMoney(trip.price.totalCents) : null }),
  ];
}

function totalName({ kind, reason }: IssuedReceipt): string {
  if (kind === 'refund') return 'Refund';
  return reason === 'change' ? 'Difference' : 'Total';
}

/** What a receipt says, for the screen and the printed page alike. */
export function receiptWording(receipt: IssuedReceipt): ReceiptWording {
  const { number, kind, issuedAt, operatorName, gst, billing, trip } = receipt;
  const sections = [
    {
      title: 'Details',
      lines: linesOf({
        'Receipt number': number,
        Date: `${formatDate(issuedAt)}, ${formatTime(issuedAt)}`,
        Order: formatCode(receipt.orderReference),
        Service: trip && `${VEHICLE_NAMES[trip.vehicle]} · ${ORDER_TYPE_NAMES[trip.type]}`,
        'GST registration': gst?.registration,
      }),
    },
    {
      title: 'Amount',
      lines: [
        ...chargesOf(receipt),
        { label: totalName(receipt), value: formatTotal(receipt.amountCents), total: true },
        ...(gst ? [{ label: `Includes ${gst.percent}% GST`, value: formatMoney(gst.cents) }] : []),
        {
          label: kind === 'refund' ? 'Goes back to' : 'Paid with',
          value: paymentName(receipt.paidWith),
        },
      ],
    },
    {
      title: 'Issued to',
      isWordy: true,
      lines: linesOf({
        Company: billing.companyName,
        Customer: receipt.customerName,
        'Your reference': billing.reference,
      }),
    },
    {
      title: 'Route',
      isWordy: true,
      lines: trip?.route.map((value, seq) => ({ label: stopName(seq), value })) ?? [],
    },
  ];
  return {
    title: `Receipt ${number}`,
    operatorName,
    subject: receiptSubject(receipt),
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}
