import { placeOf } from '../../places/saved-address.ts';
import released from '@hantar/testing/releases/0.2.0/device.json';
import { quoteRequestOf, stopsProblem } from './checks.ts';
import {
  addDrops,
  changeStop,
  draftSchema,
  EMPTY_DRAFT,
  isReturnAt,
  moveDrop,
  relocated,
  returnTo,
  type Draft,
  type DraftStop,
} from './draft.ts';
import { merged } from './merge.ts';

function stop(n: number, changes: Partial<DraftStop> = {}): DraftStop {
  const contact = { contactName: `Contact ${n}`, contactPhone: '8123 4501' };
  const place = { line: `Place ${n}`, lat: 1.3 + n / 1000, lng: 103.8, approximate: false };
  return { id: String(n), ...place, ...contact, ...changes };
}

const draftOf = (...drops: DraftStop[]): Draft => ({
  ...EMPTY_DRAFT,
  vehicle: 'car',
  pickup: stop(0),
  drops,
});

test('a draft that was stored with one weight and size opens with them as its parcel', () => {
  const { parcels, redemption, plannedDrops, ...stored } = draftOf(stop(1));
  expect(draftSchema.parse(stored)).toEqual({ ...stored, parcels, redemption, plannedDrops });
  const parcel = { weight: '12kg', size: '200x100' };
  const opened = draftSchema.parse({ ...stored, parcel });
  expect(opened).toMatchObject({ ...stored, parcels: [{ ...parcel, count: 1 }] });
  expect(quoteRequestOf(opened, 0)).toBeNull();
});

test('the draft that 0.2.0 left on a device opens whole, ready to quote', () => {
  const [, text = ''] =
    Object.entries(released).find(([key]) => key.endsWith('/booking-draft')) ?? [];
  const { parcel, ...rest } = JSON.parse(text);
  const opened = draftSchema.parse(JSON.parse(text));
  expect(opened).toMatchObject({ ...rest, parcels: [parcel] });
  expect(quoteRequestOf(opened, 0)?.parcels).toMatchObject([
    { weightKg: 12, sizeCm: [60, 40, 30] },
  ]);
});

test('a return stays last as drop-offs are added and moved, and follows the pickup', () => {
  const added = addDrops(draftOf(stop(1), { ...returnTo(stop(0)), id: 'back' }), [stop(2)]);
  const draft = changeStop(moveDrop(added, ['1', '2'], 0, 1), '0', { lat: 1.4 });
  expect(draft.drops).toMatchObject([{ id: '2' }, { id: '1' }, { id: 'back', lat: 1.4 }]);
});

test('a return keeps a contact of its own, and a neighbour’s drop-off is no return', () => {
  const back = { ...returnTo(stop(0)), id: 'back', contactName: 'Night shift' };
  const moved = changeStop(draftOf(stop(1), back), '0', { lat: 1.4 });
  expect(moved.drops[1]).toMatchObject({ lat: 1.4, contactName: 'Night shift' });
  expect(isReturnAt([stop(0), stop(1), back], 2)).toBe(true);
  expect(isReturnAt([stop(0), stop(1), { ...back, unit: '#09-01' }], 2)).toBe(false);
});

test('a favourite leaves nothing of the last contact, even in the same building', () => {
  const before = stop(1, { unit: '#05-67' });
  const blanks = { postalCode: null, unit: null, contactPhone: null };
  const favourite = {
    ...before,
    ...blanks,
    userId: '',
    label: 'Shop',
    contactName: 'Mei',
    isFavourite: true,
  };
  expect(relocated(before, placeOf(favourite))).toEqual(
    stop(1, { contactName: 'Mei', contactPhone: '' }),
  );
});

test('a window falls on the day of the pickup', () => {
  const scheduledAt = Date.parse('2027-01-09T07:00+08:00');
  const draft: Draft = {
    ...draftOf(stop(1, { window: { to: '11:30' } })),
    type: 'scheduled',
    scheduledAt,
  };
  expect(quoteRequestOf(draft, 0)?.stops[1]?.window).toEqual({ to: '2027-01-09T03:30:00.000Z' });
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

test('merged stops share the part of their windows that passes midnight', () => {
  const late = stop(1, { window: { from: '22:00', to: '01:00' } });
  const later = stop(1, { window: { from: '23:00' } });
  expect(merged(late, later).window).toEqual({ from: '23:00', to: '01:00' });
});

test('an unfinished address or a repeated place cannot be quoted, but a return can', () => {
  expect(stopsProblem(draftOf(stop(1, { approximate: true })))).toBe(
    'Drop-off 1: Finish this address.',
  );
  expect(quoteRequestOf(draftOf(stop(1), stop(1)), 0)).toBeNull();
  expect(quoteRequestOf(draftOf(stop(1), stop(0)), 0)?.stops).toHaveLength(3);
});
