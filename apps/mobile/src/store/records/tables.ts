import { scheduleSchema } from '@pilfer/shared/lock';
import { entitlementSchema } from '@pilfer/shared/plans';
import { idSchema, notesSchema, SYNCED_TABLES, type Notes, type SyncedTable } from '@pilfer/shared/schemas';
import * as z from 'zod';

/** What is kept of the notes in memory. Their pages are in a file. */
const notesHeadSchema = notesSchema.omit({ pages: true }).extend({
  pageCount: z.int(),
  needsReview: z.boolean(),
});
export type NotesHead = z.infer<typeof notesHeadSchema>;

/** The id of the one row in a table that has one. */
export const ONLY = 'only';
const only = { id: z.literal(ONLY) };

/** Every table on the phone. Those that are not in SYNCED_TABLES never leave it. */
export const TABLES = {
  ...SYNCED_TABLES,
  notes: notesHeadSchema,
  device: z.object({ ...only, deviceId: z.string(), onboarded: z.boolean() }),
  lock: z.object({
    ...only,
    enabled: z.boolean(),
    schedule: scheduleSchema,
    selection: z.object({ token: z.string(), apps: z.int(), categories: z.int(), sites: z.int() }).nullable(),
  }),
  account: z.object({
    ...only,
    /** Whose data this phone holds. It stays after a sign-out, so that no other account inherits the data. */
    accountId: idSchema,
    email: z.string(),
    state: z.enum(['signed-in', 'signed-out', 'expired']),
    cursor: z.string().nullable(),
    /** Materials from before sign-in that the student chose not to upload. */
    keptLocal: z.array(idSchema),
  }),
  /** The images of a material that are on the phone. Each is a file named by its key. */
  picture: z.object({ id: idSchema, courseId: idSchema.optional(), keys: z.array(z.string()) }),
  /** A material whose files the server lacks. With a refusal it waits for Retry. */
  upload: z.object({
    id: idSchema,
    courseId: idSchema,
    files: z.array(z.object({ key: z.string(), type: z.string() })),
    refusal: z.string().nullable(),
  }),
  /** The last answer of the store, for when it cannot be reached. */
  entitlement: entitlementSchema.extend(only),
};

export type Table = keyof typeof TABLES;
export type Row<Name extends Table> = z.infer<(typeof TABLES)[Name]>;
/** A row as it is held. */
export type Held = { [Name in Table]: { table: Name; row: Row<Name> } }[Table];
/** A row as it is handed in: notes come with their pages. */
export type Write = Exclude<Held, { table: 'notes' }> | { table: 'notes'; row: Notes };
export type RowName = { table: Table; id: string };

export const isSynced = (table: Table): table is SyncedTable => table in SYNCED_TABLES;
