import { numberless } from '../../gate/words';
import { PLAIN_NOUNS } from '../lexicon/common';
import { familiesOf, kindsOf } from '../lexicon/families';
import { isAuxiliary } from '../prose/tagger';
import { looksPlural, STRESS, type Kind, type Mention, type Term } from './terms';

const THING_NAME =
  /\b(?:Act|War|Treaty|Court|Congress|Assembly|Revolution|Party|Empire|Doctrine|Plan|Clause|Amendment|Prize|Oath|Estate|Fault|Wall|Conference|Crisis|Union|Company|Bank|School|University|Church|Law|Bill|of|v)\b/;
const HUMAN_DEED =
  /^ (?:argu|believ|propos|discover|show|saw|wrote|writes|describ|develop|claim|suggest|invent|found|introduc|led|sen[dt]|seiz|summon|coin|compar|receiv|die[sd]|observ|conclud|thought|said|defin)/;

const surfaceOf = ({ statement, start, end }: Mention) => statement.text.slice(start, end);
const wordBefore = ({ statement, from }: Mention) => statement.tokens[from - 1]?.text.toLowerCase() ?? '';

/** "Scipio won…": an unusual capitalised word that did something is taken for a person. */
function actsAsPerson({ statement: { tokens, text }, from, to, end }: Mention): boolean {
  const [name, verb] = [tokens[to], tokens[to + 1]];
  if (!name || !verb?.tags.has('PastTense') || isAuxiliary(verb) || from > 0 || TECHNICAL.test(name.text)) return false;
  return HUMAN_DEED.test(text.slice(end))
    ? !name.tags.has('Plural') || name.isRare
    : name.isRare && !/(?:[^u]s|ing|ce|ure|age|ment|ery)$/.test(name.text);
}

function kindOfName({ text, mentions }: Term): Kind {
  const tagged = (tag: string) =>
    mentions.some(({ statement, from, to }) => statement.tokens.slice(from, to + 1).some(({ tags }) => tags.has(tag)));
  if (THING_NAME.test(text) || /['’]s /.test(text) || !/\p{Ll}/u.test(text)) return 'name';
  const isFullName =
    /^(?:\p{Lu}\p{Ll}+ ){1,3}(?:\p{Lu}\. )?\p{Lu}\p{Ll}+$/u.test(text) &&
    mentions.some((mention) => mention.from === 0 || /^(?:by|justice)$/.test(wordBefore(mention)));
  const hasArticle = mentions.some((mention) => /^(?:the|an?)$/.test(wordBefore(mention)));
  const acts = mentions.some(
    (mention) => actsAsPerson(mention) || HUMAN_DEED.test(mention.statement.text.slice(mention.end)),
  );
  if (!hasArticle && (tagged('Person') || ((acts || isFullName) && !tagged('Place')))) return 'person';
  return !hasArticle && (tagged('Place') || mentions.some((mention) => /^(?:at|in)$/.test(wordBefore(mention))))
    ? 'place'
    : 'name';
}

/** Settles a term's spelling and kind from its uses: a capital that only opens a sentence is no part of it. */
function settle(term: Term, isEnglish: boolean): void {
  const inside = term.mentions
    .filter(({ from, statement, start }) => from > 0 && statement.text[start - 2] !== ':')
    .map(surfaceOf)
    .filter((surface) => term.stress < STRESS.defined || looksPlural(surface) === term.isPlural);
  const [lower, upper] = [/^\p{Ll}/u, /^\P{Ll}/u].map((opening) => inside.filter((surface) => opening.test(surface)));
  term.text = ((lower?.length ?? 0) >= (upper?.length ?? 0) ? lower?.[0] : upper?.[0]) ?? term.text;
  if (!isEnglish) return;
  const opensWithName = term.mentions.some(
    (mention) =>
      mention.statement.tokens[0]?.tags.has('Person') ||
      actsAsPerson(mention) ||
      (mention.to > mention.from && term.stress < STRESS.listed),
  );
  const isProper = /^\p{Lu}\S*$| \p{Lu}/u.test(term.text) && /^[\p{Lu}\d]/u.test(term.text);
  const isAcronym = !/\p{Ll}{2}/u.test(term.text);
  if (isProper && !isAcronym && (inside.length > 0 || opensWithName)) term.kind = kindOfName(term);
  else if (!inside.length && /^\p{Lu}[\p{Ll} -]+$/u.test(term.text) && !familiesOf(term.key).flat().includes(term.text))
    term.text = term.text.toLowerCase();
  term.isPlural = term.kind === 'term' && looksPlural(term.text);
}

const TECHNICAL = /(?:[aeoy]sis|ism|ase|ium|[^aeiou]um|cyte|some|ology|itis|oid|phyll|meter|tion|ity)s?$/;

/** "a loss leader", or "…by saltation.": the places where prose tends to bring in a term. */
function standsLikeTerm(mention: Mention): boolean {
  const { statement, from, to } = mention;
  const isCompound = to > from && statement.tokens[from]?.role === 'noun';
  const isMeans = /^(?:by|through|via)$/.test(wordBefore(mention)) && to === statement.tokens.length - 1;
  return mention.isWhole && (isMeans || (isCompound && /^an?$/.test(wordBefore(mention))));
}

function weightOf({ key, text, kind, stress, mentions, isRare }: Term, isEnglish: boolean): number {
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
    (kind === 'term' && (isRare || TECHNICAL.test(text)) ? 0.6 : 0);
  return (
    0.3 +
    stress +
    use +
    shape +
    (mentions.some(standsLikeTerm) ? 0.8 : 0) +
    (familiesOf(key).length || kindsOf(text.split(' ')[0] ?? '', words.slice(1).join(' ')).length ? 1.2 : 0)
  );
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
  const [first] = term.mentions;
  term.isRare = first?.statement.tokens.slice(first.from, first.to + 1).some(({ isRare }) => isRare) ?? false;
  term.isBare =
    !term.isPlural && !term.mentions.some((mention) => /^(?:the|an?|its|their|each)$/.test(wordBefore(mention)));
  term.weight = weightOf(term, isEnglish);
}
