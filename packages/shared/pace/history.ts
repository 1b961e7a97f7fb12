import { compareText, daysBetween, groupBy, sum } from '../basics';
import type { Answer, Question } from '../schemas';
import { nextMastery, type Progress } from '../study';

/** `questions` are those that the student's plan can play. */
export type PacedConcept = { id: string; addedOn: string; questions: readonly Question[] };

/** Everything that one course's history and forecast follow from. */
export type StudyRecord = {
  createdOn: string;
  examOn: string;
  today: string;
  concepts: readonly PacedConcept[];
  /** The course's answers that count towards mastery, oldest first. */
  answers: readonly Answer[];
  progress: Progress;
};

export type Arrival = { on: string; concepts: number };

/** The days on which new concepts came, oldest first. */
export function arrivalsOf({ concepts }: Pick<StudyRecord, 'concepts'>): Arrival[] {
  return [...groupBy(concepts, (concept) => concept.addedOn)]
    .map(([on, added]) => ({ on, concepts: added.length }))
    .sort((a, b) => compareText(a.on, b.on));
}

/** `day` counts from the course's creation. `added` is set on the point just after new concepts came. */
export type HistoryPoint = { on: string; day: number; mastery: number; added?: number };

/** Mean mastery after each import and each day of study, over the concepts known by then. */
export function historyOf({ createdOn, today, concepts, answers }: StudyRecord): HistoryPoint[] {
  // Another phone's clock or time zone can date a row outside the term.
  const within = (on: string) => (on > today ? today : on < createdOn ? createdOn : on);
  const ids = new Set(concepts.map((concept) => concept.id));
  const addedBy = groupBy(concepts, (concept) => within(concept.addedOn));
  const answeredBy = groupBy(answers, (answer) => within(answer.on));
  const masteries = new Map<string, number>();
  const meanNow = () => sum([...masteries.values()]) / (masteries.size || 1);

  const points: HistoryPoint[] = [];
  for (const on of [...new Set([within(createdOn), ...addedBy.keys(), ...answeredBy.keys(), today])].sort()) {
    const day = Math.max(0, daysBetween(createdOn, on));
    const last = points.at(-1);
    if (last && last.day < day - 1) points.push({ on, day: day - 1, mastery: last.mastery });
    const added = addedBy.get(on);
    if (added) {
      for (const { id } of added) masteries.set(id, masteries.get(id) ?? 0);
      points.push({ on, day, mastery: meanNow(), added: added.length });
    }
    for (const { conceptId, correct } of answeredBy.get(on) ?? []) {
      if (ids.has(conceptId)) masteries.set(conceptId, nextMastery(masteries.get(conceptId) ?? 0, correct));
    }
    points.push({ on, day, mastery: meanNow() });
  }
  return points;
}
