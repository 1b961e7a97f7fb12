import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS, SESSION_LENGTH } from '@pilfer/shared/schemas';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { labelledDiagram, passwordPdf, textPdf } from '../../services/reading/testing';
import { everythingIn } from '../../testing/database';
import { aCourse, aMaterial, aSession, CELL_NOTES, deletionOf, newStamp, pasted } from '../../testing/rows';
import { shareDatabase } from '../../testing/servers';
import { Student } from '../../testing/student';
import { UPLOAD_BYTES } from './materials.receive';

const { database, files, start } = shareDatabase();
let server;
beforeAll(async () => void (server = await start()));
afterAll(() => server.close());

const signIn = () => Student.signIn(server.url);
const pdf = { bytes: textPdf([CELL_NOTES]) };
const filesOf = (student) => files.keys().filter((key) => key.startsWith(student.grant.account.id));

async function added(student, given, file = pdf) {
  const material = aMaterial(given);
  await student.upload(material, file);
  await student.waitFor(material.id);
  return material;
}

describe('uploading', () => {
  test('a PDF becomes notes and a session’s worth of questions, and keeps its name', async () => {
    const student = await signIn();
    const material = aMaterial();
    const reply = await student.upload(material, { ...pdf, name: 'Zellen – 細胞 العربية.pdf' });
    expect(reply.body).toMatchObject({ id: material.id, status: 'extracting' });

    const done = await student.waitFor(material.id);
    expect(done).toMatchObject({ status: 'ready', pagesRead: 1, pageCount: 1, writing: { state: 'none' } });
    const notes = student.latest('notes', material.id);
    const bank = student.latest('bank', material.id);
    expect(notes.pages[0].text).toContain('builds proteins from amino acids');
    expect(bank).toMatchObject({ notesBy: 'reader', notesStamp: notes.stamp, revision: 1 });
    expect(bank.questions.length).toBeGreaterThanOrEqual(SESSION_LENGTH);

    const original = await student.send(`GET /materials/${material.id}/files/0`);
    expect(original.bytes.equals(pdf.bytes)).toBe(true);
    expect(decodeURIComponent(original.headers.get('content-disposition'))).toContain('Zellen – 細胞 العربية.pdf');
    expect((await student.send(`GET /materials/${material.id}/files/1`)).status).toBe(404);
    expect((await student.send(`POST /materials/${material.id}/questions`)).code).toBe('no-model');
  });

  test('sending an upload again, even at the same moment, stores and reads it once', async () => {
    const student = await signIn();
    const material = aMaterial();
    await Promise.all([1, 2, 3].map(() => student.upload(material, pdf)));
    const done = await student.waitFor(material.id);
    expect((await student.upload(material, pdf)).body).toEqual(done);
    expect(student.versions('notes', material.id)).toHaveLength(1);
    expect(filesOf(student)).toHaveLength(1);
  });

  test('a refused file says why, can be tried again, and can be replaced', async () => {
    const student = await signIn();
    const locked = { bytes: await passwordPdf() };
    const material = await added(student, {}, locked);
    const retries = [
      () => student.upload(material, locked),
      () => student.send(`POST /materials/${material.id}/retry`),
    ];
    for (const retry of retries) {
      expect((await retry()).body).toMatchObject({ status: 'extracting', error: null });
      expect(await student.waitFor(material.id)).toMatchObject({ status: 'failed', error: { code: 'password' } });
    }
    await student.upload(material, pdf);
    expect((await student.waitFor(material.id)).status).toBe('ready');
    expect(filesOf(student)).toHaveLength(1);
  });

  test('the student’s text and questions outlast the reading, and gain its diagram', async () => {
    const student = await signIn();
    const material = aMaterial({ kind: 'photo' });
    const changes = await pasted(material);
    await student.push(...changes);
    await student.upload(material, { bytes: await labelledDiagram(), name: 'cell.jpg', type: 'image/jpeg' });
    await student.waitFor(material.id);

    expect(student.latest('notes', material.id)).toEqual(changes[1].row);
    const { questions } = student.latest('bank', material.id);
    expect(questions.filter(({ type }) => type !== 'label')).toEqual(changes[2].row.questions);
    const path = `GET /materials/${material.id}/images/${questions.find(({ type }) => type === 'label').image.key}`;
    const image = await student.send(path);
    expect([image.headers.get('content-type'), image.bytes.toString('hex', 0, 2)]).toEqual(['image/jpeg', 'ffd8']);
    expect((await (await signIn()).send(path)).status).toBe(404);
    expect((await student.send(`GET /materials/${material.id}/images/..%2Ffile-0`)).status).toBe(404);
  });

  test('a file is never served as a page', async () => {
    const student = await signIn();
    const { id } = await added(
      student,
      {},
      { bytes: Buffer.from('<script></script>'), type: 'text/html', name: 'a.html' },
    );
    const { headers } = await student.send(`GET /materials/${id}/files/0`);
    expect(headers.get('content-type')).toBe('application/octet-stream');
  });

  test('exactly 20 MB is taken; more, too many files, none and a broken form are refused and leave nothing', async () => {
    const student = await signIn();
    const sized = (length) => ({ bytes: Buffer.alloc(length) });
    const over = await student.upload(aMaterial(), sized(LIMITS.fileBytes + 2.5 * 2 ** 20));
    expect(over.body.error).toEqual({ code: 'too-large', message: expect.stringContaining('2.5 MB over') });
    expect((await student.upload(aMaterial(), ...Array(LIMITS.pages + 1).fill(pdf))).code).toBe('too-many-pages');
    expect((await student.upload(aMaterial())).status).toBe(400);
    expect((await student.upload(aMaterial({ id: '../up' }), pdf)).status).toBe(400);
    expect((await student.send('POST /materials', {})).status).toBe(400);
    expect([await student.pull(), filesOf(student)]).toEqual([[], []]);
    expect((await student.upload(aMaterial(), sized(LIMITS.fileBytes))).status).toBe(200);
  });

  test('an upload that declares a huge size is refused before it is sent', async () => {
    const { grant } = await signIn();
    const headers = { authorization: `Bearer ${grant.token}`, 'content-length': 10 * UPLOAD_BYTES };
    const upload = request(`${server.url}/materials`, { method: 'POST', headers });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });
});

test('another account reaches nothing of a material, whatever it does with the id', async () => {
  const [owner, stranger] = [await signIn(), await signIn()];
  const material = await added(owner);
  const at = `/materials/${material.id}`;
  const replies = [
    await stranger.send(`GET ${at}/files/0`),
    await stranger.send(`POST ${at}/retry`),
    await stranger.send(`POST ${at}/questions`),
    await stranger.send(`PATCH ${at}`, { title: 'Mine', stamp: newStamp() }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  await stranger.upload(material, { bytes: textPdf(['Something else']) });
  await stranger.send(`DELETE ${at}`);
  await stranger.send(`DELETE /courses/${material.courseId}`);
  await stranger.send('DELETE /account');

  expect(await owner.pull()).toEqual([]);
  expect((await owner.send(`GET ${at}/files/0`)).bytes.equals(pdf.bytes)).toBe(true);
});

describe('deleting', () => {
  test('a course takes its three materials and their files, and leaves sessions and other courses', async () => {
    const student = await signIn();
    const course = aCourse();
    const session = aSession(course.id);
    await student.push({ table: 'course', row: course }, { table: 'session', row: session });
    const kept = await added(student);
    const gone = await Promise.all([1, 2, 3].map(() => added(student, { courseId: course.id })));
    expect(filesOf(student)).toHaveLength(4);

    expect((await student.send(`DELETE /courses/${course.id}`)).status).toBe(204);
    const left = (await student.newPhone().pull()).filter(({ row }) => row.id !== kept.id);
    expect(left.map(({ table }) => table)).toEqual(['session', 'deletion']);
    expect(filesOf(student)).toEqual([expect.stringContaining(kept.id)]);
    expect((await student.send(`GET /materials/${gone[0].id}/files/0`)).status).toBe(410);
    expect((await student.upload(aMaterial({ courseId: course.id }), pdf)).status).toBe(410);
  });

  test('a pushed deletion removes files as the route does, and the material cannot come back', async () => {
    const student = await signIn();
    const material = await added(student);
    await student.push(deletionOf('material', material.id));
    expect((await student.upload(material, pdf)).status).toBe(410);
    expect((await student.send(`POST /materials/${material.id}/retry`)).status).toBe(410);
    expect(filesOf(student)).toEqual([]);
  });

  test('nothing of a deleted account is left in any table or in the file store', async () => {
    const student = await signIn();
    const { id, email } = student.grant.account;
    const read = await added(student);
    const unread = aMaterial();
    await student.push({ table: 'session', row: aSession(read.courseId) });
    await student.upload(unread, pdf);
    const marks = [id, email, read.id, read.courseId, unread.id];
    const found = async () => {
      const everything = (await everythingIn(database())) + files.keys().join();
      return marks.filter((mark) => everything.includes(mark));
    };
    expect(await found()).toEqual(marks);
    expect((await student.send('DELETE /account')).status).toBe(204);
    expect(await found()).toEqual([]);
    expect(await (await Student.signIn(server.url, email)).pull()).toEqual([]);
  });
});
