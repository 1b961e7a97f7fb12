import { commonest } from '../statistics';

/** Each has its `@tesseract.js-data` package. */
export type Language = 'eng' | 'fra' | 'deu' | 'spa';

const COMMON_WORDS: [Language, RegExp][] = [
  ['eng', /^(the|of|and|to|is|that|for|with|are|by|which|from|it|or|this)$/],
  [
    'fra',
    /^(le|la|les|des|du|de|et|est|une?|dans|pour|qui|que|par|sur|au|aux|pas|vous|ne|ce|sont|elle|il|[ldjc]['’].+)$/,
  ],
  ['deu', /^(der|die|das|und|ist|von|den|mit|eine?|nicht|zu|auf|dem|sich|wird|werden|im|durch|bei|sind)$/],
  ['spa', /^(el|la|los|las|del|de|y|que|es|una?|por|con|para|se|su|al|como|son|en)$/],
];

/** Guesses from a first reading in English, which gets these short words right in any of the languages. */
export function languageOf(words: string[]): Language {
  const votes = words.flatMap((word) =>
    COMMON_WORDS.filter(([, common]) => common.test(word.toLowerCase())).map(([language]) => language),
  );
  const language = commonest(votes, (vote) => vote) ?? 'eng';
  return votes.filter((vote) => vote === language).length >= 3 ? language : 'eng';
}
