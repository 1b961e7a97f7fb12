import { countOf } from '../basics';
import { LIMITS, type Refusal } from '../schemas';

/** Why this text cannot be added as notes, or null when it can. */
export function pastedTextProblem(text: string): Refusal | null {
  const excess = text.length - LIMITS.pastedChars;
  if (excess > 0) {
    const limit = countOf(LIMITS.pastedChars, 'character');
    return {
      code: 'too-large',
      message: `These notes are ${countOf(excess, 'character')} over the limit of ${limit}. Add them in parts.`,
    };
  }
  if (text === '') return { code: 'no-text', message: 'The notes are empty. Paste or type some text first.' };
  if (!/[^\s\u200b-\u200d\u2060]/.test(text)) {
    return { code: 'no-text', message: 'The notes hold only blank space. Paste or type some text first.' };
  }
  return null;
}
