import { groupBy } from '../../basics';
import { capitalised } from '../layout/titles';
import type { Knowledge } from '../knowledge/survey';
import type { Statement } from '../prose/statements';
import { candidate, conceptOf, mcq, runsOf, shortened, type Maker } from './candidate';
import { YEAR } from './numbers';

type Event = { year: number; text: string; statement: Statement };

const DATE = String.raw`(?:\d{1,2} )?(?:\p{Lu}\p{Ll}+ (?:\d{1,2}, )?)?\d{4}`;
const DATE_FIRST = new RegExp(String.raw`^(?:(?:In|On|En|Im Jahre?) ${DATE},?|${DATE}(?::| [-–—])?) (.+)$`, 'u');
const DATE_LAST = new RegExp(
  String.raw`^(.+?)(?: (?:in|on|en) ${DATE}| \(${DATE}\)|(?::| [-–—]) ${DATE})(?:\.?$|,| to | but )`,
  'u',
);

function eventIn(statement: Statement): Event[] {
  const years = statement.text.match(YEAR) ?? [];
  const told = (DATE_FIRST.exec(statement.text) ?? DATE_LAST.exec(statement.text))?.[1];
  if (years.length !== 1 || !told || statement.flaw > 2.5 || /\bBCE?\b/.test(statement.text)) return [];
  const text = shortened(told.split('; ')[0] ?? told, 80);
  return text && text.length > 8 ? [{ year: Number(years[0]), text: capitalised(text), statement }] : [];
}

function* questionsOnRun(run: readonly Event[], knowledge: Knowledge) {
  const [first] = run;
  if (!first || run.length < 3) return;
  const { phrases, isEnglish } = knowledge;
  const factsOf = (events: readonly Event[]) => events.map(({ statement }) => statement);
  const concept = first.statement.sentence.topic ?? `${first.year}–${run.at(-1)?.year}`;
  const prompt = isEnglish ? 'Put these events in order, earliest first.' : phrases.order;
  yield candidate(
    { type: 'order', payload: { prompt, steps: run.map(({ text }) => text) } },
    concept,
    factsOf(run),
    7.5,
  );
  const brief = run.filter(({ text }) => text.length <= 60);
  const pairs = brief.map(({ year, text }) => ({ left: String(year), right: text }));
  const payload = { prompt: isEnglish ? 'Match each year to its event.' : phrases.match, pairs };
  if (pairs.length >= 3) yield candidate({ type: 'match', payload }, concept, factsOf(brief), 6.5);
}

/** Orders dated events, matches them to their years, and asks what happened when. */
export const timelineQuestions: Maker = function* (knowledge) {
  const byYear = groupBy(knowledge.statements.flatMap(eventIn), ({ year }) => year);
  const events = [...byYear.values()].flatMap((same) => same.slice(0, 1)).sort((a, b) => a.year - b.year);
  for (const run of runsOf(events, 4)) yield* questionsOnRun(run, knowledge);
  if (events.length < 4) return;
  for (const [at, { year, text, statement }] of events.entries()) {
    const from = Math.max(0, Math.min(at - (at % 4), events.length - 4));
    const wrong = events
      .slice(from, from + 4)
      .filter((event) => event.year !== year)
      .map((event) => event.text);
    const prompt = knowledge.isEnglish
      ? `Which of these happened in ${year}?`
      : knowledge.phrases.whichDescription(String(year));
    yield candidate(mcq(prompt, text, wrong), conceptOf(statement, knowledge, text), [statement], at % 2 ? 6.2 : 5.6);
  }
};
