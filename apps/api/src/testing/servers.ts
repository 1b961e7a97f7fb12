import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import type { Database } from '../config/database';
import { startServer, type ServerOptions } from '../server';
import { memoryStore } from '../services/files';
import { STAND_IN_POLICY } from '../stand-in';
import { freshPostgres, openTestDatabase, TEST_DATABASE_URL } from './database';

/** Gives a test file one database, which is slow to open, and starts servers on it, which is quick. */
export function shareDatabase() {
  let database: Database;
  beforeAll(async () => void (database = await openTestDatabase()));
  afterAll(() => database.close());
  const files = memoryStore();

  const start = ({ policy, parts, ...options }: ServerOptions = {}) =>
    startServer({
      logLevel: 'silent',
      ...options,
      policy: { ...STAND_IN_POLICY, ...policy },
      parts: { database, files, mailer: async () => {}, ...parts },
    });

  return {
    database: () => database,
    files,
    start,
    /** A server that stops when the test ends. */
    async startForTest(options?: ServerOptions) {
      const server = await start(options);
      onTestFinished(server.close);
      return server;
    },
  };
}

/** A data folder for one test, and with TEST_DATABASE_URL a database. */
export async function freshPlaces(): Promise<{ dataDir: string; databaseUrl?: string }> {
  const dataDir = mkdtempSync(join(tmpdir(), 'pilfer-data-'));
  const postgres = TEST_DATABASE_URL ? await freshPostgres() : undefined;
  onTestFinished(async () => {
    rmSync(dataDir, { recursive: true });
    await postgres?.drop();
  });
  return { dataDir, databaseUrl: postgres?.url };
}
