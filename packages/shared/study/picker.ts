import { dayPlus, groupBy } from '../basics';
import { revealsAnswer } from '../gate';
import { SESSION_LENGTH, type Question } from '../schemas';
import type { Progress } from './progress';

const MISSES_BEFORE_REST = 3;
const REST_DAYS = 7;

export type Draw = {
  /** The course's playable questions. */
  own: readonly Question[];
  /** Playable questions of other courses. Their quick quizzes fill up a course that is short. */
  others: readonly Question[];
  progress: Progress;
  today: string;
  count?: number;
  /** These concepts come before the rest of the course. */
  focusConceptIds?: readonly string[];
  /** Ids of questions to leave out. */
  exclude?: readonly string[];
  /** Keeps one question from showing another's answer. It compares texts, so a replay leaves it off. */
  avoidReveals?: boolean;
};

type Score = readonly number[];

function isLower(a: Score, b: Score): boolean {
  const at = a.findIndex((value, index) => value !== b[index]);
  return (a[at] ?? 0) < (b[at] ?? 0);
}

/** The few items with the lowest scores, lowest first. Ties keep their order. */
function lowest<Item>(items: Iterable<Item>, count: number, scoreOf: (item: Item) => Score): Item[] {
  const best: { item: Item; score: Score }[] = [];
  for (const item of items) {
    const score = scoreOf(item);
    const last = best[count - 1];
    if (last && !isLower(score, last.score)) continue;
    const place = best.findIndex((rival) => isLower(score, rival.score));
    best.splice(place < 0 ? best.length : place, 0, { item, score });
    if (best.length > count) best.pop();
  }
  return best.map(({ item }) => item);
}

/** Adds to `picked` from the weakest concepts of `pool`: one question from each before a second. */
function fill(picked: Question[], pool: readonly Question[], count: number, { progress, avoidReveals }: Draw): void {
  const byConcept = groupBy(pool, (question) => question.conceptId);
  const weakest = lowest(byConcept, count - picked.length, ([id]) => {
    const concept = progress.concepts.get(id);
    return [concept?.mastery ?? 0, concept?.lastSeen ?? -1];
  });
  const scoreOf = (question: Question) => [
    Number(!!avoidReveals && picked.some((other) => revealsAnswer(other, question) && revealsAnswer(question, other))),
    progress.questions.get(question.id)?.lastAsked ?? -1,
    picked.filter((other) => other.type === question.type).length,
  ];
  for (let round = 0; round < count; round++) {
    for (const [, questions] of weakest) {
      if (picked.length === count) return;
      const left = questions.filter((question) => !picked.includes(question));
      picked.push(...lowest(left, 1, scoreOf));
    }
  }
}

/** Holds a question back until those whose answers it shows have been asked. */
function withoutReveals(questions: readonly Question[]): Question[] {
  const left = [...questions];
  const ordered: Question[] = [];
  const spoils = (question: Question) => left.filter((other) => other !== question && revealsAnswer(question, other));
  while (left.length) {
    for (const next of lowest(left, 1, (question) => [spoils(question).length])) {
      ordered.push(...left.splice(left.indexOf(next), 1));
    }
  }
  return ordered;
}

/** The questions of one session. It gives fewer than `count` only when there are no more. */
export function pickQuestions(draw: Draw): Question[] {
  const { own, others, progress, today, count = SESSION_LENGTH, focusConceptIds = [], exclude = [] } = draw;
  const restsSince = dayPlus(today, -REST_DAYS);
  const rests = ({ id }: Question) => {
    const asked = progress.questions.get(id);
    return asked !== undefined && asked.missesRunning >= MISSES_BEFORE_REST && asked.lastAskedOn >= restsSince;
  };
  const focus = new Set(focusConceptIds);
  const tiers: [readonly Question[], (question: Question) => boolean][] = [
    [focus.size ? own : [], (question) => focus.has(question.conceptId) && !rests(question)],
    [own, (question) => !rests(question)],
    [own, rests],
    [others, (question) => question.type === 'mcq' && !rests(question)],
    [others, (question) => question.type === 'mcq'],
  ];

  const picked: Question[] = [];
  for (const [questions, belongs] of tiers) {
    if (picked.length >= count) break;
    const taken = new Set([...exclude, ...picked.map(({ id }) => id)]);
    const pool = questions.filter((one) => belongs(one) && !taken.has(one.id) && !progress.retired.has(one.id));
    fill(picked, pool, count, draw);
  }
  return draw.avoidReveals ? withoutReveals(picked) : picked;
}
