import {
  formatCode,
  inSingapore,
  paymentName,
  receiptSubject,
  VEHICLE_NAMES,
  type IssuedReceipt,
} from '@hantar/core';
import Papa from 'papaparse';

const FORMULA = /^[=+\-@]|^(true|false)$/i;
const SHORT_WHOLE_NUMBER = /^[1-9]\d{0,10}$/;
const LETTERS_IN_VALUES = /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m|e/gi;

/** Such as "0042", "3-4", "1E5" or "MAR-26". */
function readsAsValue(text: string): boolean {
  const hasWords = /\p{L}/u.test(text.replace(LETTERS_IN_VALUES, ''));
  return /\d/.test(text) && !hasWords && !SHORT_WHOLE_NUMBER.test(text);
}

/** An apostrophe stops a spreadsheet from running or rewriting what a person typed. */
export function asText(typed = ''): string {
  const plain = typed.normalize('NFKC');
  return FORMULA.test(plain) || readsAsValue(plain) ? `'${typed}` : typed;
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
