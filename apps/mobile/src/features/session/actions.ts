import { dayOf } from '@pilfer/shared/basics';
import { SESSION_LENGTH, type Question, type Session } from '@pilfer/shared/schemas';
import { pickQuestions, type Draw } from '@pilfer/shared/study';
import { selectCourse } from '@/features/courses/selectors';
import { selectTripOpen } from '@/features/lock/selectors';
import { selectPlayable, selectSessions, selectTopics } from '@/features/study/selectors';
import { ticked } from '@/store/clock';
import { commit } from '@/store/records';
import type { AppState, Thunk } from '@/store/types';
import {
  answerTo,
  selectDeviceId,
  selectDraw,
  selectOfferedCourseId,
  selectSession,
  selectUnfinished,
  unansweredIn,
} from './selectors';

export type Outcome = { question: Question; correct: boolean; ms: number };
type Tools = { state: AppState; now: number; stamp: () => string };

const drawIds = (state: AppState, courseId: string, options: Partial<Draw>) =>
  pickQuestions({ ...selectDraw(state, courseId), avoidReveals: true, ...options }).map(({ id }) => id);

const idsSeenIn = (session: Session) => [...session.questionIds, ...session.answers.map((one) => one.questionId)];

function purposeOn(date: string, state: AppState): Session['purpose'] {
  const earned = selectSessions(state).some(
    (session) => session.finishedAt !== null && session.date === date && session.deviceId === selectDeviceId(state),
  );
  if (!earned) return 'dailyUnlock';
  return selectTripOpen(state) ? 'tripOut' : 'practice';
}

/** Saves a change to a session. A change of null leaves it as it is. */
const revise = (id: string, change: (session: Session, tools: Tools) => Partial<Session> | null) =>
  commit((tools) => {
    const session = selectSession(tools.state, id);
    const changes = session && change(session, tools);
    return changes ? [{ table: 'session', row: { ...session, ...changes, stamp: tools.stamp() } }] : [];
  });

/** Replaces the questions still to come that can no longer be played. False if there are too few to do so. */
export const mendSession =
  (id: string): Thunk<Promise<boolean>> =>
  async (dispatch) => {
    let whole = true;
    await dispatch(
      revise(id, (session, { state }) => {
        const playable = new Set(selectPlayable(state).map((question) => question.id));
        const lost = unansweredIn(session).filter((questionId) => !playable.has(questionId));
        if (!lost.length) return null;
        const spares = drawIds(state, session.courseId, { count: lost.length, exclude: idsSeenIn(session) });
        whole = spares.length === lost.length;
        return whole ? { questionIds: [...session.questionIds.filter((one) => !lost.includes(one)), ...spares] } : null;
      }),
    );
    return whole;
  };

/** Resumes today's unfinished session or starts one. Gives its id, or null when there are too few questions. */
export const openSession =
  (wanted: { course?: string; topic?: string }): Thunk<Promise<string | null>> =>
  async (dispatch, getState, services) => {
    dispatch(ticked(services.now()));
    const courseId = wanted.course ?? selectOfferedCourseId(getState());
    if (!courseId || !selectCourse(getState(), courseId)) return null;
    const unfinished = selectUnfinished(getState(), courseId);
    if (unfinished?.answers.length && !wanted.topic && (await dispatch(mendSession(unfinished.id))))
      return unfinished.id;

    const topic = selectTopics(getState(), courseId).find(({ id }) => id === wanted.topic);
    const questionIds = drawIds(getState(), courseId, { focusConceptIds: topic?.concepts.map(({ id }) => id) });
    if (questionIds.length < SESSION_LENGTH) return null;
    const id = unfinished && !unfinished.answers.length ? unfinished.id : services.newId();
    await dispatch(
      commit(({ state, stamp, now }) => {
        const date = dayOf(now);
        const head = { id, deviceId: selectDeviceId(state), courseId, purpose: purposeOn(date, state), date };
        const row = { ...head, startedAt: now, finishedAt: null, questionIds, answers: [], stamp: stamp() };
        return [{ table: 'session', row }];
      }),
    );
    return id;
  };

/** Saves an answer, and with the last one the finish. Saving it again changes nothing. */
export const saveAnswer =
  (sessionId: string, { question, correct, ms }: Outcome): Thunk<Promise<void>> =>
  (dispatch, _getState, { newId }) =>
    dispatch(
      revise(sessionId, (session, { state, now, stamp }) => {
        const { id: questionId, conceptId, courseId } = question;
        const field = selectCourse(state, courseId)?.field;
        const left = unansweredIn(session);
        if (!field || !left.includes(questionId)) return null;
        const on = dayOf(now);
        const about = { id: newId(), questionId, conceptId, courseId, field };
        const answers = [...session.answers, { ...about, correct, ms, at: now, on, stamp: stamp(), flagged: false }];
        if (left.length > 1 || session.finishedAt !== null) return { answers };
        return { answers, finishedAt: now, date: on, purpose: purposeOn(on, state) };
      }),
    );

/** Retires an answered question and puts another in its place. With no other, it counts as answered. */
export const retireQuestion = (sessionId: string, questionId: string) =>
  revise(sessionId, (session, { state }) => {
    const answer = answerTo(session, questionId);
    if (!answer || answer.flagged) return null;
    const [spare] = drawIds(state, session.courseId, { count: 1, exclude: idsSeenIn(session) });
    return {
      answers: session.answers.map((one) => (one === answer ? { ...one, flagged: true } : one)),
      questionIds: session.questionIds.map((id) => (id === questionId ? (spare ?? id) : id)),
    };
  });
