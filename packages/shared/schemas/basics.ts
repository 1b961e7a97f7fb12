import * as z from 'zod';

export const idSchema = z.uuid();
/** A local calendar date, 'YYYY-MM-DD'. */
export const daySchema = z.iso.date();
/** Epoch milliseconds. */
export const instantSchema = z.int().nonnegative();
/** Orders edits across devices when compared as text. See `nextStamp`. */
export const stampSchema = z.string().regex(/^\d{15}-[0-9a-z]{1,12}$/);

export const FIELDS = ['Sciences', 'Engineering', 'Humanities', 'Social', 'Health'] as const;
export const fieldSchema = z.enum(FIELDS);
export type Field = z.infer<typeof fieldSchema>;

/** Each limit is inclusive. */
export const LIMITS = {
  nameChars: 80,
  titleChars: 200,
  pastedChars: 50_000,
  /** All the text of one material: 50 dense pages fit. */
  notesChars: 500_000,
  pages: 50,
  fileBytes: 20 * 1024 * 1024,
  imageEdge: 2048,
  questionsPerRun: 30,
  questionsPerMaterial: 300,
} as const;

export const SESSION_LENGTH = 8;
