import { describe, expect, it } from 'vitest';
import { whyOffLand } from './coverage.ts';
import { ISLANDS } from './starter/outline.ts';

describe('whyOffLand', () => {
  it.each([
    ['Woodlands Checkpoint', 1.445, 103.7688, null],
    ['Tuas Link', 1.3404, 103.6368, null],
    ['Sembawang Park', 1.4625, 103.8365, null],
    ['Marina South Pier', 1.2708, 103.8635, null],
    ['Changi Point', 1.3915, 103.9875, null],
    ['Sentosa Cove', 1.245, 103.842, null],
    ['Jurong Island', 1.268, 103.695, null],
    ['the water off East Coast Park', 1.285, 103.93, 'sea'],
    ['the water off Pasir Panjang', 1.245, 103.77, 'sea'],
    ['the Singapore Strait', 1.2, 103.9, 'sea'],
    ['Johor Bahru', 1.4615, 103.7645, 'abroad'],
    ['the Johor end of the Causeway', 1.457, 103.768, 'abroad'],
    ['Forest City', 1.335, 103.59, 'abroad'],
    ['Puteri Harbour', 1.417, 103.657, 'abroad'],
    ['Pasir Gudang', 1.445, 103.9, 'abroad'],
    ['Pengerang', 1.37, 104.11, 'abroad'],
    ['Batam', 1.13, 104.05, 'abroad'],
    ['London', 51.5, -0.12, 'abroad'],
  ])('judges a pin at %s', (_, lat, lng, reason) => {
    expect(whyOffLand(ISLANDS, { lat, lng })).toBe(reason);
  });
});
