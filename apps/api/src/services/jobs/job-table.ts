import { integer, jsonb, pgSchema, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** A job holds ids only, never a student's text. */
export type JobData = { accountId: string; materialId?: string; folders?: string[] };
export const QUEUES = ['read', 'model', 'sweep'] as const;
export type QueueName = (typeof QUEUES)[number];

/** pg-boss makes this table. It is named here for what version 10 lacks: heartbeats, and finding an account's jobs. */
export const jobTable = pgSchema('pgboss').table('job', {
  id: uuid('id').notNull(),
  name: text('name').$type<QueueName>().notNull(),
  data: jsonb('data').$type<JobData>().notNull(),
  state: text('state').$type<'created' | 'retry' | 'active'>().notNull(),
  retryCount: integer('retry_count').notNull(),
  startAfter: timestamp('start_after', { withTimezone: true }).notNull(),
  startedOn: timestamp('started_on', { withTimezone: true }),
});

export const AT_ONCE = new Date(0);
