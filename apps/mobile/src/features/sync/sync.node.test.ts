import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { deleteOnServer, signOut, uploadKeptMaterials } from '@/features/account/actions';
import { exportedData } from '@/features/account/exportData';
import { selectAccount, selectUnaskedMaterialIds } from '@/features/account/selectors';
import { CallFailure } from '@/lib/api/failure';
import { eraseRecords } from '@/store/records';
import { linkedPhone, newAddress } from '@/test/linkedPhone';
import { startStandIn } from '../../../../api/src/stand-in';
import { aCourse, aMaterial, CELL_NOTES, notesOf, pasted } from '../../../../api/src/testing/rows';
import { scheduleSyncs } from './schedule';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());

const courseChange = (fields = {}) => ({ table: 'course', row: aCourse(fields) });
const idsIn = (phone, table) => Object.keys(phone.tables()[table]);

async function signedIn(email = newAddress()) {
  const phone = await linkedPhone(server.url);
  await phone.signIn(email);
  return { ...phone, email };
}

async function secondPhone({ email }) {
  const phone = await signedIn(email);
  await phone.sync();
  return phone;
}

async function addNotes(phone) {
  const course = courseChange();
  const material = aMaterial({ courseId: course.row.id, kind: 'text' });
  await phone.save(course, ...(await pasted(material)));
  return material;
}

test('more rows and bytes than one push or one page holds all arrive', async () => {
  const phone = await signedIn();
  const notes = Array.from({ length: 16 }, () => ({ table: 'notes', row: notesOf(aMaterial(), '語'.repeat(95_000)) }));
  await phone.save(...Array.from({ length: 620 }, () => courseChange()), ...notes);
  await phone.sync();
  expect(phone.outbox()).toEqual([]);
  const other = await secondPhone(phone);
  expect([idsIn(other, 'course').length, idsIn(other, 'notes').length]).toEqual([620, 16]);
});

test('materials kept on the phone are not sent until the student says so', async () => {
  const phone = await linkedPhone(server.url);
  const email = newAddress();
  const { id } = await addNotes(phone);
  expect(selectUnaskedMaterialIds(phone.getState())).toEqual([id]);
  await phone.signIn(email, [id]);
  await phone.sync();
  expect(JSON.stringify(phone.link.calls)).not.toContain(id);
  await phone.dispatch(uploadKeptMaterials());
  await phone.sync();
  expect(idsIn(await secondPhone({ email }), 'bank')).toEqual([id]);
});

test('an unreadable text and a refused row hold back nothing else', async () => {
  const phone = await signedIn();
  const { id, courseId } = await addNotes(phone);
  const refused = courseChange({ name: 'Refused' });
  await phone.save(refused);
  phone.disk.files.clear();
  phone.link.carry = (request, deliver) =>
    deliver(JSON.parse(JSON.stringify(request).replace('"name":"Refused"', '"name":""')));
  await phone.sync();
  expect(phone.outbox()).toEqual([
    { table: 'notes', id },
    { table: 'course', id: refused.row.id },
  ]);
  expect(phone.getState().sync.trouble).toMatch(/^2 changes could not be sent/);
  expect(idsIn(await secondPhone(phone), 'course')).toEqual([courseId]);
});

test('a bad change and a bad question are dropped alone', async () => {
  const phone = await signedIn();
  const [material, notes, bank] = await pasted(aMaterial());
  const spoilt = { ...bank, row: { ...bank.row, questions: [{ type: 'mcq' }, ...bank.row.questions] } };
  const changes = [null, { table: 'account', row: {} }, material, courseChange({ name: '' }), notes, spoilt];
  phone.link.carry = async () => ({ changes, cursor: 'next', more: false });
  await phone.sync();
  expect(phone.tables().bank[bank.row.id]).toEqual(bank.row);
  expect(idsIn(phone, 'course')).toEqual([]);
  expect(selectAccount(phone.getState()).cursor).toBe('next');
});

test('a page whose write is cut short is fetched again', async () => {
  const first = await signedIn();
  await first.save(courseChange(), courseChange(), courseChange());
  await first.sync();
  const { disk, sync } = await signedIn(first.email);
  let writes = 0;
  disk.beforeWrite = () => {
    if (++writes === 3) throw new Error('killed');
  };
  expect((await sync()).finished).toBe(false);
  const restarted = await linkedPhone(server.url, { disk });
  await restarted.sync();
  expect(idsIn(restarted, 'course')).toHaveLength(3);
});

test.each([
  ['a sign-out', (phone) => phone.dispatch(signOut())],
  ['an erase and another sign-in', (phone) => phone.dispatch(eraseRecords()).then(() => phone.signIn(newAddress()))],
])('a reply that arrives after %s writes nothing', async (_name, interrupt) => {
  const first = await signedIn();
  await addNotes(first);
  await first.sync();
  const phone = await signedIn(first.email);
  phone.link.carry = (_request, deliver) => deliver().finally(() => interrupt(phone));
  await phone.sync();
  expect(idsIn(phone, 'course')).toEqual([]);
  expect(phone.disk.files.size).toBe(0);
  expect(selectAccount(phone.getState()).cursor).toBeNull();
});

test('a failed refresh keeps the data and the outbox for the next sign-in', async () => {
  const phone = await signedIn();
  const { id } = await addNotes(phone);
  phone.disk.tokens = { token: 'stale', refreshToken: 'stale' };
  await phone.sync();
  expect(selectAccount(phone.getState()).state).toBe('expired');
  expect(phone.outbox()).toHaveLength(4);
  await phone.signIn(phone.email);
  await phone.sync();
  expect(idsIn(await secondPhone(phone), 'notes')).toEqual([id]);
});

test('another account cannot take over the data, even under the address of a deleted one', async () => {
  const phone = await signedIn();
  await expect(phone.signIn(newAddress())).rejects.toThrow('another account');
  await phone.dispatch(deleteOnServer());
  await expect(phone.signIn(phone.email)).rejects.toThrow('another account');
});

test('a damaged entry is restored from the server at the next launch', async () => {
  const phone = await signedIn();
  const course = courseChange();
  await phone.save(course);
  await phone.sync();
  phone.disk.entries.set(`pilfer/course/${course.row.id}`, '{"v":1,');
  const restarted = await linkedPhone(server.url, { disk: phone.disk });
  const stop = scheduleSyncs(restarted);
  await vi.waitFor(() => expect(restarted.tables().course[course.row.id]).toEqual(course.row), 30_000).finally(stop);
});

test('syncs follow edits, back off while they fail, and keep up with a reading', async ({ onTestFinished }) => {
  const phone = await signedIn();
  const { id, courseId, stamp } = aMaterial();
  const writing = { state: 'none', done: 0, total: 0, error: null };
  const progress = { status: 'extracting', error: null, pagesRead: 0, pageCount: 3, pageImages: [], figures: [] };
  const answer = (changes) => async () => ({ changes, cursor: 'same', more: false });
  const callsIn = async (ms) => {
    phone.link.calls.length = 0;
    await vi.advanceTimersByTimeAsync(ms);
    return phone.link.calls.map(({ method = 'GET' }) => method);
  };
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  phone.link.carry = answer([]);
  const stop = scheduleSyncs(phone);
  onTestFinished(() => (stop(), void vi.useRealTimers()));

  expect(await callsIn(10_000)).toEqual(['GET']);
  await phone.save(courseChange());
  await phone.save(courseChange());
  expect(await callsIn(10_000)).toEqual(['POST', 'GET']);

  phone.link.carry = () => Promise.reject(new CallFailure('unreachable', 'Needs connection.'));
  await phone.save(courseChange());
  expect(await callsIn(30_000)).toHaveLength(4);

  phone.link.carry = answer([{ table: 'processing', row: { id, courseId, stamp, ...progress, writing } }]);
  await callsIn(1000);
  expect(await callsIn(10_000)).toHaveLength(10);
  await phone.dispatch(signOut());
  expect(await callsIn(120_000)).toEqual([]);
});

test('the export holds the notes and their questions, and no token', async () => {
  const phone = await signedIn();
  const { id } = await addNotes(phone);
  const json = await phone.dispatch(exportedData());
  expect(JSON.parse(json)).toMatchObject({
    email: phone.email,
    courses: [{ name: 'Cell biology' }],
    materials: [{ pages: [{ text: CELL_NOTES }], questions: phone.tables().bank[id].questions }],
  });
  expect(json).not.toContain(phone.disk.tokens.refreshToken);
});
