import { isFunctionWord } from '../../gate/language';
import { numberless, wordsOf } from '../../gate/words';
import { VERBS } from '../lexicon/common';

export type Role = 'noun' | 'adjective' | 'verb' | 'determiner' | 'number' | 'adverb' | 'pronoun' | 'link';
export type Token = {
  text: string;
  start: number;
  end: number;
  role: Role;
  tags: ReadonlySet<string>;
  /** Whether only a space parts it from the token before. */
  isJoined: boolean;
  /** A long word that everyday English lacks, and so is likely a technical one. */
  isRare: boolean;
};
export type Tagger = (text: string) => Token[];

const WORD = /\d+(?:[.,]\d+)+|(?:\p{Lu}\.){2,}|[\p{L}\p{M}\p{N}]+(?:[-'’/][\p{L}\p{M}\p{N}]+)*[+#]{0,2}/gu;
const NO_TAGS: ReadonlySet<string> = new Set();
const ROLES: [tag: string, role: Role][] = [
  ['Pronoun', 'pronoun'],
  ['Determiner', 'determiner'],
  ['Value', 'number'],
  ['Verb', 'verb'],
  ['Adjective', 'adjective'],
  ['Adverb', 'adverb'],
  ['Noun', 'noun'],
];

/** For languages without a tagger: every word with a meaning of its own counts as a noun. */
export const plainTokens: Tagger = (text) => {
  let end = 0;
  return [...text.matchAll(WORD)].map(({ 0: word, index }) => {
    const isJoined = text.slice(end, index) === ' ';
    end = index + word.length;
    const role = /^[\d.,]+$/.test(word) ? 'number' : isFunctionWord(wordsOf(word)[0] ?? '') ? 'link' : 'noun';
    return { text: word, start: index, end, role, tags: NO_TAGS, isJoined, isRare: false };
  });
};

const AUXILIARY = /^(?:is|are|was|were|has|have|had|can|cannot|could|may|might|must|will|would|should|does|do|did)$/;
export const isAuxiliary = (token: Token | undefined): boolean => AUXILIARY.test(token?.text ?? '');
export const isFinite = (token: Token | undefined): boolean =>
  token?.role === 'verb' && (isAuxiliary(token) || !/ing$|^(?:be|been)$/.test(token.text));

/** The tagger was made for everyday English, and often mistakes technical nouns and verbs for each other. */
function correctedRole(token: Token, before: Token | undefined, after: Token | undefined): Role {
  const { text, role } = token;
  const previous = token.isJoined ? before : undefined;
  const next = after?.isJoined ? after : undefined;
  if (isAuxiliary(token)) return 'verb';
  if (/['’](?:ll|ve|re|d|m)$|^(?:here|there|all)$/i.test(text)) return 'link';
  if (/^(?:its|their|his|her|our|your|my)$/i.test(text)) return 'determiner';
  if (before && /^\p{Lu}/u.test(text) && !isFunctionWord(text.toLowerCase()) && role !== 'adjective') return 'noun';
  if (/-\w+(?:ic|al|ive|ed|ous)$/.test(text) && !/^\p{Lu}/u.test(text)) return 'adjective';
  if (text.includes('-') && /\p{L}/u.test(text))
    return next && next.role === 'noun' && !VERBS.has(numberless(next.text)) ? 'adjective' : 'noun';
  const followsNoun = previous?.role === 'noun';
  const mayBeVerb = role === 'noun' && /[^su]s$/.test(text) && next !== undefined;
  if (
    mayBeVerb &&
    (followsNoun
      ? /^(?:us|them|it)$/.test(next.text)
      : /^(?:that|which|who)$/.test(previous?.text ?? '') && next.role === 'noun')
  )
    return 'verb';
  if (role === 'noun' && followsNoun && next && !isFinite(next) && next.text !== 'of') {
    if (VERBS.has(numberless(text)) && next.role !== 'noun') return 'verb';
    if (/[^s]s$/.test(text) && (VERBS.has(numberless(text)) || /^(?:the|an?)$/.test(next.text))) return 'verb';
  }
  if (role !== 'verb') return role;
  if (/^(?:the|an?|its|their|each|every)$/i.test(previous?.text ?? '')) return /ed$/.test(text) ? 'adjective' : 'noun';
  if (/ed$/.test(text))
    return next?.role === 'noun' && (!before || /^(?:of|from|by|in|with|into)$/.test(previous?.text ?? ''))
      ? 'adjective'
      : role;
  const isSubject = next !== undefined && (isAuxiliary(next) || (isFinite(next) && /[^s]s$/.test(next.text)));
  if (isSubject && !/^(?:to|that|which)$/.test(previous?.text ?? '') && previous?.role !== 'pronoun') return 'noun';
  return previous?.text === 'of' && !/ing$/.test(text) ? 'noun' : role;
}

type TaggedWord = { text: string; pre: string; post: string; tags?: Set<string> };

/** Loads the English tagger, which takes a moment the first time. */
export async function loadTagger(): Promise<Tagger> {
  const { default: nlp } = await import('compromise/two');
  const { lexicon } = (nlp.model() as { one: { lexicon: Record<string, unknown> } }).one;
  const isKnown = (word: string) => word in lexicon || word.replace(/s$|(?:er|ing|ment|ion|ness|al)s?$/, '') in lexicon;
  return (text) => {
    const tagsAt = new Map<number, Set<string>>();
    let at = 0;
    const words: TaggedWord[] = nlp(text).termList();
    for (const word of words) {
      const start = word.text ? text.indexOf(word.text, at) : -1;
      if (start < 0 || !word.tags) continue;
      tagsAt.set(start, word.tags);
      at = start + word.text.length;
    }
    const tokens = plainTokens(text);
    for (const token of tokens) {
      token.tags = tagsAt.get(token.start) ?? NO_TAGS;
      token.isRare = token.text.length > 4 && !isKnown(token.text.toLowerCase());
      if (token.tags.size) token.role = ROLES.find(([tag]) => token.tags.has(tag))?.[1] ?? 'link';
    }
    tokens.forEach((token, index) => (token.role = correctedRole(token, tokens[index - 1], tokens[index + 1])));
    return tokens;
  };
}
