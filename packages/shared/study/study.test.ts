import { describe, expect, it } from 'vitest';
import { dayPlus, seededRandom } from '../basics';
import { addAnswer, pickQuestions, progressOf, streakOf } from '.';

const TODAY = '2027-01-06';

const question = (conceptId, number = 0, fields = {}) => ({
  id: `${conceptId}/${number}`,
  conceptId,
  type: 'mcq',
  ...fields,
});
const bank = (concepts, each, prefix = 'c') =>
  Array.from({ length: concepts * each }, (_, at) => question(prefix + Math.floor(at / each), at % each));
let clock = 0;
const answer = ({ id, conceptId }, correct, on = TODAY) => ({
  questionId: id,
  conceptId,
  field: 'Sciences',
  correct,
  at: ++clock,
  on,
});
const pick = (own, log = [], options = {}) =>
  pickQuestions({ own, others: [], progress: progressOf(log), today: TODAY, ...options }).map(({ id }) => id);

describe('picking questions', () => {
  it('takes the weakest concepts first, the unseen before the missed, and the least recently asked question', () => {
    const own = bank(3, 2);
    const log = [answer(own[0], true), answer(own[2], false)];
    expect(pick(own, log)).toEqual(['c2/0', 'c1/1', 'c0/1', 'c2/1', 'c1/0', 'c0/0']);
  });

  it('varies the types', () => {
    const own = [...bank(2, 1), question('c1', 1, { type: 'order' })];
    expect(pick(own, [], { count: 2 })).toEqual(['c0/0', 'c1/1']);
  });

  it('fills a topic from its course, and a course from the quizzes of others', () => {
    const others = [question('x', 0, { type: 'match' }), ...bank(9, 1, 'o')];
    expect(pick(bank(2, 2), [], { others, focusConceptIds: ['c1'], count: 5 })).toEqual([
      'c1/0',
      'c1/1',
      'c0/0',
      'c0/1',
      'o0/0',
    ]);
  });

  it('never pads with repeats, retired or excluded questions', () => {
    const own = bank(3, 1);
    expect(pick(own, [{ ...answer(own[0], false), flagged: true }], { exclude: ['c1/0'] })).toEqual(['c2/0']);
  });

  it('rests a question for seven days after three misses, while eight others are playable', () => {
    const own = bank(9, 1);
    const log = [...own.map((one) => answer(one, one !== own[0])), answer(own[0], false), answer(own[0], false)];
    expect(pick(own, log, { today: dayPlus(TODAY, 7) })).not.toContain('c0/0');
    expect(pick(own, log, { today: dayPlus(TODAY, 8) })).toContain('c0/0');
    expect(pick(own.slice(0, 8), log)).toContain('c0/0');
  });

  it('asks a question before the one whose feedback shows its answer', () => {
    const quiz = (id, prompt, key, quote) =>
      question(id, 0, { source: { quote }, payload: { prompt, options: [key], answer: 0 } });
    const own = [
      quiz('a', 'What digests waste?', 'Lysosomes', 'Lysosomes digest waste, while ribosomes build proteins.'),
      quiz('b', 'What builds proteins?', 'Ribosomes', 'Ribosomes build proteins.'),
    ];
    expect(pick(own, [], { avoidReveals: true })).toEqual(['b/0', 'a/0']);
  });

  it.each([1, 2, 3])(
    'gives three always-missed concepts of 60 at most a fifth of 100 days (%i questions each)',
    (each) => {
      const own = bank(60, each);
      const random = seededRandom(each);
      const progress = progressOf([]);
      let spent = 0;
      for (let day = 0; day < 100; day++) {
        const today = dayPlus(TODAY, day);
        for (const asked of pickQuestions({ own, others: [], progress, today })) {
          const hopeless = ['c0', 'c20', 'c40'].includes(asked.conceptId);
          spent += Number(hopeless);
          addAnswer(progress, answer(asked, !hopeless && random() < 0.75, today));
        }
      }
      expect(progress.concepts.size).toBe(60);
      expect(spent / 800).toBeLessThanOrEqual(0.2);
    },
  );
});

describe('the streak', () => {
  const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
  const finished = (...daysAgo) => daysAgo.map((days) => ({ date: dayPlus(TODAY, -days), finishedAt: 1 }));

  it('counts each date once, and waits for today', () => {
    expect(streakOf(finished(0, 0, 1), EVERY_DAY, TODAY)).toBe(2);
    expect(streakOf(finished(1, 2), EVERY_DAY, TODAY)).toBe(2);
    expect(streakOf([], [], TODAY)).toBe(0);
  });

  it('ends at a scheduled day without a finished session', () => {
    const quit = { date: dayPlus(TODAY, -1), finishedAt: null };
    expect(streakOf([...finished(0, 2), quit], EVERY_DAY, TODAY)).toBe(1);
  });

  it('carries over an unscheduled weekend', () => {
    expect(streakOf(finished(0, 1, 2, 5), [1, 2, 3, 4, 5], TODAY)).toBe(4);
  });
});
