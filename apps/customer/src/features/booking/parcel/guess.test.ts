import { formatParcels } from '@hantar/core';
import { guessParcels } from './guess.ts';

test.each([
  [['2 ondeh cakes', 'Egg tarts', 'Kueh lapis'], '3 × Cake, Food'],
  [['2 x 8 inch cheesecake, no nuts', 'Fudge Cake (large) x3'], '5 × Cake'],
  [['1 kg cake', '3 seater sofa'], 'Cake, Sofa'],
  [['Sofa cover', '2 bike lights + TV remote'], '3 × Small parcel'],
  [['Bouquet', undefined], 'Flowers, Small parcel'],
  [[undefined, undefined], ''],
  [Array(18).fill(undefined), '18 × Small parcel'],
])('the drop-offs’ items give a load: %j', (items, load) => {
  expect(formatParcels(guessParcels(items))).toBe(load);
});
