import { groupBy } from '../../basics';
import { SEQUENCE_WORD } from '../../gate/grounding';
import type { Knowledge } from '../knowledge/survey';
import type { Block } from '../layout/blocks';
import { capitalised, isTelling, titleOf } from '../layout/titles';
import type { Statement } from '../prose/statements';
import { candidate, conceptOf, mcq, runsOf, shortened, unstopped, type Candidate, type Maker } from './candidate';

type Step = { text: string; statement: Statement };
type Sequence = { title: string | null; steps: Step[] };

const ORDINAL = /^(?:first(?:ly)?|second(?:ly)?|third(?:ly)?|then|next|after that|afterwards|finally|lastly),? /i;
const LEAD_IN = /^(?:once|while|after|when) [^,]{3,80}, /i;
const UNORDERED =
  /\b(?:types?|kinds?|reasons?|causes?|factors?|examples?|(?:dis)?advantages?|benefits?|features?|characteristics|properties|questions?|problems?|exercises?|functions?|rules?|principles?|goals?|tips|conditions|symptoms)\b/i;
const ORDERED = /\b(?:process|cycle|method|protocol|how to|pathway|algorithm|layers?|levels?|hierarchy)\b|层|ablauf/i;

function stepOf(statement: Statement, text = statement.sentence.text): Step[] {
  const named = /^([^:–]{3,40})(?::| [-–]) \S/.exec(text)?.[1];
  const step =
    shortened(
      (named ?? text)
        .replace(ORDINAL, '')
        .replace(LEAD_IN, '')
        .replace(/,? (?:by \w+ )?the following:?$/, ''),
      80,
    ) ?? shortened(text.replace(ORDINAL, '').replace(LEAD_IN, ''), 130);
  return step && !text.endsWith('?') ? [{ text: capitalised(step), statement }] : [];
}

/** A numbered list counts as a sequence when its heading says so or its items are instructions. */
function numberedLists({ blocks, statementsIn }: Knowledge): Sequence[] {
  const lists: Block[][] = [];
  for (const items of groupBy(
    blocks.filter(({ ordinal }) => ordinal !== null),
    ({ parent }) => parent,
  ).values()) {
    items.forEach((item, at) =>
      item.ordinal === (items[at - 1]?.ordinal ?? NaN) + 1 ? lists.at(-1)?.push(item) : lists.push([item]),
    );
  }
  return lists.flatMap((items) => {
    const heading = items[0]?.parent?.text ?? '';
    const steps = items.flatMap(
      (item) =>
        statementsIn
          .get(item)
          ?.slice(0, 1)
          .flatMap((statement) => stepOf(statement)) ?? [],
    );
    const commands = steps.filter(
      ({ statement }) => statement.tokens[0]?.role === 'verb' || SEQUENCE_WORD.test(statement.text),
    );
    const isOrdered =
      SEQUENCE_WORD.test(heading) ||
      (!UNORDERED.test(heading) && (ORDERED.test(heading) || commands.length * 2 > steps.length));
    const title =
      heading.length <= 60 && isTelling(titleOf(heading))
        ? titleOf(heading)
        : (steps[0]?.statement.sentence.topic ?? null);
    return isOrdered ? [{ title, steps }] : [];
  });
}

/** "First, … Then … Finally, …" within one paragraph. */
function narratedSteps({ statementsIn }: Knowledge): Sequence[] {
  return [...statementsIn.values()].flatMap((statements) => {
    const marked = statements.filter(
      ({ sentence }, at) => ORDINAL.test(sentence.text) && sentence !== statements[at - 1]?.sentence,
    );
    const isTimed = marked.some(({ sentence }) => /^(?:then|next|after)/i.test(sentence.text));
    return isTimed
      ? [{ title: marked[0]?.sentence.topic ?? null, steps: marked.flatMap((statement) => stepOf(statement)) }]
      : [];
  });
}

const LISTED_STAGES =
  /\b(?:stages|phases|steps|in order)\b[^:—]{0,40}(?:: |—| are (?:called )?)((?:[^,:—.]{1,30}, ){2,6}(?:and |then )?[^,:—.]{1,30})(?:[—.]|$)/;

/** "a → b → c", or "three stages: a, b and c". */
function chainIn(statement: Statement): Sequence[] {
  const { text, topic } = statement.sentence;
  const [, label, chain = text] = /^([^:→>]{3,50}): (.*)$/.exec(text) ?? [];
  const links = chain.split(/ ?(?:→|-+>|=>|⇒) ?/);
  const parts =
    links.length >= 3 ? links : (LISTED_STAGES.exec(statement.text)?.[1]?.split(/,? (?:and|then) |, /) ?? []);
  const steps = parts.map((part) => ({ text: capitalised(unstopped(part)), statement }));
  const title = label && /^\D/.test(label) && links.length >= 3 ? titleOf(label) : topic;
  return steps.length >= 3 && steps.length <= 7 && !/ \+ /.test(chain) ? [{ title, steps }] : [];
}

function* questionsOn({ title, steps }: Sequence, knowledge: Knowledge): Generator<Candidate> {
  const { phrases } = knowledge;
  const isChain = steps[0]?.statement === steps[1]?.statement;
  const conceptFor = ({ statement, text }: Step) => title ?? conceptOf(statement, knowledge, text);
  for (const run of runsOf(steps, isChain ? 7 : 6)) {
    if (!run[0] || run.length < 3) continue;
    const prompt =
      title && !title.endsWith('?') ? `${title}: ${phrases.order.replace(/^P(?=ut)/, 'p')}` : phrases.order;
    const facts = [...new Set(run.map(({ statement }) => statement))];
    yield candidate(
      { type: 'order', payload: { prompt, steps: run.map(({ text }) => text) } },
      conceptFor(run[0]),
      facts,
      8.5,
    );
  }
  for (const [at, step] of steps.entries()) {
    const previous = steps[at - 1];
    const others = [
      ...steps.slice(at + 1, at + 3),
      ...steps.slice(Math.max(0, at - 4), Math.max(0, at - 1)).reverse(),
      ...steps.slice(at + 3, at + 4),
    ];
    if (!previous || isChain || others.length < 3) continue;
    const body = mcq(
      phrases.whatFollows(previous.text),
      step.text,
      others.slice(0, 3).map(({ text }) => text),
    );
    yield candidate(
      body,
      conceptFor(step),
      [step.statement],
      5,
      `${previous.statement.quote}\n${step.statement.quote}`,
    );
  }
}

/** Puts steps in order, and asks which comes next. */
export const sequenceQuestions: Maker = function* (knowledge) {
  const sequences = [
    ...numberedLists(knowledge),
    ...narratedSteps(knowledge),
    ...knowledge.statements.flatMap(chainIn),
  ];
  for (const sequence of sequences) yield* questionsOn(sequence, knowledge);
};
