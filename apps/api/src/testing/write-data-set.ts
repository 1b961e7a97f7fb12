// Writes apps/api/fixtures/<version>/, once for each release that changes a stored format. Needs pg_dump.
// TEST_DATABASE_URL=... node --import tsx apps/api/src/testing/write-data-set.ts
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { topicIdOf } from '@pilfer/shared/bank';
import sharp from 'sharp';
import { version } from '../../package.json';
import { startServer, type ServerOptions } from '../server';
import { memoryStore } from '../services/files';
import { SAMPLE_NOTES, startStandInModel } from '../services/model/testing';
import type { Reader } from '../services/reading';
import { textPdf } from '../services/reading/testing';
import { STAND_IN_POLICY } from '../stand-in';
import { freshPostgres } from './database';
import { aCourse, aMaterial, aSession, CELL_NOTES, deletionOf, newStamp, pasted } from './rows';
import { Student } from './student';

const { url: databaseUrl, drop } = await freshPostgres();
const files = memoryStore();
const model = await startStandInModel();
const course = aCourse({ examDate: '2026-12-14' });
const courseId = course.id;
const pdf = { name: 'Zellen – 細胞.pdf', bytes: textPdf([CELL_NOTES]) };
const image = { key: 'page-1.jpg', width: 8, height: 8 };
const jpeg = await sharp({ create: { ...image, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

const doubtfulReader: Reader = {
  read: async () => ({
    pages: [{ number: 1, text: 'Tbe anirnal cell', needsReview: true }],
    figures: [{ page: 1, image, labels: [{ text: 'Nucleus', box: { x: 0, y: 0, width: 0.5, height: 0.1 } }] }],
    pageImages: [{ page: 1, image }],
    images: { [image.key]: jpeg },
    needsReview: true,
  }),
  close: async () => {},
};

async function onServer<Result>({ policy, parts, ...options }: ServerOptions, use: (ada: Student) => Promise<Result>) {
  const server = await startServer({
    ...options,
    databaseUrl,
    secret: 'kept out of the data set',
    policy: { ...STAND_IN_POLICY, ...policy },
    parts: { files, mailer: async () => {}, ...parts },
  });
  return use(await Student.signIn(server.url, 'student@example.org')).finally(server.close);
}

const add = async (student: Student, material: ReturnType<typeof aMaterial>, file: Parameters<Student['upload']>[1]) =>
  student.upload(material, file).then(() => student.waitFor(material.id));

await onServer({ model: { url: model.url, name: model.name } }, async (student) => {
  const typed = aMaterial({ courseId, kind: 'text', title: 'The water cycle' });
  const topic = { id: topicIdOf(courseId, 'Genes'), courseId, title: 'Genetics', firstTitle: 'Genes', order: 1 };
  await student.push(
    { table: 'course', row: course },
    { table: 'topic', row: { ...topic, stamp: newStamp() } },
    { table: 'session', row: aSession(courseId) },
    deletionOf('material', crypto.randomUUID()),
    ...(await pasted(typed, SAMPLE_NOTES.split('\n\n').slice(0, 4).join('\n\n'))),
  );
  await student.waitFor(typed.id);
  await add(student, aMaterial({ courseId, title: 'Empty' }), { bytes: Buffer.alloc(0) });
});
await onServer({ parts: { reader: doubtfulReader } }, (student) =>
  add(student, aMaterial({ courseId, kind: 'photo', title: 'Handwritten' }), {
    name: 'page.jpg',
    type: 'image/jpeg',
    bytes: jpeg,
  }),
);
const changes = await onServer({ policy: { readJobs: 0 } }, async (student) => {
  await student.upload(aMaterial({ courseId, title: 'Waiting to be read' }), pdf);
  return student.pull();
});

const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', databaseUrl], { encoding: 'utf8' });
const encoded = await Promise.all(
  files.keys().map(async (key) => [key, Buffer.from(await files.get(key)).toString('base64')]),
);
const folder = new URL(`../../fixtures/${version}/`, import.meta.url);
mkdirSync(folder, { recursive: true });
writeFileSync(
  new URL('database.sql', folder),
  dump.replace(/^(--.*|\\.*|SET .*|SELECT pg_catalog.set_config.*|)\n/gm, ''),
);
writeFileSync(new URL('files.json', folder), `${JSON.stringify(Object.fromEntries(encoded), null, 2)}\n`);
writeFileSync(new URL('pulled.json', folder), `[\n${changes.map((change) => JSON.stringify(change)).join(',\n')}\n]\n`);
await Promise.all([model.close(), drop()]);
