import { bigint, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  /** The position of the account's latest row. Every write locks this row, so positions commit in order. */
  head: bigint('head', { mode: 'number' }).notNull().default(0),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

export const ownedByAccount = () =>
  uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

/** One for each phone that is signed in. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    accountId: ownedByAccount(),
    /** How many times its refresh token has been rotated. */
    turn: integer('turn').notNull().default(0),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sign_ins_account').on(table.accountId)],
);

/** The latest code sent to an address. */
export const emailCodes = pgTable('email_codes', {
  email: text('email').primaryKey(),
  hash: text('hash').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  triesLeft: integer('tries_left').notNull(),
  /** Counts the codes sent since `firstSentAt`. */
  sent: integer('sent').notNull(),
  firstSentAt: timestamp('first_sent_at', { withTimezone: true }).notNull(),
});
