import { jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownedByAccount } from './account.model';

export type Upload = {
  /** Each upload has a folder of its own, so two that cross never mix their files. */
  id: string;
  /** A hash of the files, to tell a repeat from a retake. */
  digest: string;
  files: { name: string; type: string }[];
};

/** What only the server knows of a material. The ids outlive its deletion, so that its address answers 410. */
export const intakes = pgTable(
  'intakes',
  {
    accountId: ownedByAccount(),
    id: text('id').notNull(),
    courseId: text('course_id').notNull(),
    upload: jsonb('upload').$type<Upload>(),
    /** The stamp of the notes that the model was last given. */
    modelledStamp: text('modelled_stamp'),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);
