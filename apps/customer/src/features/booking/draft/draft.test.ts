import { quoteRequestOf, stopsProblem } from './checks.ts';
import {
  addDrops,
  draftSchema,
  EMPTY_DRAFT,
  moveDrop,
  type Draft,
  type DraftStop,
} from './draft.ts';
import { merged } from './merge.ts';

function stop(n: number, changes: Partial<DraftStop> = {}): DraftStop {
  const contact = { contactName: `Contact ${n}`, contactPhone: '8123 4501' };
  const place = { line: `Place ${n}`, lat: 1.3 + n / 1000, lng: 103.8, approximate: false };
  return { id: String(n), ...place, ...contact, ...changes };
}

const draftOf = (...drops: DraftStop[]): Draft => ({ ...EMPTY_DRAFT, pickup: stop(0), drops });

test('a stored draft that has no parcel or planned drop-offs still loads', () => {
  const { parcel, plannedDrops, ...stored } = draftOf(stop(1));
  expect(draftSchema.parse(stored)).toEqual({ ...stored, parcel, plannedDrops });
});

test('a 25th drop-off is refused', () => {
  const full = draftOf(...Array.from({ length: 24 }, (_, n) => stop(n + 1)));
  expect(addDrops(full, [stop(25)])).toBe(full);
});

test('moving an optimised drop-off keeps the order shown, and stops optimising', () => {
  const draft = { ...draftOf(stop(1), stop(2), stop(3)), optimise: true };
  const moved = moveDrop(draft, ['3', '1', '2'], 2, 1);
  expect(moved.drops.map(({ id }) => id)).toEqual(['3', '2', '1']);
  expect(moved.optimise).toBe(false);
});

test('merging keeps both units, contacts and notes', () => {
  const first = stop(1, { unit: '#01-01', note: 'Ring' });
  expect(merged(first, stop(2, { unit: '#02-02', note: 'Knock' }))).toMatchObject({
    unit: '#01-01',
    note: 'Ring\nKnock',
    mergedContacts: [{ contactName: 'Contact 2', unit: '#02-02' }],
  });
});

test('an unconfirmed pin or a repeated place cannot be quoted, but a return can', () => {
  expect(stopsProblem(draftOf(stop(1, { approximate: true })))).toBe(
    'Drop-off 1: Confirm the pin.',
  );
  expect(quoteRequestOf(draftOf(stop(1), stop(1)), 0)).toBeNull();
  expect(quoteRequestOf(draftOf(stop(1), stop(0)), 0)?.stops).toHaveLength(3);
});
