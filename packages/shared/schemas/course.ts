import * as z from 'zod';
import { daySchema, fieldSchema, idSchema, instantSchema, LIMITS, stampSchema } from './basics';

const upToLimit = (what: string) =>
  z.string().trim().max(LIMITS.nameChars, `Keep the ${what} to ${LIMITS.nameChars} characters.`);

/** What the student types, with the messages that the form shows. */
export const courseFormSchema = z.object({
  name: upToLimit('name').min(1, 'Give the course a name.'),
  code: upToLimit('code'),
  university: upToLimit('university'),
  examDate: daySchema.nullable(),
  field: fieldSchema,
});
export type CourseForm = z.infer<typeof courseFormSchema>;

export const courseSchema = courseFormSchema.extend({
  id: idSchema,
  createdAt: instantSchema,
  /** The student's date at creation, which stays put when they change time zone. */
  createdOn: daySchema,
  stamp: stampSchema,
});
export type Course = z.infer<typeof courseSchema>;

export const topicTitleSchema = z
  .string()
  .trim()
  .min(1, 'Give the topic a name.')
  .max(LIMITS.titleChars, `Keep the name to ${LIMITS.titleChars} characters.`);

/** A topic that was drafted, added or edited. The other topics follow from the questions. */
export const topicRowSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  title: topicTitleSchema,
  /** The title that it began with, so that notes still find it after a rename. */
  firstTitle: topicTitleSchema,
  order: z.number(),
  stamp: stampSchema,
});
export type TopicRow = z.infer<typeof topicRowSchema>;
