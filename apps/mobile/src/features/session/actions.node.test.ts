import { randomUUID } from 'node:crypto';
import { placeDrafts, reviseBank } from '@pilfer/shared/bank';
import { expect, it } from 'vitest';
import { commit } from '@/store/records';
import { openPhone } from '@/test/memoryPhone';
import { openSession, retireQuestion, saveAnswer } from './actions';
import { selectCurrentQuestion } from './selectors';

const quiz = (_, at) => ({
  ...{ type: 'mcq', concept: `Term ${at}`, topic: null, source: { quote: `Fact ${at}`, page: 1 } },
  payload: { prompt: `Question ${at}?`, options: ['a', 'b', 'c', 'd'], answer: 0 },
});

async function startOn(questions) {
  const clock = { now: new Date(2027, 0, 6, 23, 58).getTime() };
  const phone = await openPhone({ now: () => clock.now });
  await phone.dispatch(
    commit(({ stamp, now }) => {
      const made = { createdAt: now, createdOn: '2027-01-06', stamp: stamp() };
      const course = { ...made, id: randomUUID(), name: 'Biology', code: '', university: '', examDate: null };
      const part = { id: randomUUID(), courseId: course.id, by: 'student', stamp: stamp() };
      const placed = placeDrafts(Array.from({ length: questions }, quiz), part, 'built-in');
      return [
        { table: 'course', row: { ...course, field: 'Sciences' } },
        { table: 'material', row: { ...made, ...part, kind: 'text', title: 'Week 1', fingerprint: part.id } },
        { table: 'bank', row: reviseBank(part, placed, undefined, stamp()) },
      ];
    }),
  );
  const id = await phone.dispatch(openSession({}));
  const session = () => phone.tables().session[id];
  async function play(count) {
    let outcome;
    for (let at = 0; at < count; at++) {
      outcome = { question: selectCurrentQuestion(phone.getState(), session()), correct: true, ms: 1 };
      await phone.dispatch(saveAnswer(id, outcome));
    }
    return outcome;
  }
  return { phone, clock, id, session, play };
}

it('does not start with seven questions', async () => {
  expect((await startOn(7)).id).toBeNull();
});

it('earns the date that it ends on, and finishing twice changes nothing', async () => {
  const { phone, clock, id, session, play } = await startOn(8);
  await play(7);
  expect(session().finishedAt).toBeNull();
  clock.now += 5 * 60_000;
  const last = await play(1);
  const finished = session();
  expect(finished).toMatchObject({ date: '2027-01-07', finishedAt: clock.now, purpose: 'dailyUnlock' });
  await phone.dispatch(saveAnswer(id, last));
  expect(session()).toBe(finished);
  const next = await phone.dispatch(openSession({}));
  expect(phone.tables().session[next].purpose).toBe('practice');
});

it('resumes that day only', async () => {
  const { phone, clock, id, play } = await startOn(8);
  await play(2);
  expect(await phone.dispatch(openSession({}))).toBe(id);
  clock.now += 5 * 60_000;
  expect(await phone.dispatch(openSession({}))).not.toBe(id);
});

it('counts a bad question as answered when there is no other', async () => {
  const { phone, id, session, play } = await startOn(8);
  await phone.dispatch(retireQuestion(id, (await play(1)).question.id));
  await play(7);
  expect(session().answers[0].flagged).toBe(true);
  expect(session().finishedAt).not.toBeNull();
});
