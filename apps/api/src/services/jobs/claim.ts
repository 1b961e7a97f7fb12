import { and, eq, ne, sql } from 'drizzle-orm';
import type PgBoss from 'pg-boss';
import type { Backend } from '../../backend';
import { withLedger, type Ledger } from '../ledger';
import { jobTable, type JobData, type QueueName } from './job-table';
import { jobsOf } from './queue';

const PROGRESS_MS = 400;

type Work = (ledger: Ledger) => Promise<unknown>;

/** One process's hold on one job. Every write first checks the hold, so a job takes effect once or not at all. */
export class Claim {
  private readonly stopper = new AbortController();
  readonly signal = this.stopper.signal;
  readonly data: JobData;
  readonly materialId: string;
  readonly attempt: number;
  private readonly held;
  private nextProgress?: Work;
  private progressTimer?: NodeJS.Timeout;

  constructor(
    private readonly backend: Backend,
    private readonly queue: QueueName,
    readonly job: PgBoss.JobWithMetadata<JobData>,
  ) {
    this.data = job.data;
    this.materialId = job.data.materialId ?? '';
    this.attempt = job.retryCount + 1;
    this.held = and(
      eq(jobTable.name, queue),
      eq(jobTable.id, job.id),
      eq(jobTable.state, 'active'),
      eq(jobTable.retryCount, job.retryCount),
    );
  }

  stop(): void {
    this.stopper.abort();
    clearTimeout(this.progressTimer);
  }

  /** A signal that also fires after a time limit. */
  within(ms: number): AbortSignal {
    // Node 20 can collect an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), ms).unref();
    this.signal.addEventListener('abort', () => clearTimeout(timer));
    return AbortSignal.any([this.signal, limit.signal]);
  }

  async renew(): Promise<void> {
    const renewed = await this.backend.database.orm
      .update(jobTable)
      .set({ startedOn: sql`now()` })
      .where(this.held)
      .returning({ id: jobTable.id });
    if (renewed.length === 0) this.stop();
  }

  /** Returns whether the job was still held, and so whether `work` ran. */
  save(work: Work): Promise<boolean> {
    return withLedger(this.backend.database, this.data.accountId, async (ledger) => {
      const holds = await ledger.orm.select({ id: jobTable.id }).from(jobTable).where(this.held).for('update');
      if (holds.length > 0) await work(ledger);
      else this.stop();
      return holds.length > 0;
    });
  }

  /** Saves the latest of a run of reports, a few times a second. */
  report(work: Work): void {
    this.nextProgress = work;
    this.progressTimer ??= setTimeout(async () => {
      // A lost report harms nothing: the next one, or the result, takes its place.
      if (this.nextProgress) await this.save(this.nextProgress).catch(() => {});
      this.progressTimer = undefined;
    }, PROGRESS_MS);
  }

  /** Saves the result and ends the job, as one. */
  async finish(work: Work): Promise<void> {
    await this.save(async (ledger) => {
      await ledger.orm.delete(jobTable).where(this.held);
      await this.backend.jobs.release(ledger, [this.queue]);
      await work(ledger);
    });
  }

  /** Steps back while the account has another job running, so that no account fills every place. */
  async takeTurn(): Promise<boolean> {
    let mayRun = false;
    await this.save(async ({ orm, accountId }) => {
      const others = and(jobsOf(accountId, [this.queue]), ne(jobTable.id, this.job.id));
      mayRun = (await orm.$count(jobTable, and(others, eq(jobTable.state, 'active')))) === 0;
      if (mayRun) return;
      const startAfter = sql`now() + ${this.backend.policy.leaseSeconds} * interval '1 second'`;
      await orm.update(jobTable).set({ state: 'created', startedOn: null, startAfter }).where(this.held);
      await orm
        .update(jobTable)
        .set({ startAfter })
        .where(and(others, eq(jobTable.state, 'created')));
    });
    return mayRun;
  }

  /** Hands the job back without using up an attempt. */
  async handBack(): Promise<void> {
    await this.backend.database.orm.update(jobTable).set({ state: 'created', startedOn: null }).where(this.held);
  }

  async retryLater(): Promise<void> {
    await this.renew();
    if (!this.signal.aborted) await this.backend.jobs.boss.fail(this.queue, this.job.id);
  }
}
