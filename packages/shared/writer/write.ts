import { gatherEvidence } from '../gate/evidence';
import { gateOver } from '../gate/gate';
import { LIMITS, type Draft, type NotePage } from '../schemas';
import { choose } from './choose';
import { survey, type Knowledge } from './knowledge/survey';
import { readLayout } from './layout/sentences';
import type { Candidate } from './makers/candidate';
import { cardQuestions } from './makers/cards';
import { descriptionQuestions } from './makers/descriptions';
import { bulletQuestions } from './makers/lists';
import { numberQuestions } from './makers/numbers';
import { sequenceQuestions } from './makers/sequences';
import { tableQuestions } from './makers/tables';
import { termQuestions } from './makers/terms';
import { timelineQuestions } from './makers/timelines';
import { loadTagger, plainTokens } from './prose/tagger';

export type WriterOptions = {
  /** Awaited between slices of work, to hand the thread back. */
  pause?: () => Promise<void>;
  /** Questions that the material has already. Only new ones are written, on the parts that these cover least. */
  existing?: readonly Draft[];
  /** Fewer than a run's 30, to leave room for questions from elsewhere. */
  most?: number;
};
export type Written = { concepts: string[]; questions: Draft[] };

const MAKERS = [
  descriptionQuestions,
  termQuestions,
  numberQuestions,
  timelineQuestions,
  sequenceQuestions,
  tableQuestions,
  bulletQuestions,
  cardQuestions,
];
/** A pause can cost a whole frame, so several small steps share one. */
const STEPS_A_SLICE = 6;

function* propose(knowledge: Knowledge): Generator<void, Candidate[]> {
  const candidates: Candidate[] = [];
  let count = 0;
  for (const make of MAKERS) {
    for (const candidate of make(knowledge)) {
      if (candidate) candidates.push(candidate);
      if (++count % 5 === 0) yield;
    }
  }
  return candidates;
}

async function inSlices<Result>(work: Generator<void, Result>, pause: WriterOptions['pause']): Promise<Result> {
  for (let count = 1; ; count++) {
    const step = work.next();
    if (pause && (step.done || count % STEPS_A_SLICE === 0)) await pause();
    if (step.done) return step.value;
  }
}

/** Loads the English tagger ahead of need. That is one piece of work, so call it while the screen is idle. */
export const prepareWriter = (): Promise<unknown> => loadTagger();

/** The same notes always give the same questions. Pages that await review give none. */
export async function writeQuestions(pages: readonly NotePage[], options: WriterOptions = {}): Promise<Written> {
  const { pause, existing = [], most = LIMITS.questionsPerRun } = options;
  const trusted = pages.filter(({ needsReview }) => !needsReview);
  const evidence = await inSlices(gatherEvidence(trusted), pause);
  const layout = await inSlices(readLayout(trusted), pause);
  const tag = evidence.language === 'en' ? await loadTagger() : plainTokens;
  const knowledge = await inSlices(survey(layout, evidence.language, tag), pause);
  const candidates = await inSlices(propose(knowledge), pause);
  const questions = await inSlices(
    choose(candidates, knowledge.statements, gateOver(evidence, existing), existing, most),
    pause,
  );
  return { concepts: [...new Set(questions.map(({ concept }) => concept))], questions };
}
