import { randomUUID } from 'node:crypto';
import { placeDrafts, reviseBank } from '@pilfer/shared/bank';
import { dayOf } from '@pilfer/shared/basics';
import { ALL_DAY_SCHEDULE } from '@pilfer/shared/lock';
import { nextStamp, FIRST_STAMP } from '@pilfer/shared/sync';
import { writeQuestions } from '@pilfer/shared/writer';
import { NOTES } from './notes';

let latest = FIRST_STAMP;
const stamp = () => (latest = nextStamp(latest, 1, 'seed'));

export const GUARDED = ['Scrollo', 'Loopreel'];
export const SUBSCRIBED = { table: 'entitlement', row: { id: 'only', isPro: true, plan: 'yearly', expiresAt: null } };

export function courseRow(fields = {}) {
  const createdAt = fields.createdAt ?? Date.now();
  const row = {
    id: randomUUID(),
    name: 'Cell Biology',
    code: 'BIO 130',
    university: '',
    examDate: null,
    field: 'Sciences',
  };
  return { table: 'course', row: { ...row, createdAt, createdOn: dayOf(createdAt), stamp: stamp(), ...fields } };
}

/** A pasted material's three rows, with questions from the real writer unless `drafts` are given. */
export async function pastedRows(
  course,
  { text = NOTES, title = 'Week 1', drafts = null, createdAt = course.row.createdAt } = {},
) {
  const part = { id: randomUUID(), courseId: course.row.id };
  const notes = { ...part, by: 'student', pages: [{ number: 1, text }], stamp: stamp() };
  const questions = placeDrafts(drafts ?? (await writeQuestions(notes.pages)).questions, notes, 'built-in');
  const material = {
    ...part,
    kind: 'text',
    title,
    fingerprint: part.id,
    createdAt,
    createdOn: dayOf(createdAt),
    stamp: stamp(),
  };
  return [
    { table: 'material', row: material },
    { table: 'notes', row: notes },
    { table: 'bank', row: reviseBank(notes, questions, undefined, stamp()) },
  ];
}

/** A finished session from another phone. `results` holds [question, correct] pairs. */
export function sessionRow(course, results, at) {
  const { id: courseId, field } = course.row;
  const answers = results.map(([{ id: questionId, conceptId }, correct]) => ({
    ...{ id: randomUUID(), questionId, conceptId, courseId, field, correct },
    ...{ ms: 9000, at, on: dayOf(at), stamp: stamp(), flagged: false },
  }));
  const row = {
    id: randomUUID(),
    deviceId: 'seed',
    courseId,
    purpose: 'practice',
    date: dayOf(at),
    startedAt: at,
    finishedAt: at,
  };
  return {
    table: 'session',
    row: { ...row, questionIds: answers.map((answer) => answer.questionId), answers, stamp: stamp() },
  };
}

const inDatabase = (page, name, store, pairs) =>
  page.evaluate(
    ([name, store, pairs]) =>
      new Promise((resolve) => {
        const opening = indexedDB.open(name);
        opening.onupgradeneeded = () => opening.result.createObjectStore(store);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction(store, 'readwrite');
          for (const [key, value] of pairs) transaction.objectStore(store).put(value, key);
          const all = transaction.objectStore(store).getAll();
          const keys = transaction.objectStore(store).getAllKeys();
          transaction.oncomplete = () => (
            opening.result.close(),
            resolve(keys.result.map((key, at) => [key, all.result[at]]))
          );
        };
      }),
    [name, store, pairs],
  );

/** Opens `path` on a phone that has finished onboarding, guards two apps all day and holds these rows. */
export async function seedPhone(page, rows, path = '/') {
  const token = JSON.stringify(GUARDED.map((name) => `preview.${name.toLowerCase()}`).sort());
  const selection = { token, apps: 2, categories: 0, sites: 0 };
  const all = [
    { table: 'device', row: { id: 'only', deviceId: randomUUID().slice(-10), onboarded: true } },
    { table: 'lock', row: { id: 'only', enabled: true, schedule: ALL_DAY_SCHEDULE, selection } },
    ...rows,
  ];
  const files = [];
  const entries = all.map(({ table, row: { pages, ...row } }) => {
    if (pages) files.push([`${row.id}/notes-${row.stamp}.json`, JSON.stringify(pages)]);
    const held = pages ? { ...row, pageCount: pages.length, needsReview: false } : row;
    return [`pilfer/${table}/${row.id}`, JSON.stringify({ v: 1, unsent: 'stamp' in row, row: held })];
  });
  const entitlement = all.findLast(({ table }) => table === 'entitlement')?.row;
  if (entitlement) entries.push(['pilfer-billing/account', JSON.stringify({ entitlement })]);
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await inDatabase(page, 'pilfer-entries', 'entries', entries);
  await inDatabase(page, 'pilfer-files', 'files', files);
  await page.evaluate(() => localStorage.setItem('pilfer.preview.permission', 'granted'));
  await page.goto(path);
}

/** The rows of one table, as they are on the phone's disk. */
export async function storedRows(page, table) {
  const entries = await inDatabase(page, 'pilfer-entries', 'entries', []);
  return entries.filter(([key]) => key.startsWith(`pilfer/${table}/`)).map(([, value]) => JSON.parse(value).row);
}
