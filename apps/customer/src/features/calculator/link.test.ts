import { getStateFromPath } from '@react-navigation/native';
import { BLANK_CALCULATION } from './calculation.ts';
import { linkTo, openLink } from './link.ts';

const NOW = Date.parse('2027-01-06T02:00Z');
const ION = { line: 'ION Orchard', lat: 1.304, lng: 103.8318, approximate: false };

function reopen(calculation) {
  const state = getStateFromPath(linkTo(calculation, ''));
  return openLink(state.routes[0].params, NOW);
}

test('a link reopens a calculation by distance', () => {
  const calculation = {
    ...BLANK_CALCULATION,
    mode: 'distance',
    distance: '7,3 km',
    dropCount: 24,
    type: 'scheduled',
    scheduledAt: Date.parse('2027-01-09T02:00Z'),
    parcels: [
      {
        name: 'Oven & 100% "trays"',
        count: 2,
        weight: '1,200 kg',
        size: '40 × 25 × 25',
        upright: true,
        nothingOnTop: false,
      },
    ],
    vehicle: 'lorry',
  };
  expect(reopen(calculation)).toEqual({ calculation, unreadable: [] });
});

test('a link keeps each place exactly, whatever its name holds', () => {
  const drop = {
    line: "A&B's 100% + café, #1? 乌节",
    lat: 1.3691234567,
    lng: 103.8484,
    postalCode: '018956',
    approximate: true,
  };
  const calculation = { ...BLANK_CALCULATION, pickup: ION, drops: [drop, ION], optimise: true };
  expect(reopen(calculation)).toEqual({ calculation, unreadable: [] });
});

test('a link holds no contact or unit', () => {
  const pickup = { ...ION, contactName: 'Aisha', contactPhone: '81234501', unit: '#12-345' };
  expect(linkTo({ ...BLANK_CALCULATION, pickup }, '')).not.toMatch(/Aisha|81234501|345/);
});

test.each([
  [{ from: '91,103.8,,Nowhere' }, 'the pickup'],
  [{ from: '1.3,103.8,,' }, 'the pickup'],
  [{ from: '1.3.1,103.8,,Typo' }, 'the pickup'],
  [{ to: Array(25).fill('1.3,103.8,,Stop').join('|') }, 'the drop-offs'],
  [{ drops: '25' }, 'the number of drop-offs'],
  [{ drops: '1.5' }, 'the number of drop-offs'],
  [{ km: '1'.repeat(61) }, 'the distance'],
  [{ type: ['now', 'emergency'] }, 'the kind of delivery'],
  [{ at: 'Saturday' }, 'the pickup time'],
  [{ items: '[{' }, 'what is being sent'],
  [{ vehicle: 'constructor' }, 'the vehicle'],
])('a bad part is named and left out, and the rest is kept: %#', (params, part) => {
  const { calculation, unreadable } = openLink({ ...params, weight: '12' }, NOW);
  expect(unreadable).toEqual([part]);
  expect(calculation).toEqual({
    ...BLANK_CALCULATION,
    mode: calculation.mode,
    parcels: [expect.objectContaining({ weight: '12' })],
  });
});
