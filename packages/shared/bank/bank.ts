import { LIMITS, type Bank, type Draft, type Notes, type Question } from '../schemas';
import { conceptIdOf, questionIdOf } from './identity';

type NotesVersion = Pick<Notes, 'id' | 'courseId' | 'by' | 'stamp'>;

/** Gives a writer's drafts their place in a course. */
export function placeDrafts(drafts: readonly Draft[], notes: NotesVersion, writer: Question['writer']): Question[] {
  return drafts.map((draft) => ({
    ...draft,
    id: questionIdOf(notes.id, draft),
    courseId: notes.courseId,
    conceptId: conceptIdOf(notes.courseId, draft.concept),
    sourceMaterialId: notes.id,
    writer,
  }));
}

export const isWrittenFrom = (bank: Bank | undefined, notes: NotesVersion): bank is Bank =>
  bank?.notesStamp === notes.stamp;

/** The bank that holds exactly these questions and takes over from `previous`. */
export function reviseBank(
  notes: NotesVersion,
  questions: Question[],
  previous: Bank | undefined,
  stamp: string,
): Bank {
  const distinct = new Map(questions.map((question) => [question.id, question]));
  return {
    id: notes.id,
    courseId: notes.courseId,
    notesBy: notes.by,
    notesStamp: notes.stamp,
    revision: isWrittenFrom(previous, notes) ? previous.revision + 1 : 1,
    questions: [...distinct.values()].slice(0, LIMITS.questionsPerMaterial),
    stamp,
  };
}
