import { hasPlace, type Entry } from '../words/entry.ts';

/** Makes one stop of the rows of one order, which shops write as a row for each item. */
export function byOrder(rows: Entry[]): Entry[] {
  const orders: Entry[] = [];
  const byReference = new Map<string, Entry>();
  for (const row of rows) {
    const order = row.reference ? byReference.get(row.reference) : orders.at(-1);
    if (order && continues(row, order)) {
      order.source += `\n${row.source}`;
      order.items.push(...row.items);
      order.notes.push(...row.notes.filter((note) => !order.notes.includes(note)));
      continue;
    }
    orders.push(row);
    byReference.set(row.reference, row);
  }
  return orders;
}

/** Whether a row adds an item, and names no other recipient, door, time or fate. */
function continues(row: Entry, order: Entry): boolean {
  const particulars = (entry: Entry): string[] => {
    const { name, phones, address, postalCodes, units, window = {}, closedAs = '' } = entry;
    return [name, phones, address, postalCodes, units, Object.entries(window), closedAs].map(
      String,
    );
  };
  const [own, first] = [particulars(row), particulars(order)];
  if (row.reference) return own.every((value, at) => !value || value === first[at]);
  const isSame = own.join('') === '' || own.join('\t') === first.join('\t');
  return isSame && row.items.length > 0 && hasPlace(order);
}
