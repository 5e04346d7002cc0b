import { boolean, customType, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { stops } from '../../ordering/orders/tables.ts';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** Kept in the database, so that every server process has them and a backup holds them. */
export const proofs = pgTable('proofs', {
  stopId: uuid()
    .primaryKey()
    .references(() => stops.id, { onDelete: 'cascade' }),
  mediaType: text().notNull(),
  image: bytes().notNull(),
  /** False for one stored as it was sent, which is cleaned each time that it is served. */
  isClean: boolean().notNull().default(false),
});
