/* eslint-disable @typescript-eslint/explicit-function-return-type -- a column's type is its builder chain */
import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** The order in which rows were written, which lists sort and page by: times can tie. */
export const position = () => bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity();
