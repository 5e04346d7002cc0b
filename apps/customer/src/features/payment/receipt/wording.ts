import {
  formatCode,
  formatDate,
  formatMoney,
  formatTime,
  formatTotal,
  ORDER_TYPE_NAMES,
  paymentName,
  priceLines,
  REFUND_STATUS_NAMES,
  stopName,
  VEHICLE_NAMES,
  type Order,
  type Receipt,
} from '@hantar/core';

export interface ReceiptSection {
  title: string;
  lines: { label: string; value: string; total?: boolean }[];
  /** Its values are long, such as addresses. */
  isWordy?: boolean;
}

export interface ReceiptWording {
  title: string;
  operatorName: string;
  sections: ReceiptSection[];
}

/** What a receipt says, for the screen and the printed page alike. */
export function receiptWording(
  order: Order,
  receipt: Receipt,
  customerName: string | undefined,
): ReceiptWording {
  const { number, issuedAt, operatorName, gst } = receipt;
  const charges = priceLines(order.price, order.type).filter(({ applies }) => applies);
  const sections = [
    {
      title: 'Details',
      lines: [
        { label: 'Receipt number', value: number },
        { label: 'Date', value: `${formatDate(issuedAt)}, ${formatTime(issuedAt)}` },
        ...(customerName ? [{ label: 'Customer', value: customerName }] : []),
        { label: 'Order', value: formatCode(order.reference) },
        {
          label: 'Service',
          value: `${VEHICLE_NAMES[order.vehicle]} · ${ORDER_TYPE_NAMES[order.type]}`,
        },
        ...(gst ? [{ label: 'GST registration', value: gst.registration }] : []),
      ],
    },
    {
      title: 'Price',
      lines: [
        ...charges.map(({ label, amount }) => ({ label, value: amount })),
        { label: 'Total', value: formatTotal(order.totalCents), total: true },
        ...(gst ? [{ label: `Includes ${gst.percent}% GST`, value: formatMoney(gst.cents) }] : []),
      ],
    },
    {
      title: 'Payment',
      lines: [
        { label: 'Paid with', value: paymentName(order.payment) },
        ...order.refunds.map(({ status, createdAt, amountCents }) => ({
          label: `${REFUND_STATUS_NAMES[status]}, ${formatDate(createdAt)}`,
          value: formatMoney(-amountCents),
        })),
      ],
    },
    {
      title: 'Route',
      isWordy: true,
      lines: order.stops.map(({ seq, line, unit }) => ({
        label: stopName(seq),
        value: unit ? `${line}, ${unit}` : line,
      })),
    },
  ];
  return { title: `Receipt ${number}`, operatorName, sections };
}
