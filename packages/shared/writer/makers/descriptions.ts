import { groupBy, mean } from '../../basics';
import { tellingRoots } from '../../gate/wording';
import { fold, holdsPhrase, initialsOf, rootsOf, shareIn, UNSPACED } from '../../gate/words';
import { likenessOf } from '../knowledge/likeness';
import { rivalsFor } from '../knowledge/rivals';
import type { Description, Knowledge } from '../knowledge/survey';
import { PLAIN_NOUNS } from '../lexicon/common';
import { capitalised } from '../layout/titles';
import { candidate, mcq, runsOf, shortened, type Candidate, type Maker } from './candidate';

const LEANS_ON_CONTEXT = /\b(?:this|these|the (?:former|latter|same)|also)\b|^(?:e\.?g|z\.B|see)\b/i;

/** What the notes say of the term, short enough to show and without the term itself. */
function gistOf(description: Description, most: number): string | null {
  const { text, term, group } = description;
  const gist = shortened(text, UNSPACED.test(text) ? most * 0.7 : most);
  if (!gist || LEANS_ON_CONTEXT.test(gist) || /[:：]$/.test(text) || initialsOf(gist) === term.text) return null;
  if (group === 'symbols') return /^[a-z]$/i.test(gist) ? null : gist;
  if (!holdsPhrase(gist, term.text)) return capitalised(gist);
  return most > 30 ? gistOf(description, Math.min(most - 20, gist.length - 1)) : null;
}

/** Whether someone could fairly give one description for the other's term. */
function overlap({ roots: a }: Gist, { roots: b }: Gist): boolean {
  return shareIn(a, new Set(b)) > 0.8 || shareIn(b, new Set(a)) > 0.8;
}

const quoteFor = ({ source, statement }: Description) =>
  source === 'heading'
    ? `${statement.sentence.block.parent?.text}\n${statement.quote}`
    : source === 'entry'
      ? statement.sentence.text
      : statement.quote;

/** Notation of several signs is best told apart side by side, so it is offered rather than shown. */
const isExpression = ({ group, text }: Description) =>
  group === 'symbols' && /\p{L} ?[^\p{L}\p{N}\s_] ?\p{L}/u.test(text);

function askForTerm(description: Description, knowledge: Knowledge): Candidate | null {
  const { term, statement, source, group } = description;
  const gist = gistOf(description, 170);
  if (!gist || isExpression(description) || (source !== 'entry' && source !== 'heading')) return null;
  const rivalry = rivalsFor(term, { cue: gist, statement, key: term.text, mustAgree: false }, knowledge);
  if (!rivalry) return null;
  const isThin = group !== 'symbols' && rootsOf(gist).length < 2;
  const isFormula = /[=/×*+]/.test(gist) && rootsOf(gist).length < 6;
  const prompt =
    group === 'symbols' && knowledge.isEnglish ? `What does ${gist} stand for?` : knowledge.phrases.whichTerm(gist);
  const merit = 4.3 + rivalry.likeness - (isThin && !isFormula ? 2.5 : 0) - (source === 'heading' ? 0.8 : 0);
  return candidate(mcq(prompt, term.text, rivalry.wrong), term.text, [statement], merit, quoteFor(description));
}

type Gist = { description: Description; text: string; folded: string; roots: string[] };

const areApart = (one: Gist, other: Gist) =>
  likenessOf(one.description.term, other.description.term) > -Infinity &&
  (one.description.group === 'symbols' ? one.text !== other.text : !overlap(one, other));

/** Takes from `pool`, in its order, those that cannot be confused with any already taken. */
function distinctFrom(first: Gist, pool: readonly Gist[], most: number): Gist[] {
  const taken = [first];
  for (const gist of pool) if (taken.length < most && taken.every((other) => areApart(gist, other))) taken.push(gist);
  return taken;
}

const likenessTo = ({ description: { term } }: Gist, other: Gist) =>
  Math.min(4, likenessOf(term, other.description.term));

function askForDescription(gist: Gist, pool: readonly Gist[], knowledge: Knowledge): Candidate | null {
  const { term, statement, source } = gist.description;
  const fit = (other: Gist) => likenessTo(gist, other) - Math.abs(other.text.length - gist.text.length) / 30;
  const usable = pool
    .filter((other) => other !== gist && !other.folded.includes(` ${term.key} `))
    .map((other) => ({ ...other, fit: fit(other) }));
  const [, ...others] = distinctFrom(
    gist,
    usable.sort((a, b) => b.fit - a.fit),
    4,
  );
  const wrong = others.map(({ text }) => text);
  if (wrong.length < 3 || tellingRoots(term.text, gist.text, wrong).length) return null;
  const article = /^(?:the|an?) /i.exec(statement.text)?.[0].toLowerCase() ?? '';
  const name =
    source === 'entry' || source === 'heading'
      ? knowledge.isEnglish
        ? `“${term.text}”`
        : term.text
      : (statement.text.toLowerCase().startsWith(article + term.text.toLowerCase()) ? article : '') + term.text;
  const usual = source === 'predicate' ? `Which is true of ${name}?` : knowledge.phrases.whichDescription(name);
  const prompt = knowledge.isEnglish && isExpression(gist.description) ? `How is ${name} written?` : usual;
  const merit = (source === 'predicate' ? 2.4 : 3.9) + mean(others.map((other) => likenessTo(gist, other)));
  return candidate(mcq(prompt, gist.text, wrong), term.text, [statement], merit, quoteFor(gist.description));
}

const isUntelling = (gist: Gist) => !tellingRoots(gist.description.term.text, gist.text, []).length;

function matchOf(run: readonly Gist[], knowledge: Knowledge): Candidate | null {
  const [first, ...rest] = run;
  const gists = first ? distinctFrom(first, rest, 5) : [];
  if (!first || gists.length < 3) return null;
  const pairs = gists.map(({ description, text }) => ({ left: capitalised(description.term.text), right: text }));
  const { statement, term, source } = first.description;
  const isMixed = gists.some(({ description }) => description.group !== first.description.group);
  const merit =
    (source === 'predicate' ? (term.kind === 'term' ? 2.6 : 3.4) : isMixed ? 3.6 : 4.6) +
    mean(gists.slice(1).map((other) => likenessTo(first, other)));
  const facts = gists.map(({ description }) => description.statement);
  const quote = gists
    .map(({ description }) => quoteFor(description).replace('\n', ': '))
    .join('\n')
    .slice(0, 1200);
  const { topic } = statement.sentence;
  const concept = topic && facts.every(({ sentence }) => sentence.topic === topic) ? topic : term.text;
  return candidate(
    { type: 'match', payload: { prompt: knowledge.phrases.match, pairs } },
    concept,
    facts,
    merit,
    quote,
  );
}

function gistsOf(descriptions: readonly Description[], most: number): Gist[] {
  return descriptions.flatMap((description) => {
    const text = gistOf(description, most);
    const isVague =
      description.source !== 'entry' &&
      (/^When /.test(text ?? '') ||
        rootsOf(text ?? '').length < (description.source === 'heading' ? 2 : 3) ||
        description.statement.flaw > 1.5);
    return text && !isVague ? [{ description, text, folded: ` ${fold(text)} `, roots: rootsOf(text) }] : [];
  });
}

/** Entries in lists too short to stand alone are pooled with each other. */
function poolsOf(descriptions: readonly Description[]): Description[][] {
  const groups = groupBy(descriptions, ({ group }) => group);
  const poolOf = ({ group, source }: Description) =>
    source === 'predicate' || group === 'symbols' || (groups.get(group)?.length ?? 0) >= 4 ? group : 'others';
  const triples = [...groups]
    .filter(([group, { length }]) => length === 3 && group.startsWith('under'))
    .map(([, members]) => members);
  return [...triples, ...groupBy(descriptions, poolOf).values()];
}

const NEARBY = 12;

/** Asks for a term from its description and the other way round, and matches several of each. */
export const descriptionQuestions: Maker = function* (knowledge) {
  const sameText = groupBy(knowledge.descriptions, ({ text }) => text);
  const entries = groupBy(
    knowledge.descriptions.filter(({ source }) => source === 'entry'),
    ({ term }) => term,
  );
  // One text for two terms has no single answer, and a word that opens several entries is only a label.
  const descriptions = knowledge.descriptions.filter(
    ({ text, term }) =>
      sameText.get(text)?.every((other) => other.term === term) &&
      !(PLAIN_NOUNS.has(term.key) && (entries.get(term)?.length ?? 0) > 1),
  );
  for (const description of descriptions) yield askForTerm(description, knowledge);
  for (const pool of poolsOf(descriptions)) {
    const gists = gistsOf(pool, 80).filter(
      ({ description }) => description.group !== 'symbols' || isExpression(description),
    );
    for (const [at, gist] of gists.entries()) {
      yield askForDescription(gist, gists.slice(Math.max(0, at - NEARBY), at + NEARBY), knowledge);
    }
    const brief = gistsOf(pool, 60).filter(isUntelling);
    for (const run of runsOf(brief, brief.length === 5 ? 5 : 4)) yield matchOf(run, knowledge);
  }
};
