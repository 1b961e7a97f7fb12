import { seededRandom, shuffled } from '@pilfer/shared/basics';
import { LIMITS, PUSH_LIMITS } from '@pilfer/shared/schemas';
import { isBuried, supersedes } from '@pilfer/shared/sync';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { aCourse, aMaterial, aSession, deletionOf, newStamp, notesOf, stampAt } from '../../testing/rows';
import { shareDatabase } from '../../testing/servers';
import { Student } from '../../testing/student';
import { PAGE } from './sync.pull';

const { database, start } = shareDatabase();
let server;
beforeAll(async () => void (server = await start()));
afterAll(() => server.close());

const signIn = () => Student.signIn(server.url);
const course = (given) => ({ table: 'course', row: aCourse(given) });
const keyed = (changes) => Object.fromEntries(changes.map(({ table, row }) => [`${table} ${row.id}`, row]));

describe('merging', () => {
  function someEdits(random) {
    const pick = (items) => items[Math.floor(random() * items.length)];
    const courses = [aCourse(), aCourse()];
    const materials = [0, 1, 0, 1].map((index) => aMaterial({ courseId: courses[index].id }));
    const sessions = courses.map(({ id }) => aSession(id));
    return Array.from({ length: 30 }, (_, index) => {
      const stamp = stampAt(1 + Math.floor(random() * 20), `d${index}`);
      const material = pick(materials);
      const { id, courseId } = material;
      const bank = { id, courseId, notesBy: pick(['reader', 'student']), notesStamp: stampAt(pick([1, 2])) };
      if (random() < 0.05) return pick([deletionOf('course', courseId), deletionOf('material', id)]);
      return pick([
        { table: 'course', row: { ...pick(courses), stamp } },
        { table: 'material', row: { ...material, stamp } },
        { table: 'notes', row: notesOf(material, `Edit ${index}`, { stamp }) },
        { table: 'bank', row: { ...bank, revision: pick([1, 2]), questions: [], stamp } },
        { table: 'session', row: { ...pick(sessions), stamp } },
      ]);
    });
  }

  function byTheRule(changes) {
    const winners = new Map();
    for (const change of changes) {
      const key = `${change.table} ${change.row.id}`;
      if (supersedes(change.row, winners.get(key)?.row)) winners.set(key, change);
    }
    return keyed([...winners.values()].filter((change) => !isBuried(change, (id) => winners.get(`deletion ${id}`))));
  }

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'any order, batching and repetition gives the same rows (seed %i)',
    async (seed) => {
      const random = seededRandom(seed);
      const edits = someEdits(random);
      const student = await signIn();
      const unsent = shuffled([...edits, ...edits.slice(0, 10)], random);
      const batches = [];
      while (unsent.length > 0) batches.push(unsent.splice(0, 1 + Math.floor(random() * 8)));
      await Promise.all(batches.map((batch) => student.push(...batch)));
      expect(keyed(await student.pull())).toEqual(byTheRule(edits));
    },
  );

  test('a phone cannot write the server’s rows', async () => {
    const student = await signIn();
    const material = aMaterial();
    const { id, courseId, stamp } = material;
    const writing = { state: 'done', done: 0, total: 0, error: null };
    const counts = { pagesRead: 1, pageCount: 1, pageImages: [], figures: [] };
    await student.push(
      { table: 'notes', row: notesOf(material, 'Forged', { by: 'reader' }) },
      { table: 'processing', row: { id, courseId, stamp, status: 'ready', error: null, ...counts, writing } },
    );
    expect(await student.pull()).toEqual([]);
  });

  test('NUL, half a surrogate pair and quotes come back as they were sent', async () => {
    const student = await signIn();
    const text = `a\u0000b \ud83d '); drop table accounts; -- "\\ 細胞 🐈`;
    const changes = [course({ name: text }), { table: 'notes', row: notesOf(aMaterial(), text) }];
    await student.push(...changes);
    expect(await student.pull()).toEqual(changes);
  });

  test('two accounts may use the same ids without meeting', async () => {
    const [ada, ben] = [await signIn(), await signIn()];
    const hers = course({ name: 'Hers' });
    await ada.push(hers);
    await ben.push(course({ id: hers.row.id, name: 'His' }));
    await ben.send(`DELETE /courses/${hers.row.id}`);
    await ben.pull();
    ada.cursor = ben.cursor;
    expect(await ada.pull()).toEqual([hers]);
    expect(ben.seen.map(({ table }) => table)).toEqual(['deletion']);
  });

  test('the routes for one row follow the same rule', async () => {
    const student = await signIn();
    const row = aCourse();
    const material = aMaterial({ courseId: row.id });
    const put = (given) => student.send(`PUT /courses/${row.id}`, { ...row, ...given });
    const rename = (title, stamp) => student.send(`PATCH /materials/${material.id}`, { title, stamp });
    expect((await rename('Too early', newStamp())).status).toBe(404);
    await student.push({ table: 'material', row: material });

    const replies = [
      await put(),
      await put({ name: 'Stale', stamp: stampAt(1) }),
      await rename(' Week 2 ', newStamp()),
      await rename('Stale', stampAt(1)),
      await put({ name: ' ' }),
      await put({ id: material.id }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([204, 204, 204, 204, 400, 400]);
    expect((await student.pull()).map(({ row }) => row.name ?? row.title)).toEqual(['Cell biology', 'Week 2']);

    await student.send(`DELETE /courses/${row.id}`);
    expect([(await put({ stamp: newStamp() })).status, (await rename('Late', newStamp())).status]).toEqual([410, 410]);
  });

  test('a push over its limits, or malformed, is refused whole', async () => {
    const student = await signIn();
    const push = async (changes) => (await student.send('POST /sync', { changes })).status;
    const longNotes = (length) => ({ table: 'notes', row: notesOf(aMaterial(), 'x'.repeat(length)) });
    expect(await push(Array.from({ length: PUSH_LIMITS.changes + 1 }, () => course()))).toBe(400);
    expect(await push([course(), longNotes(LIMITS.notesChars + 1)])).toBe(400);
    expect(await push(Array.from({ length: 9 }, () => longNotes(LIMITS.notesChars)))).toBe(413);
    expect((await student.send('POST /sync')).status).toBe(400);
    expect(await student.pull()).toEqual([]);
  });
});

describe('pulling', () => {
  test('pages are cut by count and by bytes', async () => {
    const student = await signIn();
    for (let batch = 0; batch < 3; batch++) await student.push(...Array.from({ length: 200 }, () => course()));
    const pageSizes = async () => {
      const { changes, more } = await student.pullPage();
      return [changes.length, ...(more ? await pageSizes() : [])];
    };
    expect(await pageSizes()).toEqual([PAGE.rows, 100]);

    const long = () => ({ table: 'notes', row: notesOf(aMaterial(), '細'.repeat(PAGE.bytes / 5 - 1)) });
    await student.push(long(), long(), long());
    expect(await pageSizes()).toEqual([2, 1]);
    expect(await pageSizes()).toEqual([0]);
  });

  test('no row is skipped while many writes race a pull', async () => {
    const student = await signIn();
    const batches = Array.from({ length: 40 }, (_, index) =>
      Array.from({ length: index % 2 ? 1 : 20 }, () => course()),
    );
    let writing = true;
    const writes = Promise.all(batches.map((batch) => student.push(...batch))).finally(() => (writing = false));
    while (writing) await student.pull();
    await writes;
    await student.pull();
    expect(keyed(student.seen)).toEqual(keyed(batches.flat()));
  });

  test('a cursor from after the backup that was restored misses nothing', async () => {
    const student = await signIn();
    await student.push(course());
    await database().executeSql(
      'create table kept_rows as table synced_rows; create table kept_accounts as table accounts',
    );
    await student.push(course(), course(), course());
    await student.pull();
    await database().executeSql(
      `delete from synced_rows; insert into synced_rows table kept_rows;
       update accounts set head = kept.head from kept_accounts kept where kept.id = accounts.id`,
    );
    const afterwards = Array.from({ length: 5 }, () => course());
    await student.newPhone().push(...afterwards);
    expect(await student.pull()).toEqual(afterwards);
  });

  test.each(['', 'nonsense', '-1', '1e99'])('the cursor "%s" starts from the beginning', async (cursor) => {
    const student = await signIn();
    await student.push(course());
    student.cursor = `${student.grant.account.id}.${cursor}`;
    expect(await student.pull()).toHaveLength(1);
  });
});
