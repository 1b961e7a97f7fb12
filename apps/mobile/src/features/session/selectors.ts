import { groupBy } from '@pilfer/shared/basics';
import { SESSION_LENGTH, type Session } from '@pilfer/shared/schemas';
import { pickQuestions, type Draw } from '@pilfer/shared/study';
import { createSelector } from '@reduxjs/toolkit';
import { selectCourses } from '@/features/courses/selectors';
import { selectNeediestCourseId } from '@/features/pace/selectors';
import { selectPlayable, selectProgress, selectSessions } from '@/features/study/selectors';
import { selectToday } from '@/store/clock';
import { ONLY } from '@/store/records';
import type { AppState } from '@/store/types';

export const selectDeviceId = (state: AppState) => state.records.tables.device[ONLY]?.deviceId ?? '0';
export const selectSession = (state: AppState, id: string) => state.records.tables.session[id];

export const answerTo = (session: Session, questionId: string) =>
  session.answers.find((answer) => answer.questionId === questionId);
export const unansweredIn = (session: Session) => session.questionIds.filter((id) => !answerTo(session, id));
export const answeredCountOf = (session: Session) => session.questionIds.length - unansweredIn(session).length;

const selectNewestFirst = createSelector([selectSessions], (sessions) =>
  [...sessions].sort((a, b) => b.startedAt - a.startedAt),
);

/** This phone's latest session, of one course or of any, if it began today and is unfinished. */
export function selectUnfinished(state: AppState, courseId?: string): Session | undefined {
  const latest = selectNewestFirst(state).find(
    (session) => session.deviceId === selectDeviceId(state) && session.courseId === (courseId ?? session.courseId),
  );
  const open = latest?.finishedAt === null && latest.date === selectToday(state);
  return open && state.records.tables.course[latest.courseId] ? latest : undefined;
}

/** The courses that have playable questions, each with how many a session of it could draw on. */
export const selectStocked = createSelector([selectCourses, selectPlayable], (courses, playable) => {
  const byCourse = groupBy(playable, (question) => question.courseId);
  const quizzes = playable.filter((question) => question.type === 'mcq');
  return courses.flatMap((course) => {
    const own = byCourse.get(course.id);
    const borrowed = quizzes.filter((question) => question.courseId !== course.id);
    return own ? [{ course, available: own.length + borrowed.length }] : [];
  });
});

/** The course left half done, else the one furthest behind for an exam, else the least recently studied. */
export function selectOfferedCourseId(state: AppState): string | undefined {
  const stocked = selectStocked(state);
  const ready = stocked.filter(({ available }) => available >= SESSION_LENGTH);
  const ids = (ready.length ? ready : stocked).map(({ course }) => course.id);
  const studied = selectNewestFirst(state).filter((session) => session.answers.length);
  const lastStudied = (id: string) => studied.find((session) => session.courseId === id)?.startedAt ?? 0;
  const unfinished = selectUnfinished(state);
  const preferred = [unfinished?.answers.length ? unfinished.courseId : null, selectNeediestCourseId(state)];
  return (
    preferred.find((id): id is string => !!id && ids.includes(id)) ??
    ids.sort((a, b) => lastStudied(a) - lastStudied(b))[0] ??
    selectCourses(state)[0]?.id
  );
}

export const selectDraw = createSelector(
  [selectPlayable, selectProgress, selectToday, (_state: AppState, courseId: string) => courseId],
  (playable, progress, today, courseId): Draw => ({
    own: playable.filter((question) => question.courseId === courseId),
    others: playable.filter((question) => question.courseId !== courseId),
    progress,
    today,
  }),
);

/** Questions from the concepts that the course's next session would ask about. */
export const selectPreview = createSelector([selectDraw], (draw) => pickQuestions(draw));

/** The question to ask now. There is none after the last, or when it has stopped being playable. */
export function selectCurrentQuestion(state: AppState, session: Session) {
  const [id] = unansweredIn(session);
  return selectPlayable(state).find((question) => question.id === id);
}
