import { afterEach, describe, expect, it, vi } from 'vitest';
import { adviceOf, finish, forecastOf, habitsOf, historyOf, neediestOf, obstacleOf, paceColour, standingOf } from '.';
import { dayPlus } from '../basics';
import { progressOf } from '../study';
import vectors from './vectors/pace.json';

const START = '2027-01-04';
const day = (number) => dayPlus(START, number);

/** One session a day on the first deck, missing every `missEvery`th answer. `decks` holds [day, concepts] pairs. */
function recordOf({ decks = [[0, 40]], days = 20, exam = 100, missEvery = 10 } = {}) {
  const concepts = decks.flatMap(([on, count]) =>
    Array.from({ length: count }, (_, at) => {
      const id = `${on}-${at}`;
      return { id, addedOn: day(on), questions: [1, 2].map((n) => ({ id: `${id}/${n}`, conceptId: id, type: 'mcq' })) };
    }),
  );
  const answers = Array.from({ length: days * 8 }, (_, at) => {
    const { id } = concepts[at % decks[0][1]];
    const correct = (at + 1) % missEvery !== 0;
    return { questionId: `${id}/1`, conceptId: id, field: 'Sciences', correct, at, on: day(Math.floor(at / 8)) };
  });
  return { createdOn: START, examOn: day(exam), today: day(days), concepts, answers, progress: progressOf(answers) };
}

afterEach(() => vi.unstubAllEnvs());

describe('paceColour', () => {
  it.each(['Europe/London', 'America/Santiago', 'Australia/Lord_Howe'])('agrees with exact fractions in %s', (zone) => {
    vi.stubEnv('TZ', zone);
    expect(vectors.map((vector) => paceColour(vector))).toEqual(vectors.map((vector) => vector.colour));
  });

  it('expects everything when the exam is on the day of creation', () => {
    expect(paceColour({ createdOn: START, examOn: START, today: START, meanMastery: 0.8 })).toBe('amber');
  });
});

it('offers the course furthest behind, then the least recently studied, and never an empty one', () => {
  const course = (id, examDate, mastery, lastStudied) => ({
    ...{ id, lastStudied, hasConcepts: mastery !== null },
    standing: standingOf({ createdOn: START, examDate }, mastery, day(50)),
  });
  const calm = [
    course('empty', day(60), null, 0),
    course('over', day(40), 0, 1),
    course('ahead', day(100), 0.9, 5),
    course('undated', null, 0, 3),
  ];
  expect(neediestOf(calm)).toBe('undated');
  expect(neediestOf([...calm, course('behind', day(100), 0.3, 9), course('worst', day(60), 0.3, 9)])).toBe('worst');
});

it('shows new notes as a drop in the history, and keeps them out of the days before', () => {
  const history = historyOf(
    recordOf({
      decks: [
        [0, 8],
        [3, 8],
      ],
      days: 2 + 1,
      missEvery: 99,
    }),
  );
  expect(history.at(-3).mastery).toBeCloseTo(0.657);
  expect(history.at(-2)).toMatchObject({ on: day(3), added: 8, mastery: expect.closeTo(0.3285, 4) });
});

it('reads habits from the log, and takes a first backlog for no habit', () => {
  expect(
    habitsOf(
      recordOf({
        decks: [
          [0, 40],
          [2, 90],
        ],
      }),
    ),
  ).toMatchObject({ accuracy: 0.9, sessionsADay: 1, conceptsAWeek: 0 });
  expect(
    habitsOf(
      recordOf({
        decks: [
          [0, 40],
          [7, 10],
          [14, 10],
        ],
        days: 17,
      }),
    ).conceptsAWeek,
  ).toBe(10);
});

describe('the forecast', () => {
  it('waits for three sessions and a coming exam within a year', () => {
    const cases = [{ days: 2 }, { days: 3 }, { exam: 20 }, { exam: 900 }];
    expect(cases.map((one) => obstacleOf(recordOf(one)))).toEqual(['tooEarly', null, 'examToday', 'tooFar']);
  });

  it('is the same each time, and leaves real progress alone', () => {
    const record = recordOf();
    expect(finish(forecastOf(record))).toEqual(finish(forecastOf(record)));
    expect(record.progress).toEqual(progressOf(record.answers));
  });

  it('rises with more sessions, and falls with weekly notes or more misses', () => {
    const likely = (changes, rate?) => finish(forecastOf(recordOf({ exam: 50, ...changes }), rate)).likely;
    expect(likely({}, 3)).toBeGreaterThan(likely({}));
    expect(likely({ missEvery: 3 })).toBeLessThan(likely({}));
    expect(
      likely({
        decks: [
          [0, 40],
          [7, 10],
          [14, 10],
        ],
      }),
    ).toBeLessThan(
      likely({
        decks: [
          [0, 40],
          [1, 20],
        ],
      }),
    );
  });

  it('advises more sessions for a nearer exam, and says when none would do', () => {
    const advice = (changes) => finish(adviceOf(recordOf(changes)));
    expect(advice({ missEvery: 23 })).toMatchObject({ reachable: true, sessionsADay: 1 });
    expect(advice({ missEvery: 23, exam: 30 }).sessionsADay).toBeGreaterThan(1);
    expect(advice({ decks: [[0, 400]], exam: 30 })).toMatchObject({ reachable: false, outcomes: { length: 3 } });
  });
});
