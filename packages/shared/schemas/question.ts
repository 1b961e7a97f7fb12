import * as z from 'zod';
import { idSchema, LIMITS } from './basics';

const text = (most: number) => z.string().min(1).max(most).regex(/\S/);
const prompt = text(220);
const index = z.int().nonnegative();
const fraction = z.number().min(0).max(1);

/** A rectangle as fractions of an image, measured from its top left corner. */
export const boxSchema = z.object({ x: fraction, y: fraction, width: fraction, height: fraction });
export type Box = z.infer<typeof boxSchema>;

/** An image that the server made of a material. Fetch it at `GET /materials/:id/images/:key`. */
export const pictureSchema = z.object({
  key: z.string().regex(/^[a-z0-9-]{1,60}\.(jpg|png|webp)$/),
  width: z.int().positive(),
  height: z.int().positive(),
});
export type Picture = z.infer<typeof pictureSchema>;

// Payloads are stored solved and shuffled when shown.
const mcq = z.object({ prompt, options: z.array(text(80)).length(4), answer: index.max(3) });
const match = z.object({
  prompt,
  pairs: z
    .array(z.object({ left: text(60), right: text(60) }))
    .min(3)
    .max(5),
});
const order = z.object({ prompt, steps: z.array(text(140)).min(3).max(7) });
/** The spans, joined by single spaces, read as the altered sentence. */
const fix = z
  .object({
    prompt,
    spans: z.array(text(140)).min(3).max(12),
    wrong: index,
    corrections: z.array(text(80)).min(3).max(4),
    answer: index,
  })
  .refine(({ spans, wrong, corrections, answer }) => wrong < spans.length && answer < corrections.length);
const label = z.object({
  prompt,
  pins: z
    .array(z.object({ label: text(60), x: fraction, y: fraction, mask: boxSchema }))
    .min(2)
    .max(6),
});

const provenance = {
  concept: text(LIMITS.titleChars),
  /** The heading that the concept stands under, or null where the notes have none. */
  topic: text(LIMITS.titleChars).nullable(),
  source: z.object({ quote: text(1200), page: z.int().positive() }),
};

const everyType = <Extra extends z.ZodRawShape>(extra: Extra) =>
  z.discriminatedUnion('type', [
    z.object({ ...extra, type: z.literal('mcq'), payload: mcq }),
    z.object({ ...extra, type: z.literal('match'), payload: match }),
    z.object({ ...extra, type: z.literal('order'), payload: order }),
    z.object({ ...extra, type: z.literal('fix'), payload: fix }),
    z.object({ ...extra, type: z.literal('label'), payload: label, image: pictureSchema }),
  ]);

/** What a writer hands over, before it has a place in a course. */
export const draftSchema = everyType(provenance);
export type Draft = z.infer<typeof draftSchema>;

export const questionSchema = everyType({
  ...provenance,
  id: idSchema,
  courseId: idSchema,
  conceptId: idSchema,
  sourceMaterialId: idSchema,
  writer: z.enum(['built-in', 'model']),
});
export type Question = z.infer<typeof questionSchema>;
export type QuestionType = Question['type'];
export type QuestionOf<Type extends QuestionType> = Extract<Question, { type: Type }>;
export type DraftOf<Type extends QuestionType> = Extract<Draft, { type: Type }>;
