import { dayPlus, daysBetween, mean, seededRandom } from '../basics';
import { SESSION_LENGTH, type Answer, type Question } from '../schemas';
import { addAnswer, pickQuestions, type Progress } from '../study';
import type { Habits } from './habits';
import type { PacedConcept, StudyRecord } from './history';

/** Work that pauses often, so that a screen can spread it over many frames. */
export type Sliced<Result> = Generator<void, Result, void>;

export function finish<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** `accuracyShift` is added to the chance of each right answer. */
export type Future = { sessionsADay: number; accuracyShift: number; seed: number };

/** The picker wants the weakest concepts, so it is shown these alone, with room for those that rest. */
const SHORTLIST = 2 * SESSION_LENGTH;
/** A concept's own record counts as much as the student's accuracy once it has this many answers. */
const TRUST_AFTER = 12;
const QUIET_DAYS_BEFORE_EXAM = 7;

type Slot = { questions: readonly Question[]; mastery: number; chance: number };

/** Keeps `queue` weakest first, and among equals longest unseen first. */
function enqueue(queue: Slot[], slot: Slot): void {
  queue.splice(queue.findLastIndex((other) => other.mastery <= slot.mastery) + 1, 0, slot);
}

/** Concepts still to come, shaped like those already there. */
function comingConcepts(models: readonly PacedConcept[], count: number, day: number): Question[][] {
  return Array.from({ length: count }, (_, at) => {
    const conceptId = `${day} ${at}`;
    const questions = models[at % models.length]?.questions ?? [];
    return questions.map((question, number) => ({ ...question, conceptId, id: `${conceptId} ${number}` }));
  });
}

function notesComeOn(day: number, daysLeft: number, { daysSinceNotes }: Habits): boolean {
  const first = Math.max(1, 7 - daysSinceNotes);
  return day >= first && (day - first) % 7 === 0 && daysLeft - day >= QUIET_DAYS_BEFORE_EXAM;
}

/** Plays the real question picker until the exam. Returns mean mastery now and on each morning after. */
export function* replay(record: StudyRecord, habits: Habits, future: Future): Sliced<number[]> {
  const latest: Answer | undefined = record.answers.at(-1);
  if (!latest) return [];
  const random = seededRandom(future.seed);
  const { concepts, questions, points } = record.progress;
  const progress: Progress = {
    ...record.progress,
    concepts: new Map(concepts),
    questions: new Map(questions),
    points: { ...points },
  };
  const accuracy = (habits.accuracy * habits.sample + 3) / (habits.sample + 4);
  const slots = new Map<string, Slot>();
  const queue: Slot[] = [];
  const admit = (id: string, playable: readonly Question[]) => {
    const { mastery = 0, asked = 0, right = 0 } = concepts.get(id) ?? {};
    const chance = (right + TRUST_AFTER * accuracy) / (asked + TRUST_AFTER) + future.accuracyShift;
    const slot = { questions: playable, mastery, chance };
    slots.set(id, slot);
    if (playable.length) enqueue(queue, slot);
  };
  for (const concept of record.concepts) admit(concept.id, concept.questions);
  const meanNow = () => mean(Array.from(slots.values(), (slot) => slot.mastery));

  let at = latest.at;
  const playSession = (today: string) => {
    const own = queue.slice(0, SHORTLIST).flatMap((slot) => slot.questions);
    for (const { id: questionId, conceptId } of pickQuestions({ own, others: [], progress, today })) {
      const slot = slots.get(conceptId);
      if (!slot) continue;
      addAnswer(progress, { ...latest, questionId, conceptId, correct: random() < slot.chance, at: ++at, on: today });
      slot.mastery = progress.concepts.get(conceptId)?.mastery ?? 0;
      queue.splice(queue.indexOf(slot), 1);
      enqueue(queue, slot);
    }
  };

  const daysLeft = daysBetween(record.today, record.examOn);
  const doneToday = record.answers.filter((answer) => answer.on === record.today).length / SESSION_LENGTH;
  const curve = [meanNow()];
  let owed = 0.5 - Math.min(doneToday, future.sessionsADay);
  for (let day = 0; day < daysLeft; day++) {
    if (notesComeOn(day, daysLeft, habits)) {
      comingConcepts(record.concepts, habits.conceptsAWeek, day).forEach((coming, n) => admit(`${day} ${n}`, coming));
    }
    const today = dayPlus(record.today, day);
    for (owed += future.sessionsADay; owed >= 1; owed--) playSession(today);
    curve.push(meanNow());
    yield;
  }
  return curve;
}
