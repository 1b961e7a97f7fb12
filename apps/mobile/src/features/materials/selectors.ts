import { compareText } from '@pilfer/shared/basics';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '@/store/types';
import { selectStatus } from './status';

export const selectMaterial = (state: AppState, id: string) => state.records.tables.material[id];

/** Newest first. */
export const selectCourseMaterials = createSelector(
  [(state: AppState) => state.records.tables.material, (_state: AppState, courseId: string) => courseId],
  (materials, courseId) =>
    Object.values(materials)
      .filter((material) => material.courseId === courseId)
      .sort((a, b) => b.createdAt - a.createdAt || compareText(a.id, b.id)),
);

/** How many materials count towards the free limit. A failed one does not. */
export const selectSlotsUsed = (state: AppState) =>
  Object.keys(state.records.tables.material).filter((id) => selectStatus(state, id).stage !== 'failed').length;
