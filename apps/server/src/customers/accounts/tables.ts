import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';

/** A deleted customer's row stays, emptied of the person, since orders and payments point at it. */
export const users = pgTable(
  'users',
  {
    id: primaryId(),
    name: text().notNull(),
    email: text().unique(),
    /** Someone has shown that they hold both this account and the mailbox of `email`. */
    isEmailProved: boolean().notNull().default(false),
    /** Replaces a proved `email` once it is proved too. */
    pendingEmail: text(),
    wantsRewardMail: boolean().notNull().default(true),
    phone: text().unique(),
    passwordHash: text(),
    birthday: date(),
    /** Both totals are the points ledger's, kept here by the transaction that writes to it. */
    pointsBalance: integer().notNull().default(0),
    lifetimePoints: integer().notNull().default(0),
    referralCode: text().notNull().unique('users_referral_code_unique'),
    referredBy: uuid().references((): AnyPgColumn => users.id),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [index().on(table.referredBy)],
);
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    /** Accurate to a day, so that most requests write nothing. */
    usedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.usedAt)],
);

/** The one live code of a phone number. The number and the code are keyed hashes. */
export const phoneCodes = pgTable(
  'phone_codes',
  {
    phoneHash: text().primaryKey(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export const proofLinks = pgTable(
  'proof_links',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Where it was sent. */
    email: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const resetLinks = pgTable(
  'reset_links',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** What a token that no longer works was ended by, kept so that a lost reply can be given again. */
export const spentTokens = pgTable(
  'spent_tokens',
  {
    tokenHash: text().primaryKey(),
    outcome: text({ enum: ['password_reset', 'email_released'] }).notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** How much of a limit has been used, in a window that began with its first use. */
export const limitCounts = pgTable(
  'limit_counts',
  {
    /** A keyed hash of the limit's name and of whom it applies to. */
    key: text().primaryKey(),
    count: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** The network addresses from which an account's owner has signed in. */
export const familiarAddresses = pgTable(
  'familiar_addresses',
  {
    /** A keyed hash of the email address or phone number, and of the network address. */
    key: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
