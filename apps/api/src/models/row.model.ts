import type { SyncedTable } from '@pilfer/shared/schemas';
import type { supersedes } from '@pilfer/shared/sync';
import { bigint, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownedByAccount } from './account.model';

export type RowVersion = Parameters<typeof supersedes>[0];

/** The winning version of every row that phones sync. */
export const syncedRows = pgTable(
  'synced_rows',
  {
    accountId: ownedByAccount(),
    id: text('id').notNull(),
    table: text('table_name').$type<SyncedTable>().notNull(),
    /** The course whose deletion takes this row with it. */
    courseId: text('course_id'),
    position: bigint('position', { mode: 'number' }).notNull(),
    version: jsonb('version').$type<RowVersion>().notNull(),
    bytes: integer('bytes').notNull(),
    /** JSON held as text: a pull sends it unparsed, and jsonb refuses NUL and half a surrogate pair. */
    body: text('body').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id, table.table] }),
    index('synced_rows_position').on(table.accountId, table.position),
  ],
);
