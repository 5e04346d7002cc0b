/** What a column or a labelled line holds. */
export type Field = 'name' | 'phone' | 'address' | 'block' | 'unit' | 'postalCode' | 'note';

// The first match wins, so "Recipient phone" is a phone and "Delivery notes" a note. Null marks
// what looks like a field but is about something else.
const HEADINGS: [Field | null, RegExp][] = [
  [null, /\b(e ?mail|sender|billing|pick ?up|product|item|price|cost|id|date|time|fax)\b/],
  ['postalCode', /\b(post(al)? ?code|postal|zip ?code|zip|poskod)\b/],
  ['note', /\b(notes?|remarks?|instructions?|comments?|memo|requests?|anything else)\b/],
  ['phone', /\b((hand|tele|cell)? ?phone|mobile|h ?p|tel|whatsapp|contact (no|num|number))\b/],
  ['unit', /\b(unit|apartment|apt)\b/],
  ['address', /\b(address|addr|street|road|building|location|destination|alamat)\b/],
  ['address', /^(add|deliver to|send to|ship to|drop ?off)$/],
  ['block', /^(block|blk|house)( (no|number))?$/],
  ['name', /\b(name|nama|recipient|receiver|customer|consignee|contact|attn|attention|pic)\b/],
];

/** The field that a column heading or a label names, in any case or punctuation. */
export function fieldNamed(label: string): Field | undefined {
  const words = label
    // A form's aside, as in "Address (with unit number)", may name other fields.
    .replace(/(?<=\w) ?(\(.*\)|\b(incl|including|with)\b.*)/i, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/#/g, ' no ')
    .match(/[a-z]+|\d+/g);
  if (!words || words.length > 6 || /\d\d/.test(label)) return undefined;
  return HEADINGS.find(([, pattern]) => pattern.test(words.join(' ')))?.[0] ?? undefined;
}
