import { isFunctionWord } from '../../gate/language';
import { numberless } from '../../gate/words';
import { PLAIN_ADJECTIVES } from '../lexicon/common';
import { isAuxiliary, isFinite, type Token } from './tagger';

/** A run of tokens, both ends included. */
export type Span = { from: number; to: number };

export const textOf = (text: string, tokens: readonly Token[], { from, to }: Span): string =>
  text.slice(tokens[from]?.start, tokens[to]?.end);

const isCapital = (token: Token | undefined) =>
  token !== undefined && /^\p{Lu}/u.test(token.text) && !isFunctionWord(token.text.toLowerCase().replace(/['’].*/, ''));
const isNominal = (token: Token | undefined) =>
  (token?.role === 'noun' || token?.role === 'adjective') && !/['’]s$/.test(token.text.replace(/^\p{Lu}.*/u, ''));

const NAMED_BY_OF =
  /^(?:law|theory|principle|doctrine|rule|balance|division|separation|conservation|force|means|terms)$/;
const isLeadIn = (word: string) => PLAIN_ADJECTIVES.has(numberless(word)) || /^(?:word|term)$/.test(word);

/** Runs of adjectives and nouns that end in a noun, without the adjectives that are no part of a name. */
export function nounPhrasesOf(tokens: readonly Token[]): Span[] {
  const spans: Span[] = [];
  for (let at = 0; at < tokens.length; at++) {
    if (!isNominal(tokens[at])) continue;
    let [from, to] = [at, at];
    while (
      isNominal(tokens[at + 1]) &&
      tokens[at + 1]?.isJoined &&
      !(tokens[at]?.role === 'noun' && tokens[at + 1]?.role === 'adjective' && !isCapital(tokens[at + 1]))
    )
      to = ++at;
    while (to >= from && tokens[to]?.role !== 'noun') to--;
    while (from < to && isLeadIn(tokens[from]?.text.toLowerCase() ?? '')) from++;
    if (to >= from && to - from < 4) spans.push({ from, to });
    const before = spans.at(-2);
    const isNamedIdea =
      tokens[from - 1]?.text === 'of' && before?.to === from - 2 && NAMED_BY_OF.test(tokens[from - 2]?.text ?? '');
    if (isNamedIdea && spans.at(-1)?.from === from) spans.push({ from: from - 2, to });
  }
  return spans;
}

const LINK = /^(?:of the|of|v\.?|de|von|van|da) /;
const FIRST_LINK = new RegExp(`${LINK.source}|^and (?=\\S+ (?:[Cc]lause|War|Act)\\b)`);

/** Runs of capitalised words: "Stamp Act", "Sons of Liberty", "Hyde v Wrench", "Dwight D. Eisenhower". */
export function namesOf(text: string, tokens: readonly Token[]): Span[] {
  const spans: Span[] = [];
  const follows = (at: number) =>
    tokens[at]?.isJoined || /^(?:\p{Lu}|v)\. $/u.test(text.slice(tokens[at - 1]?.start, tokens[at]?.start));
  for (let at = 0; at < tokens.length; at++) {
    const isOrdinal = /^\d+(?:st|nd|rd|th)$/.test(tokens[at]?.text ?? '') && isCapital(tokens[at + 1]);
    if (!isCapital(tokens[at]) && !isOrdinal) continue;
    const mayOpenName =
      tokens[0]?.role === 'noun' ||
      (/^(?:verb|adjective)$/.test(tokens[0]?.role ?? '') && (tokens[1]?.tags.has('Person') || isFinite(tokens[2])));
    if (at === 0 && !isOrdinal && !mayOpenName) continue;
    const from = at;
    for (;;) {
      const link = (at === from ? FIRST_LINK : LINK).exec(text.slice(tokens[at + 1]?.start ?? text.length))?.[0] ?? '';
      const next = at + link.split(' ').length;
      if (!follows(at + 1) || !isCapital(tokens[next]) || /['’]s$/.test(tokens[at]?.text ?? '')) break;
      at = next;
    }
    if (at - from < 7) spans.push({ from, to: at });
  }
  return spans;
}

/** Where the verb stands, if the span is the whole subject of its statement. */
export function verbAfterSubject(tokens: readonly Token[], { from, to }: Span): number | null {
  if (from > 1 || (from === 1 && !/^(?:the|an?)$/i.test(tokens[0]?.text ?? ''))) return null;
  const verb = tokens[to + 1]?.role === 'adverb' ? to + 2 : to + 1;
  const [word, after] = [tokens[verb], tokens[verb + 1]];
  if (!tokens[to + 1]?.isJoined || !isFinite(word) || (after && !after.isJoined && !isAuxiliary(word))) return null;
  // In "Drugs given by mouth are…" the first verb only describes the subject.
  const later = tokens
    .slice(verb + 1)
    .find((token) => isAuxiliary(token) || /^(?:and|but|that|which|who|when|because)$/.test(token.text));
  const isParticiple =
    /(?:ed|en)$/.test(word?.text ?? '') && /^(?:link|adverb)$/.test(after?.role ?? '') && isAuxiliary(later);
  return isParticiple ? null : verb;
}
