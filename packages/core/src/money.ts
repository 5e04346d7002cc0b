/** The one rounding rule for money: `numerator / denominator`, half up, in whole numbers. */
export function divideHalfUp(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

/** "1,240" */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 drop-off", "1,240 points" */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

function withCurrency(currency: string, cents: number): string {
  const size = Math.abs(cents);
  const fraction = String(size % 100).padStart(2, '0');
  return `${cents < 0 ? '−' : ''}${currency}${formatCount(Math.floor(size / 100))}.${fraction}`;
}

/** "S$16.50" */
export function formatMoney(cents: number): string {
  return withCurrency('S$', cents);
}

/** "S$5" for whole dollars, as on a voucher. */
export function formatRoundMoney(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** "SGD 16.50", for the quote's total and for receipts. */
export function formatTotal(cents: number): string {
  return withCurrency('SGD ', cents);
}
