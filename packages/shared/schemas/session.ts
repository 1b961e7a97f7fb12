import * as z from 'zod';
import { daySchema, fieldSchema, idSchema, instantSchema, stampSchema } from './basics';

/** Carries its concept and field, so that it still counts after its question or course is deleted. */
export const answerSchema = z.object({
  id: idSchema,
  questionId: idSchema,
  conceptId: idSchema,
  courseId: idSchema,
  field: fieldSchema,
  correct: z.boolean(),
  ms: z.int().nonnegative(),
  at: instantSchema,
  on: daySchema,
  /** The answer's place in the log. */
  stamp: stampSchema,
  /** "Bad question": the question is retired and the answer leaves mastery alone, but keeps its points. */
  flagged: z.boolean(),
});
export type Answer = z.infer<typeof answerSchema>;

/** A session holds its answers, so its last answer and its finish are one write. Only its own device edits it. */
export const sessionSchema = z.object({
  id: idSchema,
  deviceId: z.string().max(12),
  courseId: idSchema,
  purpose: z.enum(['dailyUnlock', 'tripOut', 'practice']),
  /** The local date that it began on or, once finished, ended on. */
  date: daySchema,
  startedAt: instantSchema,
  finishedAt: instantSchema.nullable(),
  /** The questions that count, in the order shown. */
  questionIds: z.array(idSchema).max(16),
  answers: z.array(answerSchema).max(1000),
  stamp: stampSchema,
});
export type Session = z.infer<typeof sessionSchema>;
