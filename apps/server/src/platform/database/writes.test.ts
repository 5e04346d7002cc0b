import { eq, sql } from 'drizzle-orm';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { afterAll, expect, test } from 'vitest';
import { openTestDatabase } from '../../testing/index.ts';
import { timers } from '../tables.ts';
import { instant } from './columns.ts';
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

const notes = pgTable('notes', { key: text().primaryKey(), body: jsonb(), at: instant() });
const AWKWARD = ['NULL', '', '{"a",b}', `it's \\ "so"`, '订单 🎂'];

test.each([1, 2, 30_000])(
  '%i rows of awkward values are stored in order, as they were given',
  async (length) => {
    const rows = Array.from({ length }, (_, index) => {
      const words = AWKWARD[index % AWKWARD.length];
      const body = [[words, null], { words }, null][index % 3];
      return { key: words + (index || ''), body, at: index % 2 ? null : new Date(index) };
    });
    const stored = await database.transaction(async (tx, unawaited) => {
      await tx.execute(
        'create temp table notes (position serial, key text primary key, body jsonb, at timestamptz) on commit drop',
      );
      const writes = new Writes(tx, unawaited);
      for (const row of rows) writes.insert(notes, row);
      writes.send();
      return tx
        .select()
        .from(notes)
        .orderBy(sql`position`);
    });
    expect(stored).toEqual(rows);
  },
);
