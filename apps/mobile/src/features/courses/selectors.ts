import { compareText } from '@pilfer/shared/basics';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '@/store/types';

/** Oldest first. */
export const selectCourses = createSelector([(state: AppState) => state.records.tables.course], (courses) =>
  Object.values(courses).sort((a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id)),
);

export const selectCourse = (state: AppState, id: string) => state.records.tables.course[id];
