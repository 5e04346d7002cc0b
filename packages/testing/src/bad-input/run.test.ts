import { expect, test } from 'vitest';
import { runBadInput } from './run.ts';
import { WORST_SPOILERS } from './values.ts';

test('no route or socket event fails on bad input, and each refuses an oversize body', async () => {
  const { faults, neverAccepted } = await runBadInput(1, WORST_SPOILERS);
  expect(faults).toEqual([]);
  expect(neverAccepted, 'routes that need a value in world.ts or a scene').toEqual([]);
}, 360_000);
