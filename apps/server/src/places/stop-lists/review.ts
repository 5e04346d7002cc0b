import { setImmediate } from 'node:timers/promises';
import {
  contactFields,
  formatPhone,
  MAX_STOP_LIST_ROWS,
  parsePhone,
  parseUnit,
  stopFields,
  type Place,
  type StopList,
  type StopListProblem,
  type StopListRow,
} from '@hantar/core';
import { readAddress, type Geo } from '@hantar/geo';
import type { Entry, Reading } from './words/entry.ts';

type Atlas = Pick<Geo, 'locate' | 'whyUnserved'>;

/** A field's value, and what is wrong with it. */
interface Checked<Value = string | null> {
  value: Value;
  problem?: Omit<StopListProblem, 'field'>;
}

/** Checks each stop of a list. It yields between stops, as each is a search. */
export async function reviewList({ entries, ...around }: Reading, atlas: Atlas): Promise<StopList> {
  const list: StopList = { ...around, rows: [], setAside: [] };
  for (const entry of entries) {
    if (entry.closedAs) {
      const heading = `${[entry.reference, entry.name].join(' ').trim() || entry.address}: ${entry.closedAs}`;
      list.headings.push(heading);
      if (list.setAside.length < MAX_STOP_LIST_ROWS)
        list.setAside.push({ heading, row: reviewStop(entry, atlas) });
    } else {
      list.rows.push(reviewStop(entry, atlas));
    }
    await setImmediate();
  }
  return list;
}

function reviewStop(entry: Entry, atlas: Atlas): StopListRow {
  const place = checkAddress(entry, atlas);
  const checks = {
    contactName: checkName(entry),
    contactPhone: checkPhones(entry),
    unit: checkUnits([
      ...entry.units,
      (place.value.place ?? readAddress(entry.address)).unit ?? '',
    ]),
    note: checkLength('note', entry.notes),
    reference: checkLength('reference', [entry.reference]),
    item: checkLength('item', entry.items),
    place,
  };
  const fields = Object.keys(checks) as (keyof typeof checks)[];
  const problems = fields.flatMap((field) => {
    const { problem } = checks[field];
    return problem ? { ...problem, field } : [];
  });
  return {
    source: entry.source,
    contactName: checks.contactName.value,
    contactPhone: checks.contactPhone.value,
    unit: checks.unit.value,
    note: checks.note.value,
    reference: checks.reference.value,
    item: checks.item.value,
    window: entry.window?.from || entry.window?.to ? entry.window : null,
    unused: entry.unused,
    ...place.value,
    problems: [...problems, ...new Set(entry.doubts), ...secondThoughts(entry)],
  };
}

const RETRACTION =
  /\b(cancel\w*|batal|postpone\w*|self[ -]?collect\w*|(wrong|change(d| of)?|old) (address|unit|number))\b|取消/i;

/** A remark that takes back what the row says is for the sender to act on, not the driver. */
function secondThoughts({ name, notes, items, unused }: Entry): StopListProblem[] {
  const remark = [name, ...notes, ...items, ...unused].find((text) => RETRACTION.test(text));
  const message = `This says “${remark}”. Do these details still hold?`;
  return remark ? [{ code: 'second_thoughts', field: 'row', message }] : [];
}

function suggested(values: string[]): string[] | undefined {
  return values.length > 0 ? [...new Set(values)] : undefined;
}

function checkName({ name, likelyNames }: Entry): Checked {
  const { data, error } = contactFields.shape.contactName.safeParse(name);
  if (data) return { value: data };
  const message = error?.issues[0]?.message ?? 'Enter a contact name.';
  const suggestions = suggested(likelyNames.filter((text) => /\p{L}/u.test(text)));
  return { value: null, problem: { code: 'no_name', message, suggestions } };
}

function checkPhones({ phones, likelyPhones }: Entry): Checked {
  const validIn = (typed: string[]): string[] => typed.flatMap((text) => parsePhone(text) ?? []);
  const valid = validIn(phones);
  const [phone] = valid;
  if (phone && valid.length === phones.length && new Set(valid).size === 1) return { value: phone };

  const suggestions = suggested((phone ? valid : validIn(likelyPhones)).map(formatPhone));
  const refused = (code: StopListProblem['code'], message: string): Checked => ({
    value: null,
    problem: { code, message, suggestions },
  });
  if (phone)
    return refused('several_phones', `Enter the one number to call: ${phones.join(' or ')}.`);
  if (phones.length === 0) return refused('no_phone', 'Enter the recipient’s phone number.');
  return refused('bad_phone', `“${phones.join(' ')}” is not a Singapore phone number.`);
}

/** Text that is too long is kept, for the customer to shorten. */
function checkLength(field: 'note' | 'reference' | 'item' | 'unit', parts: string[]): Checked {
  const text = parts.filter(Boolean).join(', ').replace(/\s+/g, ' ').trim();
  const [issue] = stopFields.shape[field].safeParse(text).error?.issues ?? [];
  const code = field === 'note' ? 'long_note' : 'too_long';
  return { value: text || null, problem: issue && { code, message: issue.message } };
}

/** What a spreadsheet makes of "05-12". */
const DATE =
  /^(\d{1,2}[- ])?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*([- ]\d{2,4})?$|^\d{1,2}\/\d{1,2}\/\d{4}$/i;

function checkUnits(typed: string[]): Checked {
  const parts = [
    ...new Set(typed.flatMap((text) => text.split(', ')).map((text) => parseUnit(text) ?? text)),
  ];
  const { value, problem } = checkLength('unit', parts);
  const date = parts.find((part) => /\d/.test(part) && DATE.test(part));
  const doors = parts.filter((part) => parseUnit(part));
  if (!date && doors.length < 2) return { value, problem };
  const message = date
    ? `A spreadsheet seems to have turned this unit into the date “${date}”.`
    : `This row has more than one unit: ${doors.join(' and ')}.`;
  return { value, problem: { code: 'bad_unit', message, suggestions: suggested(doors) } };
}

function checkAddress(
  entry: Entry,
  atlas: Atlas,
): Checked<Pick<StopListRow, 'address' | 'place' | 'candidates'>> {
  const written = readAddress(entry.address);
  const apart = entry.postalCodes.map((text) => readAddress(text).postalCodes[0]);
  const codes = [...new Set([...written.postalCodes, ...apart.flatMap((code) => code ?? [])])];
  const address =
    [written.text, ...codes.slice(written.postalCodes.length)].filter(Boolean).join(', ') || null;
  const refused = (
    code: StopListProblem['code'],
    message: string,
    places: Place[] = [],
  ): ReturnType<typeof checkAddress> => ({
    value: {
      address,
      place: null,
      candidates: places.filter((place) => !atlas.whyUnserved(place)),
    },
    problem: { code, message },
  });
  const placesAt = (text: string): Place[] => {
    const located = atlas.locate(text);
    return located.outcome === 'found' ? [located.place] : located.candidates;
  };

  const [tooLong] = stopFields.shape.line.safeParse(address).error?.issues ?? [];
  if (address && tooLong) return refused('address_not_found', tooLong.message);
  const badCode = entry.postalCodes.find((_, at) => !apart[at]);
  if (badCode) {
    const message = `“${badCode}” is not a postal code, which has six digits.`;
    return refused('unknown_postal_code', message, placesAt(written.text));
  }
  if (!address) return refused('no_address', 'Enter an address or a postal code.');
  if (codes.length > 1) {
    const message = 'This row has more than one postal code. Choose one.';
    return refused('several_addresses', message, placesAt(address));
  }
  const located = atlas.locate(address);
  if (located.outcome !== 'found')
    return refused(located.outcome, located.question, located.candidates);
  if (atlas.whyUnserved(located.place))
    return refused('unserved', 'No driver can reach this address by road.');
  return { value: { address, place: located.place, candidates: [] } };
}
