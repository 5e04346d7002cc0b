import { keepsAddress, withWords } from './picker/pinned.ts';
import { placeWorded, wordingOfPlace } from './picker/wording.ts';
import { savedMatching } from './saved-address.ts';

const office = {
  line: '79 Anson Road',
  postalCode: '079906',
  unit: 'Level 10',
  lat: 1.274,
  lng: 103.845,
  approximate: false,
};
const north = (metres: number) => ({ lat: office.lat + metres / 111_000, lng: office.lng });

test('a moved pin keeps its address nearby, loses it far off, and asks in between', () => {
  const verdicts = (hasBuildings: boolean) =>
    [100, 1000, 5000].map((metres) => keepsAddress(office, north(metres), hasBuildings));
  expect(verdicts(true)).toEqual(['yes', 'maybe', 'no']);
  expect(verdicts(false)).toEqual(['yes', 'yes', 'no']);
});

test('words typed before turning to the map lead the pin’s address, once', () => {
  expect(withWords(office, 'Site office').line).toBe('Site office, 79 Anson Road');
  expect(withWords(office, '79 anson').line).toBe('79 Anson Road');
});

test('new wording keeps the pin and unit, and a new postal code moves the pin', () => {
  const wording = { ...wordingOfPlace(office), line: '79 Anson Rd, side door' };
  const worded = (postalCode: string) =>
    placeWorded(
      { ...wording, postalCode },
      { outcome: 'found', place: { ...office, ...north(200), unit: undefined, postalCode } },
    );
  expect(worded('079906')).toEqual({ ...office, line: '79 Anson Rd, side door' });
  expect(worded('079903')).toMatchObject({ ...north(200), postalCode: '079903' });
});

test('saved addresses are found by label first, then by contact or address', () => {
  const blank = {
    ...office,
    id: '',
    userId: '',
    contactName: null,
    contactPhone: null,
    isFavourite: false,
  };
  const saved = [
    { ...blank, label: 'Café', contactName: 'Mumtaz' },
    { ...blank, label: 'Mum’s place', line: '5 Jalan Batu' },
  ];
  const labels = (typed: string) => savedMatching(saved, typed).map(({ label }) => label);
  expect(labels('MUM')).toEqual(['Mum’s place', 'Café']);
  expect(labels("mum's pl")).toEqual(['Mum’s place']);
  expect(labels('cafe anson')).toEqual(['Café']);
  expect(labels('??')).toEqual([]);
});
