import { expect, it } from 'vitest';
import { draftOutline } from '.';
import { standInWithClient } from './testing/fixtures';

const CHEMISTRY = { name: 'Mondays', code: 'CHM135H', university: 'Toronto' };
const topics = [...'ABCDEFGH'].map((letter) => `Topic ${letter}`);

it('drafts from the table where there is no model', async () => {
  expect(await draftOutline(null, CHEMISTRY)).toMatchObject({ subject: 'General chemistry', by: 'table' });
});

it("takes the model's topics, without numbers, blanks or repeats", async () => {
  const outline = { subject: 'Ottoman history', topics: ['1. Topic A', ' ', ...topics] };
  const { model } = await standInWithClient({ outline });
  const course = { name: 'The Ottoman Empire', code: 'HIST 240', university: '' };
  expect(await draftOutline(model, course)).toEqual({ subject: 'Ottoman history', topics, by: 'model' });
});

it.each([
  [{ always: 'crash' }],
  [{ always: 'silence' }],
  [{ always: 'ignored-schema' }],
  [{ outline: { subject: 'Chemistry', topics: ['Atoms'] } }],
  [{ outline: { subject: 'Cookery', topics } }],
])('falls back on the table given %j', async (options) => {
  const { model } = await standInWithClient(options);
  expect(await draftOutline(model, CHEMISTRY, { patienceMs: 300 })).toEqual(await draftOutline(null, CHEMISTRY));
});

it('refuses a subject that the model made up', async () => {
  const { model } = await standInWithClient({ outline: { subject: 'Introduction to computing', topics } });
  const course = { name: 'Intro course', code: 'ZZZ 101', university: '' };
  expect(await draftOutline(model, course)).toEqual({ subject: null, topics: [], by: 'table' });
});
