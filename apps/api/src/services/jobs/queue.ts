import { EventEmitter } from 'node:events';
import { and, eq, inArray, sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Database, Orm } from '../../config/database';
import type { Policy } from '../../config/policy';
import type { Ledger } from '../ledger';
import { AT_ONCE, jobTable, QUEUES, type JobData, type QueueName } from './job-table';

/** The workers decide when to give up, so that they can tell the student. */
const NO_RETRY_LIMIT = 1_000_000;

const asBossDatabase = (tx: Orm): PgBoss.Db => ({
  executeSql: (text, params) =>
    tx._.session
      .prepareQuery<{ execute: { rows: unknown[] }; all: never; values: never }>(
        { sql: text, params },
        undefined,
        undefined,
        false,
      )
      .execute(),
});

export const jobsOf = (accountId: string, queues: readonly QueueName[]) =>
  and(inArray(jobTable.name, [...queues]), sql`${jobTable.data}->>'accountId' = ${accountId}`);

/** Adds and drops jobs in the same transaction as the rows that they concern. */
export class JobQueue extends EventEmitter<{ added: [QueueName]; dropped: [id: string] }> {
  private constructor(
    readonly boss: PgBoss,
    private readonly policy: Policy,
  ) {
    super();
    this.setMaxListeners(0);
  }

  static async open(database: Database, policy: Policy): Promise<JobQueue> {
    const boss = new PgBoss({ db: database, supervise: false, schedule: false });
    // Two processes that make the queues at once deadlock.
    await database.alone(async () => {
      await boss.start();
      for (const name of QUEUES) await boss.createQueue(name);
    });
    if (database.exclusive) {
      await database.orm.update(jobTable).set({ state: 'retry' }).where(eq(jobTable.state, 'active'));
    }
    return new JobQueue(boss, policy);
  }

  /** An account's second job stands behind everyone's first, its third behind everyone's second, and so on. */
  async add(ledger: Ledger, queue: QueueName, data: Omit<JobData, 'accountId'>, startAfter = AT_ONCE) {
    const { orm, accountId } = ledger;
    const ahead = await orm.$count(jobTable, jobsOf(accountId, [queue]));
    const id = await this.boss.send(
      queue,
      { ...data, accountId },
      {
        db: asBossDatabase(orm),
        priority: 0 - ahead,
        startAfter,
        expireInSeconds: this.policy.leaseSeconds,
        retryLimit: NO_RETRY_LIMIT,
        retryDelay: this.policy.retrySeconds,
        retryBackoff: this.policy.retrySeconds > 0,
      },
    );
    if (id === null) throw new Error('The job was not queued');
    ledger.afterCommit.push(() => this.emit('added', queue));
    return id;
  }

  /** Drops the jobs of these materials, or of all. One that is running stops, and can no longer save anything. */
  async drop(ledger: Ledger, queues: QueueName[], materialIds?: string[]): Promise<void> {
    const ofMaterials = materialIds && inArray(sql`${jobTable.data}->>'materialId'`, materialIds);
    const dropped = await ledger.orm
      .delete(jobTable)
      .where(and(jobsOf(ledger.accountId, queues), ofMaterials))
      .returning({ id: jobTable.id });
    if (dropped.length === 0) return;
    await this.release(ledger, queues);
    ledger.afterCommit.push(() => dropped.forEach(({ id }) => this.emit('dropped', id)));
  }

  /** Ends the wait of the jobs that stepped back for another of the account's. */
  async release({ orm, accountId }: Ledger, queues: QueueName[]): Promise<void> {
    const waiting = and(jobsOf(accountId, queues), eq(jobTable.state, 'created'));
    await orm.update(jobTable).set({ startAfter: AT_ONCE }).where(waiting);
  }
}
