import { dayOf } from '@pilfer/shared/basics';
import type { CourseForm } from '@pilfer/shared/schemas';
import { commit } from '@/store/records';
import type { Thunk } from '@/store/types';
import { selectCourse } from './selectors';

/** Resolves with the new course's id. */
export const createCourse =
  (form: CourseForm): Thunk<Promise<string>> =>
  async (dispatch, _getState, { newId }) => {
    const id = newId();
    await dispatch(
      commit(({ stamp, now }) => [
        { table: 'course', row: { ...form, id, createdAt: now, createdOn: dayOf(now), stamp: stamp() } },
      ]),
    );
    return id;
  };

export const editCourse = (id: string, changes: Partial<CourseForm>) =>
  commit(({ state, stamp }) => {
    const course = selectCourse(state, id);
    if (!course) throw new Error('This course has been deleted.');
    return [{ table: 'course', row: { ...course, ...changes, stamp: stamp() } }];
  });

export const setExamDate = (courseId: string, examDate: string | null) => editCourse(courseId, { examDate });

export const deleteCourse = (id: string) =>
  commit(({ stamp }) => [{ table: 'deletion', row: { id, of: 'course', stamp: stamp() } }]);
