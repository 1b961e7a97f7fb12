import * as z from 'zod';

// What the model writes. It never places the key or quotes the notes: code does both.

const text = z.string().trim().min(1);

function itemsWith(concept: z.ZodType<string>, sentence: z.ZodType<number>) {
  const about = <Type extends string>(type: Type, most: number) => ({
    type: z.literal(type),
    concept,
    sentences: z.array(sentence).min(1).max(most),
  });
  return z.union([
    z.object({ ...about('mcq', 3), question: text, answer: text, wrong: z.array(text).length(3) }),
    z.object({
      ...about('match', 5),
      question: text,
      pairs: z
        .array(z.object({ term: text, meaning: text }))
        .min(3)
        .max(5),
    }),
    z.object({ ...about('order', 7), question: text, steps: z.array(text).min(3).max(7) }),
    z.object({ ...about('fix', 1), question: text, answer: text, wrong: z.array(text).length(3) }),
  ]);
}

export const itemSchema = itemsWith(text, z.int());
export type Item = z.infer<typeof itemSchema>;

/** Where the server keeps to a schema, the model can cite only these sentences and, if any are given, these concepts. */
export function replySchemaFor(count: number, sentences: number[], concepts: string[] | null) {
  const item = itemsWith(concepts ? z.enum(concepts) : text, z.literal(sentences));
  return z.object({ questions: z.array(item).max(count) });
}
