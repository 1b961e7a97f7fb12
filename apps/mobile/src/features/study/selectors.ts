import { compareText, groupBy } from '@pilfer/shared/basics';
import { ALL_DAY_SCHEDULE } from '@pilfer/shared/lock';
import type { Question } from '@pilfer/shared/schemas';
import { answerLog, arrangeTopics, masteredTopics, progressOf, ranksOf, streakOf } from '@pilfer/shared/study';
import { createSelector } from '@reduxjs/toolkit';
import { selectAllowance } from '@/features/plans/selectors';
import { selectToday } from '@/store/clock';
import { ONLY } from '@/store/records';
import type { AppState } from '@/store/types';

const tables = (state: AppState) => state.records.tables;
const secondArgument = (_state: AppState, id: string) => id;
const NO_QUESTIONS: Question[] = [];

export const selectSessions = createSelector([(state: AppState) => tables(state).session], (rows) =>
  Object.values(rows),
);
export const selectAnswerLog = createSelector([selectSessions], (sessions) => answerLog(sessions));
export const selectProgress = createSelector([selectAnswerLog], (log) => progressOf(log));
export const selectRanks = createSelector([selectProgress], (progress) => ranksOf(progress));

/** Every stored question, whatever the plan, in the order that the materials were added. */
export const selectQuestions = createSelector(
  [(state: AppState) => tables(state).material, (state: AppState) => tables(state).bank],
  (materials, banks) =>
    Object.values(materials)
      .sort((a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id))
      .flatMap((material) => banks[material.id]?.questions ?? []),
);

const selectQuestionsByCourse = createSelector([selectQuestions], (questions) =>
  groupBy(questions, (question) => question.courseId),
);

const selectCourseQuestions = (state: AppState, courseId: string) =>
  selectQuestionsByCourse(state).get(courseId) ?? NO_QUESTIONS;

const selectTopicShapes = createSelector(
  [
    selectCourseQuestions,
    (state: AppState) => tables(state).topic,
    (state: AppState) => tables(state).material,
    secondArgument,
  ],
  (questions, rows, materials, courseId) =>
    arrangeTopics(
      questions,
      Object.values(rows).filter((row) => row.courseId === courseId),
      (id) => materials[id]?.title.replace(/(?!^)\.\w{3,4}$/, '') ?? 'Notes',
    ),
);

/** A course's topics with their concepts and mastery. Takes the course's id. */
export const selectTopics = createSelector([selectTopicShapes, selectProgress], (shapes, progress) =>
  masteredTopics(shapes, progress),
);

export const selectStreak = createSelector(
  [selectSessions, (state: AppState) => (tables(state).lock[ONLY]?.schedule ?? ALL_DAY_SCHEDULE).days, selectToday],
  streakOf,
);

/** The questions that a session may ask: of the plan's types, not retired, and with any image on this phone. */
export const selectPlayable = createSelector(
  [selectQuestions, selectAllowance, selectProgress, (state: AppState) => tables(state).picture],
  (questions, { questionTypes }, { retired }, pictures) =>
    questions.filter(
      (question) =>
        questionTypes.includes(question.type) &&
        !retired.has(question.id) &&
        (question.type !== 'label' || pictures[question.sourceMaterialId]?.keys.includes(question.image.key)),
    ),
);
