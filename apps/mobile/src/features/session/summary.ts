import { groupBy, mean, sum } from '@pilfer/shared/basics';
import type { Session } from '@pilfer/shared/schemas';
import { progressOf, type Progress } from '@pilfer/shared/study';
import { createSelector } from '@reduxjs/toolkit';
import { selectAnswerLog, selectProgress, selectQuestions, selectTopics } from '@/features/study/selectors';
import type { AppState } from '@/store/types';

/** What a session changed. */
export const selectSummary = createSelector(
  [
    (_state: AppState, session: Session) => session,
    (state: AppState, session: Session) => selectTopics(state, session.courseId),
    selectAnswerLog,
    selectProgress,
    selectQuestions,
  ],
  (session, topics, log, after, questions) => {
    const own = new Set(session.answers.map(({ id }) => id));
    const before = progressOf(log.filter(({ id }) => !own.has(id)));
    const changeIn = (conceptIds: string[]) => {
      const masteryIn = ({ concepts }: Progress) => mean(conceptIds.map((id) => concepts.get(id)?.mastery ?? 0));
      return { from: masteryIn(before), to: masteryIn(after) };
    };
    const counted = session.answers.filter(({ questionId }) => session.questionIds.includes(questionId));
    const touched = groupBy(
      counted.filter(({ flagged }) => !flagged),
      ({ conceptId }) => conceptId,
    );
    return {
      right: counted.filter(({ correct }) => correct).length,
      total: counted.length,
      points: sum(Object.values(after.points)) - sum(Object.values(before.points)),
      mastery: changeIn(topics.flatMap(({ concepts }) => concepts.map(({ id }) => id))),
      concepts: [...touched].flatMap(([id, answers]) => {
        const title = questions.find(({ conceptId }) => conceptId === id)?.concept;
        return title ? [{ id, title, allRight: answers.every(({ correct }) => correct), ...changeIn([id]) }] : [];
      }),
    };
  },
);
