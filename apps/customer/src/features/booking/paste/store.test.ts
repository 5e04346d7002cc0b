import { faultsOf, withPlace, withText } from './review.ts';
import {
  changeRow,
  discardList,
  includeRow,
  removeRow,
  startReview,
  useColumnChoices,
  usePastedList,
} from './store.ts';

const placeAt = (line) => ({ line, lat: 1.3, lng: 103.8, approximate: false });
const rowOf = (source, changes = {}) => ({
  source,
  contactName: source,
  contactPhone: '+6591110001',
  address: 'Plaza',
  place: placeAt('Plaza'),
  candidates: [],
  unused: [],
  problems: [],
  ...changes,
});
const listOf = (changes = {}) => ({
  rows: [rowOf('Ann', changes), rowOf('Ben', changes)],
  setAside: [{ heading: 'Cy: refunded', row: rowOf('Cy', changes) }],
  headings: ['Cy: refunded'],
  tables: [],
  openings: [],
});
const rows = () => usePastedList.getState().rows;

afterEach(discardList);

it('keeps corrections, removals and inclusions when a column is changed', () => {
  startReview(listOf(), { text: 'list' });
  const [ann, ben] = rows();
  changeRow(ann.id, (row) => withText(row, 'contactName', 'Ann Lee'));
  removeRow(ben);
  includeRow(usePastedList.getState().setAside[0].row);

  startReview(listOf({ item: 'Tarts' }), { text: 'list', columns: { shop: { 3: 'item' } } });
  expect(usePastedList.getState()).toMatchObject({
    rows: [
      { contactName: 'Ann Lee', item: 'Tarts' },
      { contactName: 'Cy', item: 'Tarts' },
    ],
    setAside: [],
    headings: [],
  });
});

it('remembers a column’s role only for a table with headings', () => {
  startReview(listOf(), { text: 'list', columns: { shop: { 3: 'item' }, '': { 0: 'note' } } });
  discardList();
  expect(useColumnChoices.getState().columns).toEqual({ shop: { 3: 'item' } });
});

it('keeps a unit when its address is found, and drops it for another address', () => {
  const problems = [{ code: 'ambiguous', field: 'place', message: 'Choose one.' }];
  startReview(listOf({ place: null, unit: '#03-04', problems }), { text: 'list' });
  const found = withPlace(rows()[0], placeAt('Plaza'));
  expect([found.unit, faultsOf(found)]).toEqual(['#03-04', {}]);
  expect(withPlace(found, placeAt('Elsewhere')).unit).toBeUndefined();
});
