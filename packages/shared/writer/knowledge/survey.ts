import { groupBy } from '../../basics';
import type { Language } from '../../gate/language';
import type { Block } from '../layout/blocks';
import type { Layout } from '../layout/sentences';
import { isTelling, titleOf } from '../layout/titles';
import { phrasebookFor, type Phrasebook } from '../lexicon/phrasebook';
import { namesOf, nounPhrasesOf, textOf, verbAfterSubject } from '../prose/phrases';
import { statementsOf, type Statement } from '../prose/statements';
import { isFinite, type Tagger } from '../prose/tagger';
import { definitionsIn } from './definitions';
import { entryIn, groupUnder, isName, splitAliases } from './entries';
import { markClasses } from './fitness';
import { linkKin } from './kin';
import { profile } from './profile';
import { Glossary, looksPlural, STRESS, type Mention, type Term } from './terms';

/** What the notes say a term is or does. */
export type Description = {
  term: Term;
  text: string;
  statement: Statement;
  source: 'entry' | 'heading' | 'definition' | 'predicate';
  /** Descriptions of one group read alike, and can stand side by side as choices. */
  group: string;
};

/** All that the makers of questions know of a material. */
export type Knowledge = {
  isEnglish: boolean;
  phrases: Phrasebook;
  blocks: Block[];
  statements: Statement[];
  statementsIn: Map<Block, Statement[]>;
  terms: Map<string, Term>;
  /** The weightiest terms, from which wrong answers are drawn. */
  leading: Term[];
  mentionsIn: Map<Statement, Mention[]>;
  /** The terms that each statement introduces. */
  introduced: Map<Statement, Term[]>;
  descriptions: Description[];
};

const MOST_LEADING = 250;
const A_SLICE = 12;

/** The rest of a name that the tagger misses: "septum primum", "volume rescaling". */
const RUNS_ON = /^ (?:\w{3,}um\b|\w{3,}ing[,.])/;
const FOREIGN_ARTICLE = /^(?:der|die|das|l[ae]|les|el|l[oa]s|il|gli|os?|het|de) (?=\S{3})/i;

function noteMarkedTerms(block: Block, glossary: Glossary, isEnglish: boolean): void {
  const title = block.kind === 'heading' ? titleOf(block.text) : block.text;
  const { name, aliases } = splitAliases(isEnglish ? title : title.replace(FOREIGN_ARTICLE, ''));
  const isHeading = block.kind === 'heading' && isTelling(name);
  const isListed = block.kind === 'item' && name.split(' ').length <= 3 && !/[:：=.]| [-–] /.test(name);
  if ((isHeading || isListed) && isName(name) && !/ (?:and|vs\.?) /i.test(name)) {
    glossary.addAliases(
      glossary.add(name, isHeading ? STRESS.heading : STRESS.listed, groupUnder(block.parent)),
      aliases,
    );
  }
  for (const phrase of block.stressed) if (isName(phrase) && phrase.length > 2) glossary.add(phrase, STRESS.bold);
}

function noteDescribedTerms(statement: Statement, glossary: Glossary, language: Language, knowledge: Knowledge): void {
  const entry = entryIn(statement, knowledge.isEnglish);
  if (entry && knowledge.descriptions.at(-1)?.statement.sentence !== statement.sentence) {
    const term = glossary.add(entry.name, STRESS.defined, entry.group);
    glossary.addAliases(term, entry.aliases);
    const source = entry.isUnderHeading ? 'heading' : 'entry';
    knowledge.descriptions.push({ term, text: entry.meaning, statement, source, group: entry.group });
    return;
  }
  const terms = definitionsIn(statement, language).flatMap(({ name, aliases, meaning, isLoose }) => {
    const term = glossary.add(name, isLoose ? STRESS.bold : STRESS.defined);
    glossary.addAliases(term, aliases);
    if (meaning)
      knowledge.descriptions.push({ term, text: meaning, statement, source: 'definition', group: 'definitions' });
    return isLoose ? [] : [term];
  });
  knowledge.introduced.set(statement, terms);
}

function noteOtherTerms({ text, tokens, sentence }: Statement, glossary: Glossary): void {
  const names = namesOf(text, tokens).filter(({ from, to }) => from > 0 || to > from);
  const isInName = (at: number) => names.some(({ from, to }) => at >= from && at <= to);
  for (const span of [...names, ...nounPhrasesOf(tokens).filter(({ to }) => !isInName(to))]) {
    const phrase = textOf(text, tokens, span);
    if (/['’]s$|(?:^| )[a-z][A-Z]?(?: |$)(?<! v )/.test(phrase) || !/\p{L}{2}/u.test(phrase)) continue;
    const term = glossary.add(phrase, verbAfterSubject(tokens, span) === null ? STRESS.none : STRESS.subject);
    if (verbAfterSubject(tokens, span) !== null) term.groups.add(`listed as subjects ${sentence.number}`);
    const alias = /^ \(([^()]{2,30})\)|^, (?:or|also called|also known as) (?:the )?([\w -]{3,30})[,.]/.exec(
      text.slice(tokens[span.to]?.end),
    );
    if (alias && isName(alias[1] ?? alias[2] ?? '')) glossary.addAliases(term, [alias[1] ?? alias[2] ?? '']);
  }
}

function mentionsOf(statement: Statement, glossary: Glossary, isEnglish: boolean): Mention[] {
  const { tokens, text } = statement;
  const mentions = glossary.find(statement).map((found) => {
    const [before, last, after] = [tokens[found.from - 1], tokens[found.to], tokens[found.to + 1]];
    const runsOn =
      (after?.isJoined && (after.role === 'noun' || RUNS_ON.test(text.slice(found.end)))) ||
      (tokens[found.from]?.isJoined && before?.role === 'noun' && !/['’]s$/.test(before.text));
    const isNoun =
      last?.role === 'noun' || found.to > found.from || (found.term.stress >= STRESS.bold && !isFinite(last));
    return { ...found, isWhole: !isEnglish || (isNoun && !runsOn) };
  });
  let list = '';
  mentions.forEach((mention, at) => {
    mention.term.mentions.push(mention);
    const previous = mentions[at - 1];
    const isListed =
      previous && /^(?:,|,? (?:and|or)| ?(?:→|->))(?: the| an?)? $/.test(text.slice(previous.end, mention.start));
    if (!isListed) list = `listed ${statement.sentence.number} ${at}`;
    else for (const { term } of [previous, mention]) term.groups.add(list);
  });
  return mentions;
}

function predicateOf({ term, statement, from, to }: Mention): Description[] {
  const verb = verbAfterSubject(statement.tokens, { from, to });
  const needsHeading = statement.sentence.block.kind === 'item' && term.kind === 'term' && term.stress < STRESS.bold;
  if (verb === null || term.weight < 1.6 || needsHeading || statement.flaw > 1.5) return [];
  const text = statement.text.slice(statement.tokens[to + 1]?.start);
  return [
    {
      term,
      text,
      statement,
      source: 'predicate',
      group: `predicates ${term.kind} ${looksPlural(statement.tokens[to]?.text ?? '') && term.kind === 'term'}`,
    },
  ];
}

/** Reads the terms and what is said of them. Yields between slices of work. */
export function* survey({ blocks, sentences }: Layout, language: Language, tag: Tagger): Generator<void, Knowledge> {
  const isEnglish = language === 'en';
  const glossary = new Glossary();
  const statements: Statement[] = [];
  for (const [at, sentence] of sentences.entries()) {
    statements.push(...statementsOf(sentence, statements.at(-1), tag, isEnglish));
    if (at % 4 === 0) yield;
  }
  const knowledge: Knowledge = {
    isEnglish,
    phrases: phrasebookFor(language),
    blocks,
    statements,
    statementsIn: groupBy(statements, ({ sentence }) => sentence.block),
    terms: glossary.terms,
    leading: [],
    mentionsIn: new Map(),
    introduced: new Map(),
    descriptions: [],
  };
  function* eachOf<Item>(items: readonly Item[], visit: (item: Item) => unknown) {
    for (const [at, item] of items.entries()) {
      visit(item);
      if (at % A_SLICE === 0) yield;
    }
  }
  yield* eachOf(statements, (statement) => noteDescribedTerms(statement, glossary, language, knowledge));
  yield* eachOf(blocks, (block) => noteMarkedTerms(block, glossary, isEnglish));
  if (isEnglish) yield* eachOf(statements, (statement) => noteOtherTerms(statement, glossary));
  yield* eachOf(statements, (statement) =>
    knowledge.mentionsIn.set(statement, mentionsOf(statement, glossary, isEnglish)),
  );
  const terms = [...glossary.terms.values()];
  yield* eachOf(terms, (term) => profile(term, isEnglish));
  const described = new Set(knowledge.descriptions.map(({ statement }) => statement));
  for (const [statement, [first]] of knowledge.mentionsIn) {
    if (first && !described.has(statement)) knowledge.descriptions.push(...predicateOf(first));
  }
  yield;
  linkKin(knowledge);
  yield;
  const isUsable = ({ weight, stress, mentions }: Term) =>
    weight > 0 && (stress >= STRESS.defined || mentions.some(({ isWhole }) => isWhole));
  knowledge.leading = terms
    .filter(isUsable)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_LEADING);
  markClasses(knowledge.leading, knowledge.terms);
  return knowledge;
}
