import { v5 } from 'uuid';
import type { Draft } from '../schemas';

// Ids come from content, so the phone and the server agree on them without talking,
// and mastery stays with a concept when its questions are written again.

/** Ignores case, accents, punctuation, a leading article and plurals. Keeps the signs in C++ and C#. */
export function titleKey(title: string): string {
  const words = title
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/^(the|an?) (?=\S{2})/, '')
    .match(/[\p{L}\p{M}\p{N}+#]+/gu);
  const singular = (word: string) => (word.length > 3 ? word.replace(/ies$/, 'y').replace(/([^su])s$/, '$1') : word);
  return words?.map(singular).join(' ') ?? title;
}

// The uuid package rejects half a surrogate pair, which cut-off text can hold.
const idWithin = (parentId: string, name: string) => v5(JSON.stringify(name), parentId);

export const conceptIdOf = (courseId: string, title: string): string =>
  idWithin(courseId, `concept ${titleKey(title)}`);
export const topicIdOf = (courseId: string, title: string): string => idWithin(courseId, `topic ${titleKey(title)}`);

/** Leaves out wrong options, so that a question retired as bad stays retired when only they change. */
export function questionIdOf(materialId: string, draft: Draft): string {
  const substance =
    draft.type === 'mcq' ? [draft.payload.prompt, draft.payload.options[draft.payload.answer]] : draft.payload;
  return idWithin(materialId, `${draft.type} ${JSON.stringify(substance)}`);
}
