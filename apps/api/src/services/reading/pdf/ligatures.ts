import { groupBy } from '@pilfer/shared/basics';
import { isEnglishWord } from '../dictionary';
import { runOf, UNREADABLE, type Sheet } from '../sheet';
import { commonest } from '../statistics';

const LIGATURES = ['ti', 'fi', 'tt', 'ft', 'fl', 'ff', 'tti', 'ffi', 'tf', 'ffl', 'Th'];
/** A character that has no business between two small letters. */
const INTRUDER =
  /(?<=[a-z]{2}|\b[A-Za-z])[!-&(-,.-@A-Z[-`{-~\u0100-\u024f\ufffd](?=[a-z])|\ufffd(?=[a-z]{2})|(?<=[a-z]{2})\ufffd/g;
const isLongEnough = (word: string) => word.length >= 5;

/**
 * Some exports give a ligature the code of another character: "vaccina6on". The same wrong character stands for the
 * same letters all through a file, so the words that the dictionary can settle decide for the rest.
 */
export function mendLigatures(sheets: Sheet[]): Sheet[] {
  const tokens = new Set(
    sheets.flatMap((sheet) =>
      sheet.runs.flatMap((run) =>
        run.text.search(INTRUDER) < 0 ? [] : run.words.filter((word) => !word.mono).map((word) => word.text),
      ),
    ),
  );
  const cases = [...tokens].flatMap((token) =>
    [...token.matchAll(INTRUDER)].map(({ 0: intruder, index }) => ({
      intruder,
      fits: LIGATURES.filter((letters) => fits(token, index, letters, isLongEnough)),
    })),
  );
  const meanings = new Map<string, string>();
  for (const [intruder, found] of groupBy(cases, (one) => one.intruder)) {
    const letters = commonest(
      found.flatMap((one) => one.fits),
      (fit) => fit,
    );
    const settled = found.filter((one) => one.fits.length).length;
    const isOrdinary = /[!-/:-@A-Z[-`{-~]/.test(intruder);
    if (letters && settled >= (isOrdinary ? 2 : 1) && settled >= found.length * 0.4) meanings.set(intruder, letters);
  }
  if (!meanings.size) return sheets;
  return sheets.map((sheet) => ({
    ...sheet,
    runs: sheet.runs.map((run) =>
      runOf(run.words.map((word) => (word.mono ? word : { ...word, text: mend(word.text, meanings) }))),
    ),
  }));
}

/** Whether `letters`, put in place of the character at `index`, make a word. */
function fits(token: string, index: number, letters: string, accept: (word: string) => boolean): boolean {
  const before = /[A-Za-z]*$/.exec(token.slice(0, index))?.[0] ?? '';
  const after = /^[a-z]*/.exec(token.slice(index + 1))?.[0] ?? '';
  return accept(before + letters + after) && isEnglishWord(before + letters + after);
}

function mend(token: string, meanings: Map<string, string>): string {
  if (!/[a-z]{2}/.test(token)) return token;
  const twice = token.replace(/(?<=[a-z])[^a-z]{2}(?=[a-z])/, (pair) =>
    [...pair].map((one) => meanings.get(one) ?? one).join(''),
  );
  if (twice !== token && isEnglishWord(twice.replace(/^\W+|\W+$/g, ''))) return twice;
  return token.replace(/[^a-z]/g, (character, index: number) => {
    const usual = meanings.get(character);
    if (!usual) return character;
    const isInside = /\p{L}/u.test(token[index - 1] ?? '') && /[a-z]/.test(token[index + 1] ?? '');
    // At a word's edge a capital or a stop is more likely itself, unless the word is nothing without the letters.
    const standsAlone =
      !isInside &&
      character !== UNREADABLE &&
      fits(token, index, /[A-Z]/.test(character) ? character : '', (word) => word.length > 2 || !/\d/.test(character));
    if (standsAlone) return character;
    const options = character === UNREADABLE ? [usual, ...LIGATURES] : [usual];
    const known = options.find((letters) => fits(token, index, letters, (word) => word.length > 3));
    return known ?? (isInside && /[\d\u0100-\u024f]/.test(character) ? usual : character);
  });
}
