import * as z from 'zod';
import { idSchema, stampSchema } from './basics';
import { courseSchema, topicRowSchema } from './course';
import { bankSchema, materialSchema, notesSchema, processingSchema } from './material';
import { sessionSchema } from './session';

/** Marks the course, material or topic with this id as gone for good. */
export const deletionSchema = z.object({
  id: idSchema,
  of: z.enum(['course', 'material', 'topic']),
  stamp: stampSchema,
});
export type Deletion = z.infer<typeof deletionSchema>;

/** The tables that the phone and the server both keep. */
export const SYNCED_TABLES = {
  course: courseSchema,
  topic: topicRowSchema,
  material: materialSchema,
  notes: notesSchema,
  processing: processingSchema,
  bank: bankSchema,
  session: sessionSchema,
  deletion: deletionSchema,
};
export type SyncedTable = keyof typeof SYNCED_TABLES;
export type SyncedRow<Table extends SyncedTable> = z.infer<(typeof SYNCED_TABLES)[Table]>;

const changeOf = <Table extends SyncedTable>(table: Table) =>
  z.object({ table: z.literal(table), row: SYNCED_TABLES[table] });

export const changeSchema = z.discriminatedUnion('table', [
  changeOf('course'),
  changeOf('topic'),
  changeOf('material'),
  changeOf('notes'),
  changeOf('processing'),
  changeOf('bank'),
  changeOf('session'),
  changeOf('deletion'),
]);
export type Change = z.infer<typeof changeSchema>;
