import { mean } from '@pilfer/shared/basics';
import { neediestOf, standingOf, weakTopicsOf, type StudyRecord } from '@pilfer/shared/pace';
import { createSelector } from '@reduxjs/toolkit';
import { selectCourse, selectCourses } from '@/features/courses/selectors';
import { selectAllowance } from '@/features/plans/selectors';
import { selectAnswerLog, selectProgress, selectTopics } from '@/features/study/selectors';
import { selectToday } from '@/store/clock';
import type { AppState } from '@/store/types';

export const selectConcepts = createSelector([selectTopics], (topics) => topics.flatMap((topic) => topic.concepts));

/** 0 for a course without concepts. Takes the course's id. */
export const selectMeanMastery = createSelector([selectConcepts], (concepts) =>
  mean(concepts.map((concept) => concept.mastery)),
);

export const selectStanding = createSelector(
  [selectCourse, selectConcepts, selectMeanMastery, selectToday],
  (course, concepts, mastery, today) => course && standingOf(course, concepts.length ? mastery : null, today),
);

/** Undefined while no course has questions. */
export function selectNeediestCourseId(state: AppState): string | undefined {
  return neediestOf(
    selectCourses(state).flatMap(({ id }) => {
      const standing = selectStanding(state, id);
      const concepts = selectConcepts(state, id);
      const lastStudied = concepts.reduce((latest, concept) => Math.max(latest, concept.lastSeen ?? 0), 0);
      return standing ? [{ id, standing, hasConcepts: concepts.length > 0, lastStudied }] : [];
    }),
  );
}

export const selectWeakTopics = createSelector([selectTopics, selectProgress], (topics, progress) =>
  weakTopicsOf(topics, progress),
);

export const selectCountedAnswers = createSelector(
  [selectAnswerLog, (_state: AppState, courseId: string) => courseId],
  (log, courseId) => log.filter((answer) => answer.courseId === courseId && !answer.flagged),
);

const selectPacedConcepts = createSelector(
  [selectConcepts, (state: AppState) => state.records.tables.material, selectAllowance, selectToday],
  (concepts, materials, { questionTypes }, today) =>
    concepts.map(({ id, questions }) => ({
      id,
      addedOn: materials[questions[0]?.sourceMaterialId ?? '']?.createdOn ?? today,
      questions: questions.filter((question) => questionTypes.includes(question.type)),
    })),
);

/** Undefined unless the course has concepts and a coming exam. */
export const selectStudyRecord = createSelector(
  [selectStanding, selectPacedConcepts, selectCountedAnswers, selectProgress],
  (standing, concepts, answers, progress): StudyRecord | undefined => {
    if (standing?.kind !== 'running') return undefined;
    const { createdOn, examOn, today } = standing;
    return { createdOn, examOn, today, concepts, answers, progress };
  },
);
