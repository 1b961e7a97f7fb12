import { numberless } from '../../gate/words';
import { PLAIN_NOUNS } from '../lexicon/common';
import { familiesOf } from '../lexicon/families';
import { looksPlural, type Kind, type Mention, type Term } from './terms';

const THING_NAME =
  /\b(?:Act|War|Treaty|Court|Congress|Assembly|Revolution|Party|Empire|Doctrine|Plan|Clause|Amendment|Prize|Oath|Estate|Fault|Wall|Conference|Crisis|Union|Company|Bank|School|University|Church|Law|Bill|of|v)\b/;
const HUMAN_DEED =
  /^ (?:argu|believ|propos|discover|show|saw|wrote|writes|describ|develop|claim|suggest|invent|found|introduc|led|sen[dt]|seiz|summon|coin|compar|receiv|die[sd]|observ|conclud|thought|said|defin)/;

const surfaceOf = ({ statement, start, end }: Mention) => statement.text.slice(start, end);
const wordBefore = ({ statement, from }: Mention) => statement.tokens[from - 1]?.text.toLowerCase() ?? '';

function kindOfName({ text, mentions }: Term): Kind {
  const tagged = (tag: string) =>
    mentions.some(({ statement, from, to }) => statement.tokens.slice(from, to + 1).some(({ tags }) => tags.has(tag)));
  if (THING_NAME.test(text) || !/\p{Ll}/u.test(text)) return 'name';
  const hasArticle = mentions.some((mention) => wordBefore(mention) === 'the');
  const acts = mentions.some(({ statement, end }) => HUMAN_DEED.test(statement.text.slice(end)));
  if (!hasArticle && (tagged('Person') || (acts && !tagged('Place')))) return 'person';
  return !hasArticle && (tagged('Place') || mentions.some((mention) => /^(?:at|in)$/.test(wordBefore(mention))))
    ? 'place'
    : 'name';
}

/** Settles a term's spelling and kind from its uses: a capital that only opens a sentence is no part of it. */
function settle(term: Term, isEnglish: boolean): void {
  const inside = term.mentions.filter(({ from }) => from > 0).map(surfaceOf);
  const lower = inside.find((surface) => /^\p{Ll}/u.test(surface));
  term.text = lower ?? inside[0] ?? term.text;
  if (!isEnglish) return;
  const opensWithName = term.mentions.some(
    ({ statement, end, from, to }) =>
      statement.tokens[0]?.tags.has('Person') ||
      HUMAN_DEED.test(
        statement.text.slice(end).replace(/^ (?:show|describ|defin|suggest|compar|receiv|sen)e?d?s\b.*/, ''),
      ) ||
      (to > from && !term.stress),
  );
  const isProper = /^\p{Lu}/u.test(term.text.split(' ').at(-1) ?? '') && /^[\p{Lu}\d]/u.test(term.text);
  const isAcronym = !/\p{Ll}{2}/u.test(term.text);
  if (isProper && !isAcronym && (inside.length > 0 || opensWithName)) term.kind = kindOfName(term);
  else if (!inside.length && /^\p{Lu}[\p{Ll} -]+$/u.test(term.text) && !familiesOf(term.key).flat().includes(term.text))
    term.text = term.text.toLowerCase();
  term.isPlural = term.kind === 'term' && looksPlural(term.text);
}

const TECHNICAL = /(?:[aeoy]sis|ism|ase|ium|[^aeiou]um|cyte|some|ology|itis|oid|phyll|meter|tion|ity)s?$/;

function weightOf({ key, text, kind, stress, mentions }: Term, isEnglish: boolean): number {
  const words = key.split(' ');
  const whole = mentions.filter(({ isWhole }) => isWhole).length;
  const use = Math.min(1.5, Math.log2(Math.max(1, whole)) * 0.6);
  if (!isEnglish) return stress + use;
  if (stress < 2 && (words.every((word) => PLAIN_NOUNS.has(numberless(word))) || text.length < 3)) return 0;
  const isDate = mentions.some(
    ({ statement, to }) => statement.tokens[to]?.tags.has('Month') || statement.tokens[to]?.tags.has('Unit'),
  );
  if (isDate && stress < 2) return 0;
  const shape =
    (kind === 'term' ? 0 : 1.3) +
    (words.length > 1 || /^[A-Z\d]{2,}$/.test(text) ? 0.6 : 0) +
    (TECHNICAL.test(text) ? 0.4 : 0);
  return 0.3 + stress + use + shape + (familiesOf(key).length ? 1.2 : 0);
}

/** Works out what kind of thing a term is and how much it matters, once all its mentions are known. */
export function profile(term: Term, isEnglish: boolean): void {
  settle(term, isEnglish);
  for (const mention of term.mentions.filter(({ isWhole }) => isWhole).slice(0, 20)) {
    const { tokens } = mention.statement;
    const before = wordBefore(mention);
    if (before) term.neighbours.add(`${before} _`);
    if (tokens[mention.to + 1]?.role === 'verb') term.neighbours.add(`_ ${tokens[mention.to + 1]?.text}`);
  }
  term.weight = weightOf(term, isEnglish);
}
