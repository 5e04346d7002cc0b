import {
  formatCode,
  inSingapore,
  paymentName,
  receiptSubject,
  VEHICLE_NAMES,
  type IssuedReceipt,
} from '@hantar/core';
import Papa from 'papaparse';

const FORMULA = /^[=+\-@]/;
/** Such as "0042", "3-4" or "1E5", but not a short whole number, which a spreadsheet leaves alone. */
const NUMBER_OR_DATE = /^(?![1-9]\d{0,10}$)\d[\d\s.,:/%eE-]*$/;

/** An apostrophe stops a spreadsheet from running or rewriting what a person typed. */
function asText(typed = ''): string {
  return FORMULA.test(typed) || NUMBER_OR_DATE.test(typed) ? `'${typed}` : typed;
}

const dollars = (cents: number): string => (cents / 100).toFixed(2);

const COLUMNS: Record<string, (receipt: IssuedReceipt) => string | number | null> = {
  Date: ({ issuedAt }) => inSingapore(issuedAt).format('YYYY-MM-DD HH:mm'),
  Receipt: ({ number }) => number,
  For: receiptSubject,
  Order: ({ orderReference }) => asText(formatCode(orderReference)),
  'Your reference': ({ billing }) => asText(billing.reference),
  Company: ({ billing }) => asText(billing.companyName),
  Customer: ({ customerName }) => asText(customerName),
  Vehicle: ({ trip }) => trip && VEHICLE_NAMES[trip.vehicle],
  Pickup: ({ trip }) => asText(trip?.route[0]),
  'Last drop-off': ({ trip }) => asText(trip?.route.at(-1)),
  'Drop-offs': ({ trip }) => trip && trip.route.length - 1,
  Method: ({ paidWith }) => asText(paymentName(paidWith)),
  'GST included (SGD)': ({ gst }) => gst && dollars(gst.cents),
  'Amount (SGD)': ({ amountCents }) => dollars(amountCents),
};

/** It starts with a byte-order mark, without which Excel garbles names that are not ASCII. */
export function csvOf(receipts: IssuedReceipt[]): string {
  const rows = receipts.map((receipt) => Object.values(COLUMNS).map((cell) => cell(receipt)));
  return Papa.BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS), ...rows]);
}
