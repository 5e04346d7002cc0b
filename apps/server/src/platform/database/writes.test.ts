import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { openTestDatabase } from '../../testing/index.ts';
import { timers } from '../tables.ts';
import { violates } from './violation.ts';
import { Writes } from './writes.ts';

const database = await openTestDatabase();
afterAll(() => database.close());

const count = (db, kind: string) => db.$count(timers, eq(timers.kind, kind));

function sendEach(kind: string, keys: string[], andThen) {
  return database.transaction(async (tx, unawaited) => {
    const writes = new Writes(tx, unawaited);
    for (const key of keys) {
      writes.insert(timers, { kind, key });
      writes.send();
    }
    return andThen(tx);
  });
}

test('a write that was not waited for is seen by the next query, and committed', async () => {
  expect(await sendEach('kept', ['a', 'b'], (tx) => count(tx, 'kept'))).toBe(2);
  expect(await count(database.db, 'kept')).toBe(2);
});

test.each([
  ['the commit', () => undefined],
  ['a query', (tx) => count(tx, 'undone')],
])('one that fails before %s undoes the rest, and its error is the one thrown', async (_, next) => {
  await expect(sendEach('undone', ['a', 'a', 'b'], next)).rejects.toSatisfy((error) =>
    violates(error, 'unique'),
  );
  expect(await count(database.db, 'undone')).toBe(0);
});

test('a refusal undoes the writes that are still on their way', async () => {
  const refuse = () => Promise.reject(new Error('No.'));
  await expect(sendEach('refused', ['a'], refuse)).rejects.toThrow('No.');
  expect(await count(database.db, 'refused')).toBe(0);
});
