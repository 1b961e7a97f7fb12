import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '@pilfer/shared/basics';
import { expect, onTestFinished, test } from 'vitest';
import { startStandInModel } from '../services/model/testing';
import { textPdf } from '../services/reading/testing';
import { queryOnce, TEST_DATABASE_URL } from '../testing/database';
import { aMaterial, aSession, CELL_NOTES } from '../testing/rows';
import { spawnServer } from '../testing/server-process';
import { freshPlaces } from '../testing/servers';
import { eventually, send } from '../testing/student';

const LONG_MS = 400_000;
const pdf = { bytes: textPdf([CELL_NOTES]) };

async function freshSettings() {
  const { dataDir, databaseUrl } = await freshPlaces();
  return { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
}

async function serve(settings) {
  const server = await spawnServer(settings);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Pushes sessions until the server dies, and returns those that it acknowledged. */
async function keepAnswering(student) {
  const acknowledged = [];
  try {
    for (;;) {
      const row = aSession(crypto.randomUUID());
      await student.push({ table: 'session', row });
      acknowledged.push(row);
    }
  } catch {
    return acknowledged;
  }
}

function beginUpload({ url, grant }) {
  const headers = { authorization: `Bearer ${grant.token}`, 'content-type': 'multipart/form-data; boundary=b' };
  const upload = request(`${url}/materials`, { method: 'POST', headers }).on('error', () => {});
  upload.write(`--b\r\ncontent-disposition: form-data; name="files"; filename="a.pdf"\r\n\r\n${'x'.repeat(99_999)}`);
  return upload;
}

test(
  'killed during upload, reading and writing, it loses nothing acknowledged and finishes each job once',
  async () => {
    const random = seededRandom('kills');
    const model = await startStandInModel();
    onTestFinished(model.close);
    const settings = { ...(await freshSettings()), MODEL_URL: model.url, MODEL_NAME: model.name };
    const incoming = () => readdirSync(join(settings.DATA_DIR, 'incoming'));
    const moments = {
      upload: (student) => beginUpload(student) && eventually(() => incoming().length, 'the upload'),
      reading: () => sleep(random() * 400),
      writing: (student, { id }) => student.waitFor(id, ({ writing }) => writing.state === 'running'),
    };
    const [materials, sessions] = [[], []];
    let server = await serve(settings);
    const student = await server.signIn();
    model.options.always = 'silence';

    for (const moment of ['writing', 'reading', 'upload', 'reading']) {
      const answering = keepAnswering(student);
      materials.push(aMaterial());
      expect((await student.upload(materials.at(-1), pdf)).status).toBe(200);
      await moments[moment](student, materials.at(-1));
      await server.stop('SIGKILL');
      sessions.push(...(await answering));
      model.options.always = undefined;
      server = await serve(settings);
      student.url = server.url;
    }

    for (const { id } of materials) {
      expect(await student.waitFor(id)).toMatchObject({ status: 'ready', writing: { state: 'done' } });
      expect([student.versions('notes', id).length, student.latest('bank', id).revision]).toEqual([1, 2]);
    }
    expect(sessions.length).toBeGreaterThan(4);
    expect(sessions.map(({ id }) => student.latest('session', id))).toEqual(sessions);
    if (!settings.DATABASE_URL) expect(incoming()).toEqual([]);
  },
  LONG_MS,
);

test(
  'an upload that the phone abandons leaves nothing behind',
  async () => {
    const settings = await freshSettings();
    const server = await serve(settings);
    const incoming = () => readdirSync(join(settings.DATA_DIR, 'incoming'), { recursive: true });
    const student = await server.signIn();
    const upload = beginUpload(student);
    await eventually(() => incoming().length > 1, 'the upload');
    upload.destroy();
    await eventually(() => incoming().length === 0, 'the clean-up', 10);
    expect(await student.pull()).toEqual([]);
    expect(await server.stop()).toBe(0);
  },
  LONG_MS,
);

test.skipIf(TEST_DATABASE_URL)(
  'a second process on the same folder is refused, and the first carries on',
  async () => {
    const settings = await freshSettings();
    const first = await serve(settings);
    await expect(serve(settings)).rejects.toThrow('Another Pilfer server is using');
    expect((await send(first.url, 'GET /health')).status).toBe(200);
  },
  LONG_MS,
);

test.runIf(TEST_DATABASE_URL)(
  'with PostgreSQL away it refuses without signing anyone out, then carries on',
  async () => {
    const settings = await freshSettings();
    const name = new URL(settings.DATABASE_URL).pathname.slice(1);
    const allow = (allowed) => queryOnce(TEST_DATABASE_URL, `alter database ${name} allow_connections ${allowed}`);
    const student = await (await serve(settings)).signIn();
    const material = aMaterial();
    const answering = Promise.all([1, 2, 3].map(() => keepAnswering(student)));
    await student.upload(material, pdf);

    await allow(false);
    await queryOnce(
      TEST_DATABASE_URL,
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
    const sessions = (await answering).flat();
    await sleep(7000);
    const refresh = () => send(student.url, 'POST /auth/refresh', student.grant);
    const replies = [await student.send('GET /sync'), await student.send('GET /health'), await refresh()];
    expect(replies.map(({ status }) => status)).toEqual([500, 500, 500]);

    await allow(true);
    expect((await refresh()).status).toBe(200);
    expect((await student.waitFor(material.id)).status).toBe('ready');
    expect(sessions.map(({ id }) => student.latest('session', id))).toEqual(sessions);
  },
  LONG_MS,
);

test.runIf(TEST_DATABASE_URL)(
  'two processes start together and share the jobs, with none lost or done twice',
  async () => {
    const settings = await freshSettings();
    const servers = await Promise.all([serve(settings), serve(settings)]);
    const students = await Promise.all([0, 1, 0, 1, 0, 1].map((at) => servers[at].signIn()));
    await Promise.all(
      students.map(async (student, at) => {
        const materials = Array.from({ length: 5 }, () => aMaterial());
        for (const material of materials) await student.upload(material, pdf);
        student.url = servers[(at + 1) % 2].url;
        for (const { id } of materials) {
          expect((await student.waitFor(id)).status).toBe('ready');
          expect(student.versions('notes', id)).toHaveLength(1);
        }
      }),
    );
  },
  LONG_MS,
);
