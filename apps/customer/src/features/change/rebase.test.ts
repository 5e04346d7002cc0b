import { EMPTY_DRAFT, type Draft, type DraftStop } from '../booking/draft/draft.ts';
import { stillAllowed } from './allowed.ts';
import { differencesOf } from './differences.ts';
import { rebased } from './rebase.ts';

function stop(id: string, changes: Partial<DraftStop> = {}): DraftStop {
  const place = { line: `Place ${id}`, lat: 1.3, lng: 103.8, approximate: false };
  return { id, ...place, contactName: id, contactPhone: '+6581234501', ...changes };
}

const plan = (...drops: DraftStop[]): Draft => ({ ...EMPTY_DRAFT, pickup: stop('P'), drops });
const [a, b, c] = [stop('A'), stop('B'), stop('C')];
const idsOf = ({ drops }: Draft) => drops.map(({ id }) => id).join('');

test('retyping a phone or leaving a note blank is no difference, and moving a pin is one', () => {
  expect(differencesOf(plan(a), plan(stop('A', { contactPhone: '8123 4501', note: ' ' })))).toEqual(
    [],
  );
  expect(differencesOf(plan(a), plan(stop('A', { lat: 1.31 })))).toMatchObject([
    { seq: 1, edits: [{ name: 'Address, adjusted' }] },
  ]);
});

test('removing a drop-off does not count as moving the others', () => {
  expect(differencesOf(plan(a, b, c), plan(b, c))).toMatchObject([{ subject: 'A' }]);
  expect(differencesOf(plan(a, b), plan(b, a))).toMatchObject([{ edits: [{ is: 'B, A' }] }]);
});

test('edits to different fields of one stop on two devices both hold', () => {
  const mine = plan(stop('A', { note: 'Ring' }));
  const theirs: Draft = { ...plan(stop('A', { unit: '#02-02' })), vehicle: 'van' };
  expect(rebased(plan(a), mine, theirs)).toMatchObject({
    vehicle: 'van',
    drops: [{ note: 'Ring', unit: '#02-02' }],
  });
});

test('a driver who is assigned first leaves the new drop-offs, and the return at the old pickup', () => {
  const elsewhere = { line: 'Elsewhere', lat: 1.4 };
  const back = stop('P', { id: 'R', isReturn: true });
  const mine: Draft = {
    ...plan(a, b, { ...back, ...elsewhere }),
    pickup: stop('P', { ...elsewhere, unit: '#01-01' }),
    vehicle: 'van',
  };
  expect(differencesOf(plan(a, b, back), stillAllowed(plan(a, back), mine, 'drops', []))).toEqual(
    [],
  );
});

test('a pickup that comes first leaves new notes ahead, but no unit of another address', () => {
  const note = 'Ring';
  const mine = plan({ ...a, note }, { ...b, note }, { ...c, lat: 1.4, unit: '#09-09' }, stop('D'));
  expect(stillAllowed(plan(a, b, c), mine, 'contacts', ['P', 'A'])).toEqual(
    plan(a, { ...b, note }, c),
  );
});

test('drop-offs added, removed or moved on either device stay so, and a return stays last', () => {
  const back = stop('R', { isReturn: true });
  const mine = plan(c, b, a, stop('M'), back);
  const theirs = plan(a, c, stop('T'), back);
  expect(idsOf(rebased(plan(a, b, c, back), mine, theirs))).toBe('CAMTR');
});
