import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { openTestDatabase } from '../../testing/index.ts';
import { timers } from '../tables.ts';
import { inserter, isAnyOf, prepared } from './prepared.ts';

const database = await openTestDatabase();
const { db } = database;
afterAll(() => database.close());

const insert = inserter(timers);
const update = prepared((db, { key, ...changes }) =>
  db.update(timers).set(changes).where(eq(timers.key, key)).returning(),
);
const keysAmong = prepared((db, { keys }) =>
  db.select({ key: timers.key }).from(timers).where(isAnyOf(timers.key, keys)).orderBy(timers.key),
);

test('a value is set, null clears it, and undefined leaves it alone', async () => {
  const [first, second] = [new Date(1000), new Date(2000)];
  const change = async (changes) => (await update(db, { key: 'a', ...changes }))[0];
  await insert(db, { kind: 'test', key: 'a' });

  expect(await change({ dueAt: first, attempts: 1 })).toMatchObject({ dueAt: first, attempts: 1 });
  expect(await change({ dueAt: second, attempts: 0 })).toMatchObject({
    dueAt: second,
    attempts: 0,
  });
  expect(await change({ dueAt: undefined, attempts: 2 })).toMatchObject({ dueAt: second });
  expect(await change({ dueAt: null, attempts: 3 })).toMatchObject({ dueAt: null, attempts: 3 });
});

test('a query that has run outside a transaction still joins one, and is undone with it', async () => {
  await insert(db, { kind: 'test', key: 'kept, "as is"' });
  const keys = ['kept, "as is"', 'undone'];
  const undone = database.transaction(async (tx) => {
    await insert(tx, { kind: 'test', key: 'undone' });
    expect(await keysAmong(tx, { keys })).toHaveLength(2);
    throw new Error('Undo');
  });

  await expect(undone).rejects.toThrow('Undo');
  expect(await keysAmong(db, { keys })).toEqual([{ key: 'kept, "as is"' }]);
  expect(await keysAmong(db, { keys: [] })).toEqual([]);
});
