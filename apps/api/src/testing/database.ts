import pg from 'pg';
import type { Database } from '../config/database';
import { openEmbeddedDatabase } from '../config/embedded-database';
import { createLogger } from '../config/logger';
import { openPostgres } from '../config/postgres-database';

/** A PostgreSQL server on which the tests may make and drop databases. Without it they run on PGlite. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

export async function queryOnce(connectionString: string | undefined, text: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(text).finally(() => client.end());
}

export async function freshPostgres(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `pilfer_test_${crypto.randomUUID().replaceAll('-', '')}`;
  await queryOnce(TEST_DATABASE_URL, `create database ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL!), { pathname: name }).href;
  return { url, drop: async () => void (await queryOnce(TEST_DATABASE_URL, `drop database ${name} with (force)`)) };
}

export async function openTestDatabase(): Promise<Database> {
  if (!TEST_DATABASE_URL) return openEmbeddedDatabase();
  const { url, drop } = await freshPostgres();
  const database = await openPostgres(url, createLogger('silent'));
  return { ...database, close: () => database.close().then(drop) };
}

/** Every row of every table, the job queue's included, as text. */
export async function everythingIn(database: Database): Promise<string> {
  const tables = await database.executeSql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const selects = (tables.rows as { name: string }[]).map(({ name }) => `select t::text from ${name} t`);
  return JSON.stringify((await database.executeSql(selects.join(' union all '))).rows);
}
