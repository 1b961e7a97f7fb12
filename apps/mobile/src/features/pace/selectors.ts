import { mean } from '@pilfer/shared/basics';
import { neediestOf, standingOf } from '@pilfer/shared/pace';
import { createSelector } from '@reduxjs/toolkit';
import { selectCourse, selectCourses } from '@/features/courses/selectors';
import { selectTopics } from '@/features/study/selectors';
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
