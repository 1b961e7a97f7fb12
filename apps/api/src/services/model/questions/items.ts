import * as z from 'zod';

// What the model writes. It never places the key or quotes the notes: code does both.

const text = z.string().trim().min(1);

function itemsWith(concept: z.ZodType<string>, sentence: z.ZodType<number>) {
  // The citation comes last: asked for it first, a small model just counts upwards.
  const item = <Type extends string, Body extends z.ZodRawShape>(type: Type, body: Body, mostCited: number) =>
    z.object({
      type: z.literal(type),
      concept,
      question: text,
      ...body,
      sentences: z.array(sentence).min(1).max(mostCited),
    });
  // The options include the answer, because models repeat it among wrong options however they are asked.
  const choice = { answer: text, options: z.array(text).length(4) };
  const pair = z.object({ term: text, meaning: text });
  return z.union([
    item('mcq', choice, 3),
    item('match', { pairs: z.array(pair).min(3).max(5) }, 5),
    item('order', { steps: z.array(text).min(3).max(7) }, 7),
    item('fix', choice, 1),
  ]);
}

export const itemSchema = itemsWith(text, z.int());
export type Item = z.infer<typeof itemSchema>;

/** Where the server keeps to a schema, the model can cite only these sentences and, if any are given, these concepts. */
export function replySchemaFor(count: number, sentences: number[], concepts: string[] | null) {
  const item = itemsWith(concepts ? z.enum(concepts) : text, z.literal(sentences));
  return z.object({ questions: z.array(item).max(count) });
}
