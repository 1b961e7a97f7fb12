import { keyTextsOf } from '@pilfer/shared/gate';
import type { Question } from '@pilfer/shared/schemas';

const literal = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

function markedIn(question: Question): string[] {
  if (question.type === 'order') return [];
  return question.type === 'match' ? question.payload.pairs.map(({ left }) => left) : keyTextsOf(question);
}

/** The quoted notes without their Markdown, cut up so that every second piece is an answer to highlight. */
export function quotePieces(question: Question): string[] {
  const quote = question.source.quote
    .replace(/\*\*(.+?)\*\*/g, '$1')
    .replace(/^(#+ |[-*] |\| )| \|$/gm, '')
    .trim();
  const keys = markedIn(question).sort((a, b) => b.length - a.length);
  if (!keys.length) return [quote];
  const whole = (key: string) => `${/^\w/.test(key) ? '\\b' : ''}${literal(key)}${/\w$/.test(key) ? '\\b' : ''}`;
  return quote.split(new RegExp(`(${keys.map(whole).join('|')})`, 'i'));
}
