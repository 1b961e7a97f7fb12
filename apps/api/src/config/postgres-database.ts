import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartFailure } from '../utils/problem';
import { MIGRATIONS, migrated, type Database } from './database';

async function alone(pool: pg.Pool, setUp: () => Promise<void>): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new StartFailure(`The database at DATABASE_URL could not be opened: ${String(error)}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('pilfer set-up'))`);
    await setUp();
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A lost connection that nobody listens for ends the process, whether it was idle or in use.
  pool.on('connect', (client) => client.on('error', (error) => log.warn({ error }, 'A database connection was lost')));
  pool.on('error', () => {});
  const orm = drizzle(pool);
  const database: Database = {
    orm,
    exclusive: false,
    alone: (setUp) => alone(pool, setUp),
    // Given the pool, Drizzle never hands back a connection whose BEGIN failed.
    transaction: async (work) => {
      const client = await pool.connect();
      return drizzle(client)
        .transaction(work)
        .finally(() => client.release());
    },
    executeSql: (text, values) => pool.query(text, values),
    close: () => pool.end(),
  };
  return migrated(database, () => migrate(orm, MIGRATIONS));
}
