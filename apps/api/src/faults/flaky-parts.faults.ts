import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '@pilfer/shared/basics';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SAMPLE_NOTES, startStandInModel } from '../services/model/testing';
import { inlineWriter, plainReader, textFile } from '../testing/plain-reader';
import { aCourse, aMaterial, aSession, pasted } from '../testing/rows';
import { shareDatabase } from '../testing/servers';
import { eventually, Student } from '../testing/student';

const BATCHES = 20;
const RUNS_AT_ONCE = 25;
const FAULT_RATE = 0.08;
const SHORT_NOTES = SAMPLE_NOTES.split('\n\n').slice(0, 4).join('\n\n');

const { database, files, start } = shareDatabase();
let weather = seededRandom(0);
let stormy = false;
let injected = 0;
const strikes = () => stormy && weather() < FAULT_RATE && ++injected;

/** Fails before the step, or after it has taken effect, as a lost connection does. */
const flaky =
  (step) =>
  async (...given) => {
    if (strikes()) throw new Error('Failed before');
    const result = await step(...given);
    if (strikes()) throw new Error('Failed after');
    return result;
  };

let server, model;
beforeAll(async () => {
  model = await startStandInModel({ before: () => strikes() && model.options.next.push('hang-up') });
  const real = database();
  server = await start({
    model: { url: model.url, name: model.name, backoffMs: 1, parallel: 4 },
    policy: { leaseSeconds: 3, retrySeconds: 0, readJobs: 4 },
    parts: {
      database: { ...real, transaction: flaky((work) => real.transaction(flaky(work))) },
      files: { put: flaky(files.put), get: flaky(files.get), removeFolder: flaky(files.removeFolder) },
      reader: plainReader(flaky(() => {})),
      starter: inlineWriter,
    },
  });
});
afterAll(() => server.close().then(model.close));

/** Sends until it is acknowledged, through a network that loses, doubles and delays. */
async function deliver(random, request) {
  for (let tries = 0; tries < 100; tries++) {
    const copies = Array.from({ length: random() < 0.2 ? 2 : 1 }, () => sleep(random() * 30).then(request));
    const [reply] = await Promise.all(copies);
    if (reply.status < 300 && random() > 0.2) return;
    if (reply.status >= 300) expect(reply.status).toBe(500);
  }
  throw new Error('Never acknowledged');
}

async function live(student, seed) {
  const random = seededRandom(seed);
  const course = aCourse();
  const [kept, doomed, typed] = ['pdf', 'pdf', 'text'].map((kind) => aMaterial({ courseId: course.id, kind }));
  const session = aSession(course.id);
  const push = (...changes) => deliver(random, () => student.send('POST /sync', { changes }));
  const upload = (material) => deliver(random, () => student.upload(material, textFile(SHORT_NOTES)));
  await Promise.all([
    push({ table: 'course', row: course }, { table: 'session', row: session }),
    upload(kept),
    upload(doomed).then(() => deliver(random, () => student.send(`DELETE /materials/${doomed.id}`))),
    random() < 0.3 && push(...(await pasted(typed, SHORT_NOTES))).then(() => student.waitFor(typed.id)),
  ]);
  await student.waitFor(kept.id);
  return { student, course, kept, doomed, session };
}

async function check({ student, course, kept, doomed, session }) {
  if (student.latest('processing', kept.id).status === 'failed') await student.send(`POST /materials/${kept.id}/retry`);
  expect((await student.waitFor(kept.id)).status).toBe('ready');
  expect(student.versions('notes', kept.id)).toHaveLength(1);
  expect(student.latest('bank', kept.id).revision).toBeLessThanOrEqual(2);

  const phone = student.newPhone();
  await phone.pull();
  expect([phone.latest('course', course.id), phone.latest('session', session.id)]).toEqual([course, session]);
  expect(phone.latest('material', kept.id)).toEqual(kept);
  expect(phone.latest('bank', kept.id).questions.length).toBeGreaterThan(0);
  expect((await phone.send(`GET /materials/${kept.id}/files/0`)).bytes.toString()).toBe(SHORT_NOTES);
  expect(phone.seen.filter(({ row }) => row.id === doomed.id).map(({ table }) => table)).toEqual(['deletion']);
}

test.each(Array.from({ length: BATCHES }, (_, batch) => batch))(
  `${RUNS_AT_ONCE} students lose and double nothing while the database, files, reader, model and network fail (seed %i)`,
  async (batch) => {
    const students = await Promise.all(Array.from({ length: RUNS_AT_ONCE }, () => Student.signIn(server.url)));
    [weather, stormy, injected] = [seededRandom(batch), true, 0];
    const runs = await Promise.all(students.map((student, run) => live(student, `${batch} ${run}`))).finally(
      () => (stormy = false),
    );
    expect(injected).toBeGreaterThan(RUNS_AT_ONCE);
    await Promise.all(runs.map(check));
    await eventually(async () => (await database().executeSql('select from pgboss.job')).rows.length === 0, 'the jobs');
    expect(files.keys().filter((key) => runs.some(({ doomed }) => key.includes(doomed.id)))).toEqual([]);
  },
  180_000,
);
