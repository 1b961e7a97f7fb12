import { BLANK_PLAN, lockPlanSchema } from '@pilfer/shared/lock';
import { z } from 'zod';

// Swift and Kotlin read this JSON with the app closed.
const storedSchema = z.object({ version: z.literal(1), plan: lockPlanSchema, token: z.string().nullable() });
export type Stored = z.infer<typeof storedSchema>;

export const NOTHING_STORED: Stored = { version: 1, plan: BLANK_PLAN, token: null };

export function parseJson<Value>(schema: z.ZodType<Value>, json: string): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Null when it is damaged or from a newer version. */
export const parseStored = (json: string | null): Stored | null =>
  json === null ? NOTHING_STORED : parseJson(storedSchema, json);
