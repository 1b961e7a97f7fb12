import type { Draft } from '../schemas';
import type { Evidence } from './evidence';
import { languageOf } from './language';
import { hasDebris } from './markup';
import { choiceOf, choicesOf, type Choice } from './parts';
import { articleFor, holdsPhrase, initialsOf, rootsOf, UNSPACED, wordsOf } from './words';

const LEANS_BACK = /^(?:it|its|this|these|those|they|their|he|she|however|conversely|therefore|thus)\b/i;
export const POINTS_ELSEWHERE =
  /\b(?:(?:fig(?:ure|\.)?|table|slide|page|sentence|section|chapter|equation|eq\.) ?\(?\d|(?:the|this) (?:figure|diagram|picture|photograph|slide)\b(?! of speech)|(?:shown|see|seen|described|listed|mentioned) (?:above|below)|(?:next|previous) (?:slide|module|chapter|section))/i;
const CATCH_ALL = /^(?:all|none|both|neither) of (?:the above|these|them)|^both [a-d] and [a-d]$/i;
const NEGATIVE =
  /\b(?:NOT|EXCEPT)\b|\b[Ww]hich of (?:these|the following)\b[^"“]*\b(?:not|false|incorrect)\b|\bexcept\W*$/;
const NUMBERED_STEP =
  /^(?:step \d|\d+[.)]\s|(?:first|second|third|then|next|finally|lastly),|then\b)|\b(?:1[0-9]|20)\d\d\b(?! ?[a-zμ°]{1,3}\b)/i;

function isInAnotherLanguage({ payload, source }: Draft, { language }: Evidence): boolean {
  const words = wordsOf(payload.prompt);
  const asked = languageOf(words);
  if (words.length < 6 || language === 'other' || asked === language) return false;
  return asked !== languageOf(wordsOf(source.quote)) && !holdsPhrase(source.quote, words.slice(-3).join(' '));
}

export function clarityFault(draft: Draft, evidence: Evidence): string | null {
  const { prompt } = draft.payload;
  const choices = choicesOf(draft).flat();
  const stem = choiceOf(draft)?.stem ?? prompt;
  if ([prompt, stem, ...choices].some(hasDebris)) return 'it shows markup or a broken formula';
  if (LEANS_BACK.test(stem) || POINTS_ELSEWHERE.test(stem)) return 'it does not stand alone';
  if (choices.some((text) => CATCH_ALL.test(text))) return 'it has an all or none option';
  if (draft.type === 'mcq' && NEGATIVE.test(prompt)) return 'the question is negative';
  return isInAnotherLanguage(draft, evidence) ? 'it is not in the language of the notes' : null;
}

/** The roots that `text` shares with `cue` and that none of its rivals has. */
export function tellingRoots(cue: string, text: string, rivals: readonly string[]): string[] {
  const cued = new Set(rootsOf(cue));
  const elsewhere = new Set(rivals.flatMap(rootsOf));
  return [...new Set(rootsOf(text))].filter((root) => cued.has(root) && !elsewhere.has(root) && root.length > 2);
}

function givesAway({ stem, key, wrong }: Choice): boolean {
  if ((key.length > 2 || UNSPACED.test(key)) && holdsPhrase(stem, key)) return true;
  const initials = initialsOf(key);
  const isSpeltOut = initials !== '' && stem.split(/[^A-Za-z]+/).includes(initials);
  if (isSpeltOut && !wrong.some((option) => initialsOf(option) === initials)) return true;
  const telling = tellingRoots(stem, key, wrong).length;
  if (rootsOf(key).length <= 3) return telling > 0;
  return telling > 1 + Math.max(...wrong.map((option) => tellingRoots(stem, option, [key]).length));
}

export function leakFault(draft: Draft): string | null {
  if (draft.type === 'order') {
    return draft.payload.steps.some((step) => NUMBERED_STEP.test(step)) ? 'a step shows its place' : null;
  }
  if (draft.type === 'match') {
    const { pairs } = draft.payload;
    const rightsBeside = (at: number) => pairs.filter((_, other) => other !== at).map(({ right }) => right);
    const isLinked = pairs.some(({ left, right }, at) => tellingRoots(left, right, rightsBeside(at)).length > 0);
    return isLinked ? 'a pair shares a word' : null;
  }
  const choice = choiceOf(draft);
  return choice && givesAway(choice) ? 'the question gives the answer away' : null;
}

const isNumeric = (text: string) => /^\W{0,2}\d[\d.,–-]*(?: ?\S{1,12})?$/.test(text);
const isCapitalised = (text: string) => /^\p{Lu}\p{Ll}/u.test(text);
const isLowerCase = (text: string) => /^\p{Ll}{2}/u.test(text);

export function parallelFault(draft: Draft): string | null {
  const choice = choiceOf(draft);
  if (!choice) return null;
  const { stem, key, wrong } = choice;
  if (key.length > Math.max(8, 1.5 * Math.max(...wrong.map(({ length }) => length))))
    return 'the answer is the longest by far';
  if (isNumeric(key) ? wrong.every((option) => !/\d/.test(option)) : !/\d/.test(key) && wrong.every(isNumeric)) {
    return 'the options are of different kinds';
  }
  if ((isCapitalised(key) && wrong.every(isLowerCase)) || (isLowerCase(key) && wrong.every(isCapitalised))) {
    return 'capitals mark the answer';
  }
  const article = /\b(an?) _{3,}/i.exec(stem)?.[1]?.toLowerCase();
  const isEnglishArticle = article === articleFor(key) && languageOf(wordsOf(stem)) === 'en';
  return isEnglishArticle && wrong.some((option) => articleFor(option) !== article)
    ? 'a or an rules out an option'
    : null;
}
