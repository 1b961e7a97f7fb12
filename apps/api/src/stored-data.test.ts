import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from './server';
import { folderStore } from './services/files';
import { STAND_IN_POLICY } from './stand-in';
import { queryOnce } from './testing/database';
import { inlineWriter } from './testing/plain-reader';
import { freshPlaces } from './testing/servers';
import { Student } from './testing/student';

const FIXTURES = join(import.meta.dirname, '../fixtures');

/** A data folder, and with TEST_DATABASE_URL a database, that can be changed while no server runs. */
async function freshStorage() {
  const { dataDir, databaseUrl } = await freshPlaces();
  return {
    files: folderStore(join(dataDir, 'files')),
    async runSql(text) {
      if (databaseUrl) return queryOnce(databaseUrl, text);
      const lite = await PGlite.create(join(dataDir, 'database'));
      await lite.exec(text).finally(() => lite.close());
    },
    async start(policy) {
      const server = await startServer({
        dataDir,
        databaseUrl,
        policy: { ...STAND_IN_POLICY, ...policy },
        parts: { mailer: async () => {}, starter: inlineWriter },
      });
      onTestFinished(server.close);
      return server;
    },
  };
}

test.each(readdirSync(FIXTURES))(
  'data written by version %s opens whole, and newer data is refused',
  async (version) => {
    const read = (name) => readFileSync(join(FIXTURES, version, name), 'utf8');
    const storage = await freshStorage();
    await storage.runSql(read('database.sql'));
    const files = Object.entries(JSON.parse(read('files.json'))).map(([key, text]) => [
      key,
      Buffer.from(text, 'base64'),
    ]);
    for (const [key, bytes] of files) await storage.files.put(key, bytes);

    const idle = await storage.start({ readJobs: 0 });
    const student = await Student.signIn(idle.url, 'student@example.org');
    const changes = await student.pull();
    expect(changes).toEqual(JSON.parse(read('pulled.json')));
    expect(new Set(changes.map(({ table }) => table)).size).toBe(8);
    for (const [key, bytes] of files) {
      const [, materialId, , ...rest] = key.split('/');
      const path = rest.join('/').replace('file-', 'files/');
      const reply = await student.send(`GET /materials/${materialId}/${path}`);
      expect([reply.status, reply.bytes], key).toEqual([200, bytes]);
    }
    await idle.close();

    // The token and the cursor outlive the restart, and the stored job runs.
    const working = await storage.start();
    student.url = working.url;
    const waiting = changes.find(({ row }) => row.status === 'extracting').row;
    expect((await student.waitFor(waiting.id)).status).toBe('ready');
    expect(student.seen.slice(changes.length).every(({ row }) => row.id === waiting.id)).toBe(true);
    await working.close();

    await storage.runSql(
      `insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 99999999999999)`,
    );
    await expect(storage.start()).rejects.toThrow('newer version');
  },
);
