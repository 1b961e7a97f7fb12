import { compareText } from '../basics';
import { FIELDS, type Answer, type Field, type Session } from '../schemas';

export type ConceptProgress = { mastery: number; lastSeen: number; asked: number; right: number };
export type QuestionProgress = { lastAsked: number; lastAskedOn: string; missesRunning: number };

/** What follows from the answer log. */
export type Progress = {
  concepts: Map<string, ConceptProgress>;
  questions: Map<string, QuestionProgress>;
  /** Questions that the student called bad. */
  retired: Set<string>;
  points: Record<Field, number>;
};

const POINTS_PER_RIGHT_ANSWER = 10;

export const nextMastery = (mastery: number, correct: boolean): number => 0.7 * mastery + (correct ? 0.3 : 0);

/** Every answer, oldest first, in the same order on every phone. */
export function answerLog(sessions: readonly Session[]): Answer[] {
  return sessions.flatMap((session) => session.answers).sort((a, b) => compareText(a.stamp, b.stamp));
}

export function progressOf(log: readonly Answer[]): Progress {
  const progress: Progress = {
    concepts: new Map(),
    questions: new Map(),
    retired: new Set(),
    points: Object.fromEntries(FIELDS.map((field) => [field, 0])) as Record<Field, number>,
  };
  for (const answer of log) addAnswer(progress, answer);
  return progress;
}

/** Changes `progress` in place. */
export function addAnswer(progress: Progress, answer: Answer): void {
  if (answer.correct) progress.points[answer.field] += POINTS_PER_RIGHT_ANSWER;
  if (answer.flagged) {
    progress.retired.add(answer.questionId);
    return;
  }
  const concept = progress.concepts.get(answer.conceptId);
  progress.concepts.set(answer.conceptId, {
    mastery: nextMastery(concept?.mastery ?? 0, answer.correct),
    lastSeen: answer.at,
    asked: (concept?.asked ?? 0) + 1,
    right: (concept?.right ?? 0) + Number(answer.correct),
  });
  progress.questions.set(answer.questionId, {
    lastAsked: answer.at,
    lastAskedOn: answer.on,
    missesRunning: answer.correct ? 0 : (progress.questions.get(answer.questionId)?.missesRunning ?? 0) + 1,
  });
}
