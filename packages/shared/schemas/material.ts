import * as z from 'zod';
import { daySchema, idSchema, instantSchema, LIMITS, stampSchema } from './basics';
import { boxSchema, pictureSchema, questionSchema } from './question';

// A material is four rows under one id, split by who writes them, so that no edit overwrites another's.
const part = { id: idSchema, courseId: idSchema, stamp: stampSchema };

export const materialTitleSchema = z
  .string()
  .trim()
  .min(1, 'Give the material a name.')
  .max(LIMITS.titleChars, `Keep the name to ${LIMITS.titleChars} characters.`);

/** What the student added and named. */
export const materialSchema = z.object({
  ...part,
  kind: z.enum(['scan', 'photo', 'pdf', 'text']),
  title: materialTitleSchema,
  /** A hash of the content, to notice the same thing added twice. */
  fingerprint: z.string().max(128),
  createdAt: instantSchema,
  createdOn: daySchema,
});
export type Material = z.infer<typeof materialSchema>;

/** A page of light Markdown: headings, lists, tables and bold. Pasted text is page 1. */
export const notePageSchema = z.object({
  number: z.int().positive(),
  text: z.string(),
  /** Set on a doubtful reading. No question is written until the student has confirmed every such page. */
  needsReview: z.boolean().optional(),
});
export type NotePage = z.infer<typeof notePageSchema>;

/** The material's text. The student's version beats any reading. */
export const notesSchema = z.object({
  ...part,
  by: z.enum(['reader', 'student']),
  pages: z
    .array(notePageSchema)
    .max(LIMITS.pages)
    .refine((pages) => pages.reduce((sum, page) => sum + page.text.length, 0) <= LIMITS.notesChars),
});
export type Notes = z.infer<typeof notesSchema>;

export const figureSchema = z.object({
  page: z.int().positive(),
  image: pictureSchema,
  labels: z.array(z.object({ text: z.string(), box: boxSchema })),
});
export type Figure = z.infer<typeof figureSchema>;

export const REFUSALS = ['password', 'too-many-pages', 'too-large', 'no-text', 'unreadable'] as const;
export const refusalSchema = z.object({ code: z.enum(REFUSALS), message: z.string() });
export type Refusal = z.infer<typeof refusalSchema>;

/** How far the server has got with a material. Only the server writes it. */
export const processingSchema = z.object({
  ...part,
  status: z.enum(['extracting', 'ready', 'failed']),
  error: refusalSchema.nullable(),
  pagesRead: z.int().nonnegative(),
  pageCount: z.int().nonnegative(),
  /** The pages to show beside doubtful text. */
  pageImages: z.array(z.object({ page: z.int().positive(), image: pictureSchema })),
  figures: z.array(figureSchema),
  /** The model's run, which has its own state and retry. 'none' where the server has no model. */
  writing: z.object({
    state: z.enum(['none', 'queued', 'running', 'done', 'failed']),
    done: z.int().nonnegative(),
    total: z.int().nonnegative(),
    error: z.string().nullable(),
  }),
});
export type Processing = z.infer<typeof processingSchema>;

/** The questions written from one version of the notes. */
export const bankSchema = z.object({
  ...part,
  notesBy: notesSchema.shape.by,
  notesStamp: stampSchema,
  /** Counts the runs on this version of the notes. */
  revision: z.int().positive(),
  questions: z.array(questionSchema).max(LIMITS.questionsPerMaterial),
});
export type Bank = z.infer<typeof bankSchema>;
