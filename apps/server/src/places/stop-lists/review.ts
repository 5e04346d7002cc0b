import { setImmediate } from 'node:timers/promises';
import {
  contactFields,
  formatPhone,
  MAX_STOP_LIST_ROWS,
  parsePhone,
  parseUnit,
  stopFields,
  type StopList,
  type StopListProblem,
  type StopListRow,
} from '@hantar/core';
import { liftPostalCode, liftUnit, type Geo, type Located } from '@hantar/geo';
import type { Draft, Reading } from './draft.ts';
import { readList } from './read.ts';

const MAX_QUESTIONS = 4 * MAX_STOP_LIST_ROWS;

type Atlas = Pick<Geo, 'locate' | 'whyUnserved'>;

/** Some of a row's fields, and what is wrong with them. */
type Checked<Key extends keyof StopListRow> = Pick<StopListRow, Key> & {
  problem?: Omit<StopListProblem, 'field'>;
};

const UNLOCATED: Record<Exclude<Located['outcome'], 'found'>, string> = {
  address_not_found: 'This address was not found. Search for it, or add its postal code.',
  ambiguous: 'This could be more than one place. Choose the right one.',
  unknown_postal_code: 'This postal code was not found. Check it, or choose the address.',
  postal_code_mismatch: 'The address and the postal code are different places. Choose one.',
};

/** Reads a pasted list and checks each stop. It yields between stops, as each is a search. */
export async function reviewList(text: string, atlas: Atlas): Promise<StopList> {
  const { drafts, headings } = await readWithMap(text, atlas);
  const rows: StopListRow[] = [];
  for (const draft of drafts) {
    rows.push(reviewStop(draft, atlas));
    await setImmediate();
  }
  return { rows, headings };
}

/**
 * The reader asks the map about doubtful words. Each pass collects its questions, which are then
 * answered one at a time, so a list that is too long is refused before any search, and a long
 * one does not stall the server.
 */
async function readWithMap(text: string, atlas: Atlas): Promise<Reading> {
  const answers = new Map<string, boolean>();
  for (;;) {
    const questions = new Set<string>();
    const reading = readList(text, (words) => {
      if (!answers.has(words) && answers.size + questions.size < MAX_QUESTIONS)
        questions.add(words);
      return answers.get(words) ?? false;
    });
    if (questions.size === 0) return reading;
    for (const words of questions) {
      const located = atlas.locate(words);
      answers.set(words, located.outcome === 'found' && !located.place.approximate);
      await setImmediate();
    }
  }
}

function reviewStop(draft: Draft, atlas: Atlas): StopListRow {
  const inAddress = liftUnit(draft.address);
  const senderPhone = parsePhone(draft.sender ?? '');
  const senderName = /\p{L}/u.test(draft.sender ?? '') ? draft.sender : undefined;
  const contactName = checkName(draft.name, senderName);
  const contactPhone = checkPhones(draft.phones, senderPhone);
  const note = checkNote(draft.note);
  const unit = checkUnits([...draft.units, inAddress.value ?? []].flat());
  const place = checkAddress(inAddress.rest, draft.postalCodes, atlas);
  const checks = [
    ['contactName', contactName],
    ['contactPhone', contactPhone],
    ['unit', unit],
    ['note', note],
    ['place', place],
  ] as const;
  return {
    source: draft.source,
    contactName: contactName.contactName,
    contactPhone: contactPhone.contactPhone,
    unit: unit.unit,
    note: note.note,
    address: place.address,
    place: place.place,
    candidates: place.candidates,
    problems: checks.flatMap(([field, { problem }]) => (problem ? [{ ...problem, field }] : [])),
  };
}

function checkName(name: string, sender: string | undefined): Checked<'contactName'> {
  const { data, error } = contactFields.shape.contactName.safeParse(name);
  if (data) return { contactName: data };
  const message = error?.issues[0]?.message ?? 'Enter a contact name.';
  const suggestions = sender ? [sender] : undefined;
  return { contactName: null, problem: { code: 'no_name', message, suggestions } };
}

function checkPhones(typed: string[], sender: string | null): Checked<'contactPhone'> {
  const [phone, ...others] = new Set(typed.flatMap((text) => parsePhone(text) ?? []));
  if (phone && others.length === 0) return { contactPhone: phone };
  const likely = phone ? [phone, ...others] : sender && [sender];
  const suggestions = likely ? likely.map(formatPhone) : undefined;
  const refused = (code: StopListProblem['code'], message: string): Checked<'contactPhone'> => ({
    contactPhone: null,
    problem: { code, message, suggestions },
  });
  if (phone) {
    return refused('several_phones', `Enter the one number to call: ${suggestions?.join(' or ')}.`);
  }
  if (typed.length === 0) return refused('no_phone', 'Enter a phone number.');
  return refused('bad_phone', `"${typed.join(' ')}" is not a Singapore phone number.`);
}

/** A note that is too long keeps its text, for the customer to shorten. */
function checkNote(typed: string): Checked<'note'> {
  const note = typed.replace(/\s+/g, ' ').trim();
  const [issue] = stopFields.shape.note.safeParse(note).error?.issues ?? [];
  return { note: note || null, problem: issue && { code: 'long_note', message: issue.message } };
}

function checkUnits(typed: string[]): Checked<'unit'> {
  const units = [...new Set(typed.map(parseUnit))];
  const [unit = null] = units;
  if (units.length <= 1 && !units.includes(null)) return { unit };
  const message = `"${typed.join(', ')}" is not one floor and unit, such as #12-345.`;
  return { unit: null, problem: { code: 'bad_unit', message } };
}

function checkAddress(
  street: string,
  typedCodes: string[],
  atlas: Atlas,
): Checked<'address' | 'place' | 'candidates'> {
  const inStreet = liftPostalCode(street);
  const lifted = typedCodes.map((text) => liftPostalCode(text).value);
  const codes = [
    ...new Set([...lifted, inStreet.value].flatMap((code) => code?.padStart(6, '0') ?? [])),
  ];
  const words = inStreet.rest.replace(/\s+/g, ' ').replace(/^[ ,]+|[ ,]+$/g, '');
  const address = [words, ...codes].join(' ').trim() || null;
  const refused = (
    code: StopListProblem['code'],
    message: string,
    candidates: StopListRow['candidates'] = [],
  ): ReturnType<typeof checkAddress> => ({
    address,
    place: null,
    candidates: candidates.filter((place) => !atlas.whyUnserved(place)),
    problem: { code, message },
  });
  const placesAt = (text: string): StopListRow['candidates'] => {
    const located = atlas.locate(text);
    return located.outcome === 'found' ? [located.place] : located.candidates;
  };

  const badCode = typedCodes.find((_, at) => !lifted[at]);
  if (badCode) {
    const message = `"${badCode}" is not a postal code, which has six digits.`;
    return refused('unknown_postal_code', message, placesAt(words));
  }
  if (!address) return refused('no_address', 'Enter an address or a postal code.');
  if (!stopFields.shape.line.safeParse(address).success) {
    return refused('address_not_found', UNLOCATED.address_not_found);
  }
  if (codes.length > 1) {
    const message = 'This row has more than one postal code. Choose one.';
    return refused('several_addresses', message, codes.flatMap(placesAt));
  }
  const located = atlas.locate(address);
  if (located.outcome !== 'found') {
    return refused(located.outcome, UNLOCATED[located.outcome], located.candidates);
  }
  if (atlas.whyUnserved(located.place)) {
    return refused('unserved', 'No driver can reach this address by road.');
  }
  return { address, place: located.place, candidates: [] };
}
