import * as z from 'zod';
import { idSchema } from './basics';
import { courseFormSchema, topicTitleSchema } from './course';
import { materialSchema, processingSchema } from './material';
import { changeSchema } from './rows';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('That does not look like an e-mail address.').max(254, 'That address is too long.'));
export const codeSchema = z
  .string()
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'The code has 6 digits.'));

/** The body of every refusal. The message is fit to show to the student. */
export const problemSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** POST /auth/code → 204 */
export const codeBodySchema = z.object({ email: emailSchema });
/** POST /auth/verify → grant */
export const verifyBodySchema = z.object({ email: emailSchema, code: codeSchema });
/** POST /auth/refresh → grant; POST /auth/sign-out → 204 */
export const refreshBodySchema = z.object({ refreshToken: z.string().max(500) });
export const grantSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  account: z.object({ id: idSchema, email: z.string() }),
});
export type Grant = z.infer<typeof grantSchema>;

/** POST /materials: the JSON field `material`, then one or more `files` in page order → processing */
export const uploadFieldSchema = materialSchema;
export const uploadReplySchema = processingSchema;

export const PUSH_LIMITS = { changes: 200, bytes: 4 * 1024 * 1024 } as const;
/** POST /sync → 204, once every change is merged. Sending a change again is harmless. */
export const pushBodySchema = z.object({ changes: z.array(changeSchema).max(PUSH_LIMITS.changes) });
/** GET /sync?since= → one page. The phone checks each change alone, so that one bad item cannot stop a sync. */
export const pullReplySchema = z.object({ changes: z.array(z.unknown()), cursor: z.string(), more: z.boolean() });

/** POST /outlines → outline */
export const outlineBodySchema = courseFormSchema.pick({ name: true, code: true, university: true });
export const outlineReplySchema = z.object({
  /** Null, with no topics, where the subject is unknown. */
  subject: z.string().nullable(),
  topics: z.array(topicTitleSchema).max(20),
  by: z.enum(['table', 'model']),
});
export type OutlineReply = z.infer<typeof outlineReplySchema>;
