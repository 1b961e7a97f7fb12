import { describe, expect, test } from 'vitest';
import { memoryDisk, openPhone } from '@/test/memoryPhone';
import { aCourse, aMaterial, aSession, deletionOf, notesOf, pasted } from '../../../../api/src/testing/rows';
import { commit, eraseRecords, markSent, ONLY, readPages } from '.';
import { SaveFailure } from './commit';
import { FORMAT_VERSION, keyOf, SALVAGE_PREFIX } from './format';

const course = aCourse();
const material = aMaterial({ courseId: course.id, kind: 'text' });
const session = aSession(course.id);
const materialRows = await pasted(material);
const COURSE_KEY = keyOf('course', course.id);

const save = (phone, ...writes) => phone.dispatch(commit(() => writes));
const records = (phone) => phone.getState().records;
const restart = ({ disk }) => openPhone({ disk });
const contents = ({ entries, files }) => ({ entries: new Map(entries), files: new Map(files) });
const textOn = async (phone) => (await phone.dispatch(readPages(phone.tables().notes[material.id])))[0].text;
const rename = (phone, name) =>
  phone.dispatch(commit(({ stamp }) => [{ table: 'course', row: { ...course, name, stamp: stamp() } }]));

const fillDisk = ({ disk }) => {
  disk.beforeWrite = () => {
    throw new Error('No space left');
  };
};
const freeDisk = ({ disk }) => void (disk.beforeWrite = () => {});

async function usedPhone() {
  const phone = await openPhone();
  await save(phone, { table: 'course', row: course }, ...materialRows, { table: 'session', row: session });
  return phone;
}

/** Does the work, and opens the disk as a kill before each write would have left it, and then as it ended. */
async function afterEachKill(phone, work) {
  const left = [];
  phone.disk.beforeWrite = () => left.push(contents(phone.disk));
  await work();
  left.push(contents(phone.disk));
  expect(left.length).toBeGreaterThan(2);
  return Promise.all(left.map((found) => openPhone({ disk: { ...memoryDisk(), ...found } })));
}

describe('a restart', () => {
  test('finds every row, the text, the outbox and the same device', async () => {
    const phone = await usedPhone();
    await phone.dispatch(markSent([{ table: 'session', row: phone.tables().session[session.id] }]));
    const again = await restart(phone);

    expect(records(again)).toEqual(records(phone));
    expect(Object.values(records(again).outbox).map(({ table }) => table)).toEqual([
      'course',
      'material',
      'notes',
      'bank',
    ]);
    expect(await textOn(again)).toBe(materialRows[1].row.pages[0].text);
  });

  test('lets an edit win though the clock has gone back', async () => {
    const behind = await openPhone({ disk: (await usedPhone()).disk, now: () => 1000 });
    await rename(behind, 'Genetics');
    expect((await restart(behind)).tables().course[course.id].name).toBe('Genetics');
  });

  test('still owes the server a row that changed while it was being sent', async () => {
    const phone = await usedPhone();
    const sent = phone.tables().course[course.id];
    await rename(phone, 'Genetics');
    await phone.dispatch(markSent([{ table: 'course', row: sent }]));

    const again = await restart(phone);
    expect(again.tables().course[course.id].name).toBe('Genetics');
    expect(records(again).outbox).toHaveProperty([COURSE_KEY]);
  });
});

describe('a failed write', () => {
  test('is reported, changes nothing, and can be tried again', async () => {
    const phone = await usedPhone();
    const [shown, stored] = [records(phone), contents(phone.disk)];
    fillDisk(phone);
    await expect(rename(phone, 'Genetics')).rejects.toThrow(SaveFailure);
    await expect(save(phone, { table: 'notes', row: notesOf(material, 'New') })).rejects.toThrow(SaveFailure);
    expect(records(phone)).toBe(shown);
    expect(contents(phone.disk)).toEqual(stored);

    freeDisk(phone);
    await rename(phone, 'Genetics');
    expect((await restart(phone)).tables().course[course.id].name).toBe('Genetics');
  });

  test('is what a row gets that could not be read back', async () => {
    const phone = await usedPhone();
    await expect(rename(phone, '')).rejects.toThrow(SaveFailure);
    expect((await restart(phone)).tables().course[course.id]).toEqual(course);
  });

  test('does not stop the data from opening', async () => {
    const phone = await usedPhone();
    fillDisk(phone);
    expect(records(await restart(phone))).toEqual(records(phone));
  });
});

describe('a damaged entry', () => {
  test.each(['', '{"v":1,"row":{"id"', '{"v":1,"row":{"name":7}}', 'null'])(
    '%j costs no other row, and is copied before its key is written again',
    async (damage) => {
      const whole = await usedPhone();
      whole.disk.entries.set(COURSE_KEY, damage);
      const phone = await restart(whole);
      expect(records(phone).damaged).toEqual([COURSE_KEY]);
      expect(phone.tables()).toEqual({ ...whole.tables(), course: {} });
      expect(phone.disk.entries.get(COURSE_KEY)).toBe(damage);

      await rename(phone, 'Genetics');
      await rename(phone, 'Ecology');
      expect(phone.disk.entries.get(SALVAGE_PREFIX + COURSE_KEY)).toBe(damage);
      const again = await restart(phone);
      expect(records(again).damaged).toEqual([]);
      expect(again.tables().course[course.id].name).toBe('Ecology');
    },
  );

  test('keeps the files that it may own', async () => {
    const phone = await usedPhone();
    for (const table of ['material', 'notes']) phone.disk.entries.set(keyOf(table, material.id), '{');
    expect((await restart(phone)).disk.files.size).toBe(1);
  });
});

test('data from a newer version is refused and left untouched', async () => {
  const phone = await usedPhone();
  phone.disk.entries.set('pilfer/invention/1', JSON.stringify({ v: FORMAT_VERSION + 1, row: {} }));
  phone.disk.files.set('unknown/page.jpg', 'A picture');
  const stored = contents(phone.disk);

  const older = await restart(phone);
  expect(records(older).status).toBe('too-new');
  await expect(rename(older, 'Genetics')).rejects.toThrow('not been opened');
  expect(contents(older.disk)).toEqual(stored);
});

describe('a deletion', () => {
  const expectCourseGone = (phone) => {
    const tablesOnDisk = [...phone.disk.entries.keys()].map((key) => key.split('/')[1]);
    expect(tablesOnDisk.sort()).toEqual(['deletion', 'device', 'session']);
    expect(phone.disk.files.size).toBe(0);
    expect(phone.tables()).toMatchObject({ session: { [session.id]: session } });
    for (const table of ['course', 'material', 'notes', 'bank']) expect(phone.tables()[table]).toEqual({});
  };

  test('takes the rows and files but not the answers, and no later edit undoes it', async () => {
    const phone = await usedPhone();
    await save(phone, deletionOf('course', course.id));
    await rename(phone, 'Genetics');
    await save(phone, { table: 'notes', row: notesOf(material) });
    expectCourseGone(phone);
  });

  test('that is killed at any write has not begun, or is finished at the next launch', async () => {
    const phone = await usedPhone();
    const before = phone.tables();
    const [first, ...later] = await afterEachKill(phone, () => save(phone, deletionOf('course', course.id)));
    expect(first.tables()).toEqual(before);
    later.forEach(expectCourseGone);
  });
});

describe('a kill at each write', () => {
  test('of an import leaves no questions without text, no stray file and nothing unowed', async () => {
    const phone = await openPhone();
    await save(phone, { table: 'course', row: course });
    const phones = await afterEachKill(phone, () => save(phone, ...materialRows));

    for (const killed of phones) {
      const held = ['material', 'notes', 'bank'].filter((table) => killed.tables()[table][material.id]);
      expect(held).toEqual(['material', 'notes', 'bank'].slice(0, held.length));
      expect(Object.keys(records(killed).outbox)).toHaveLength(1 + held.length);
      if (held.length === 0) expect(killed.disk.files.size).toBe(0);
      if (held.includes('notes')) expect(await textOn(killed)).toContain('nucleus');
    }
    expect(phones.at(-1).tables()).toEqual(phone.tables());
  });

  test('of a correction leaves the old text or the new, and only the new at the end', async () => {
    const phone = await usedPhone();
    const old = await textOn(phone);
    const phones = await afterEachKill(phone, () => save(phone, { table: 'notes', row: notesOf(material, 'New') }));
    expect(await Promise.all(phones.map(textOn))).toEqual([old, old, 'New']);
    expect(phone.disk.files.size).toBe(1);
  });

  test('of an erasure never leaves rows for the next account to inherit', async () => {
    const phone = await openPhone();
    const owner = { accountId: crypto.randomUUID(), email: 'a@example.com', cursor: null, keptLocal: [] };
    await save(phone, { table: 'account', row: { id: ONLY, state: 'signed-out', ...owner } });
    await save(phone, { table: 'course', row: course }, ...materialRows);
    const phones = await afterEachKill(phone, () => phone.dispatch(eraseRecords()));

    for (const killed of phones.filter((killed) => !killed.tables().account[ONLY])) {
      expect([...killed.disk.entries.keys()]).toEqual([keyOf('device', ONLY)]);
      expect(killed.disk.files.size).toBe(0);
    }
    expect(phones.at(-1).tables().account).toEqual({});
  });
});
