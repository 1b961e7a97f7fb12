import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { inlineWriter, plainReader, textFile } from '../../testing/plain-reader';
import { aMaterial, CELL_NOTES, pasted } from '../../testing/rows';
import { shareDatabase } from '../../testing/servers';
import { eventually, Student } from '../../testing/student';
import { SAMPLE_NOTES, startStandInModel } from '../model/testing';

const { database, files, startForTest } = shareDatabase();
afterEach(() => database().executeSql('delete from pgboss.job'));

const jobCount = async () => (await database().executeSql('select id from pgboss.job')).rows.length;
const filesOf = ({ id }) => files.keys().filter((key) => key.includes(id));

function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

async function serve({ before, reader = plainReader(before), parts, ...options } = {}) {
  const server = await startForTest({ ...options, parts: { reader, starter: inlineWriter, ...parts } });
  return { server, student: await Student.signIn(server.url) };
}

async function uploaded(student, text = CELL_NOTES) {
  const material = aMaterial();
  await student.upload(material, textFile(text));
  return material;
}

describe('reading', () => {
  test('progress reaches the phone without a write for every page', async () => {
    const { open, opened } = gate();
    const { student } = await serve({
      before: (_text, { onProgress }) => {
        for (let page = 1; page <= 14; page++) onProgress(page, 38);
        return opened;
      },
    });
    const { id } = await uploaded(student);
    expect(await student.waitFor(id, ({ pagesRead }) => pagesRead > 0)).toMatchObject({ pagesRead: 14, pageCount: 38 });
    open();
    expect((await student.waitFor(id)).status).toBe('ready');
    expect(await jobCount()).toBe(0);
  });

  test('a job that a stopped server was running is finished by the next', async () => {
    const started = gate();
    const first = await serve({
      before: async (_text, { signal }) => {
        started.open();
        await once(signal, 'abort');
        signal.throwIfAborted();
      },
    });
    const { id } = await uploaded(first.student);
    await started.opened;
    await first.server.close();
    first.student.url = (await serve()).server.url;
    expect((await first.student.waitFor(id)).status).toBe('ready');
  });

  test('a passing fault is retried unseen, and a lasting one ends in Retry', async () => {
    let faults = 1;
    const { student } = await serve({
      policy: { retrySeconds: 0 },
      before: () => faults-- > 0 && Promise.reject(new Error('Out of order')),
    });
    expect((await student.waitFor((await uploaded(student)).id)).status).toBe('ready');
    faults = 3;
    const { id } = await uploaded(student);
    expect((await student.waitFor(id)).error.message).toContain('Try again');
    await student.send(`POST /materials/${id}/retry`);
    expect((await student.waitFor(id)).status).toBe('ready');
  });

  test('a job that the process keeps dying under is given up', async () => {
    const { student } = await serve({ policy: { readJobs: 0 } });
    const { id } = await uploaded(student);
    await database().executeSql(`update pgboss.job set retry_count = 5, state = 'retry', started_on = now()`);
    await serve();
    expect((await student.waitFor(id)).status).toBe('failed');
  });

  test('deleting stops the reading, and its late result and images are thrown away', async () => {
    const [started, late] = [gate(), gate()];
    const images = { 'figure-1.jpg': Buffer.from('late') };
    const slow = plainReader((_text, { signal }) => started.open(signal) ?? late.opened);
    const { server, student } = await serve({
      reader: { read: async (...given) => ({ ...(await slow.read(...given)), images }) },
    });
    const material = await uploaded(student);
    const signal = await started.opened;
    await student.send(`DELETE /materials/${material.id}`);
    expect(signal.aborted).toBe(true);
    late.open();
    expect((await student.pull()).map(({ table }) => table)).toEqual(['deletion']);
    await server.close();
    expect([filesOf(material), await jobCount()]).toEqual([[], 0]);
  });

  test('one account’s pile does not keep another waiting', async () => {
    const { open, opened } = gate();
    const { server, student } = await serve({ before: (text) => text === 'Slow' && opened });
    const pile = [];
    for (let count = 0; count < 5; count++) pile.push(await uploaded(student, 'Slow'));
    const other = await Student.signIn(server.url);
    expect((await other.waitFor((await uploaded(other)).id)).status).toBe('ready');
    open();
    for (const { id } of pile) expect((await student.waitFor(id)).status).toBe('ready');
  });

  test('two servers share the jobs, and a job that outlasts its lease is not run twice', async () => {
    const reads = [];
    const serveAs = (name) =>
      serve({
        policy: { leaseSeconds: 2 },
        before: (text) => reads.push({ name, text }) && sleep(text === '0' ? 3000 : 20),
      });
    const servers = [await serveAs('one'), await serveAs('two')];
    const students = await Promise.all([0, 1, 0, 1, 0, 1, 0, 1].map((at) => Student.signIn(servers[at].server.url)));
    await Promise.all(students.map(async (student, at) => student.waitFor((await uploaded(student, `${at}`)).id)));
    expect(reads.map(({ text }) => text).sort()).toEqual([...'01234567']);
    expect(new Set(reads.map(({ name }) => name)).size).toBe(2);
  });

  test('files that cannot be removed at once are removed later', async () => {
    let faults = 1;
    const removeFolder = (folder) => (faults-- > 0 ? Promise.reject(new Error('Away')) : files.removeFolder(folder));
    const { student } = await serve({ policy: { leaseSeconds: 1 }, parts: { files: { ...files, removeFolder } } });
    const material = await uploaded(student);
    await student.waitFor(material.id);
    expect((await student.send('DELETE /account')).status).toBe(204);
    expect(filesOf(material)).toHaveLength(1);
    await eventually(async () => (await jobCount()) === 0, 'the sweep');
    expect(filesOf(material)).toEqual([]);
  });
});

describe('the model', () => {
  async function serveWithModel(behaviour, options) {
    const model = await startStandInModel(behaviour);
    onTestFinished(model.close);
    return { model, ...(await serve({ ...options, model: { url: model.url, name: model.name, backoffMs: 1 } })) };
  }
  const byModel = (student, id) => student.latest('bank', id).questions.filter(({ writer }) => writer === 'model');

  async function paste(student, text = SAMPLE_NOTES, material = aMaterial({ kind: 'text' })) {
    await student.push(...(await pasted(material, text)));
    return material;
  }

  test('an upload is playable first, then gets its run, and more on request', async () => {
    const { open, opened } = gate();
    const { student } = await serveWithModel({ before: () => opened });
    const { id } = await uploaded(student, SAMPLE_NOTES);
    await student.waitFor(id, ({ writing }) => writing.state === 'running');
    expect(student.latest('bank', id).questions.length).toBeGreaterThan(0);
    expect((await student.send(`POST /materials/${id}/questions`)).body.writing.state).toBe('running');
    open();
    expect((await student.waitFor(id)).writing.state).toBe('done');
    const first = byModel(student, id);
    expect(first.length).toBeGreaterThan(0);

    expect((await student.send(`POST /materials/${id}/questions`)).body.writing.state).toBe('queued');
    await student.waitFor(id);
    expect(byModel(student, id)).toEqual(expect.arrayContaining(first));
    expect(student.latest('bank', id).revision).toBe(3);
  });

  test('pasted text gets one run, in whatever order and however often its rows arrive', async () => {
    const { student } = await serveWithModel();
    const material = aMaterial({ kind: 'text' });
    const changes = await pasted(material, SAMPLE_NOTES);
    for (const change of changes.toReversed()) await student.push(change);
    expect(await student.waitFor(material.id)).toMatchObject({ status: 'ready', writing: { state: 'done' } });
    await student.push(...changes);
    expect([await student.pull(), await jobCount()]).toEqual([[], 0]);
  });

  test('an edit during a run throws that run away and starts another', async () => {
    const { open, opened } = gate();
    const { model, student } = await serveWithModel({ before: () => opened });
    const material = await paste(student, CELL_NOTES);
    await eventually(() => model.requests.length, 'the first run');
    await paste(student, SAMPLE_NOTES, material);
    open();
    await student.waitFor(material.id);
    const quotes = byModel(student, material.id).map(({ source }) => source.quote);
    expect(quotes.length).toBeGreaterThan(0);
    expect(quotes.filter((quote) => CELL_NOTES.includes(quote))).toEqual([]);
    expect(student.latest('bank', material.id).revision).toBe(2);
  });

  test.each(['crash', 'unknown-model'])(
    'a model that answers "%s" ends in Retry, with the starters intact',
    async (always) => {
      const { model, student } = await serveWithModel({ always }, { policy: { retrySeconds: 0 } });
      const { id } = await paste(student);
      expect((await student.waitFor(id)).writing).toMatchObject({
        state: 'failed',
        error: expect.stringContaining('writer'),
      });
      expect(student.latest('bank', id).revision).toBe(1);
      model.options.always = undefined;
      await student.send(`POST /materials/${id}/questions`);
      expect((await student.waitFor(id)).writing).toMatchObject({ state: 'done', error: null });
    },
  );

  test('a newcomer’s run goes ahead of the rest of another account’s pile', async () => {
    const { open, opened } = gate();
    const { server, student } = await serveWithModel({ before: () => opened }, { policy: { modelJobs: 1 } });
    const pile = [await paste(student), await paste(student), await paste(student)];
    const newcomer = await Student.signIn(server.url);
    const { id } = await paste(newcomer);
    open();
    const finishes = [await newcomer.waitFor(id), await student.waitFor(pile[1].id)].map(({ stamp }) => stamp);
    expect(finishes).toEqual(finishes.toSorted());
  });

  test('a doubtful page gets the model’s reading, and no questions until the student confirms it', async () => {
    const image = { key: 'page-1.jpg', width: 8, height: 8 };
    const picture = await sharp({ create: { ...image, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer();
    const pages = [{ number: 1, text: 'Tbe wafer cyde', needsReview: true }];
    const reading = { pages, figures: [], pageImages: [{ page: 1, image }], images: { [image.key]: picture } };
    const { student } = await serveWithModel({ transcript: SAMPLE_NOTES }, { reader: { read: async () => reading } });
    const material = await uploaded(student);
    expect(await student.waitFor(material.id)).toMatchObject({ status: 'ready', writing: { state: 'none' } });
    expect(student.latest('notes', material.id).pages).toEqual([{ number: 1, text: SAMPLE_NOTES, needsReview: true }]);
    expect(student.latest('bank', material.id)).toBeUndefined();
    expect((await student.send(`GET /materials/${material.id}/images/${image.key}`)).bytes).toEqual(picture);
    expect((await student.send(`POST /materials/${material.id}/questions`)).code).toBe('needs-review');

    await paste(student, SAMPLE_NOTES, material);
    expect((await student.waitFor(material.id)).writing.state).toBe('done');
  });

  test('an outline comes from the model if there is one, and otherwise from the table', async () => {
    const course = { name: 'First-year chemistry', code: 'CHM135H', university: '' };
    const outlineFrom = async ({ student }) => (await student.send('POST /outlines', course)).body;
    expect(await outlineFrom(await serveWithModel())).toMatchObject({ by: 'model' });
    expect(await outlineFrom(await serve())).toMatchObject({ by: 'table', subject: expect.stringMatching(/chem/i) });
  });
});
