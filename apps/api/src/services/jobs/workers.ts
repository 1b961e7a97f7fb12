import { EventEmitter, once } from 'node:events';
import type { Backend } from '../../backend';
import { Claim } from './claim';
import type { JobData, QueueName } from './job-table';

export type JobKind = {
  queue: QueueName;
  /** How many run at once in this process. */
  places: number;
  run(backend: Backend, claim: Claim): Promise<void>;
  /** Ends a job that keeps failing, in a state that the student can retry from. Without it, tries never end. */
  giveUp?(backend: Backend, claim: Claim, error: unknown): Promise<void>;
};

const POLL_MS = 1000;
const ATTEMPTS_AFTER_ERRORS = 3;
/** A job that the process dies under throws nothing, and may be the cause. */
const ATTEMPTS_IN_ALL = 6;

async function attempt(backend: Backend, kind: JobKind, claim: Claim): Promise<void> {
  if (kind.giveUp && claim.attempt > ATTEMPTS_IN_ALL) return kind.giveUp(backend, claim, undefined);
  try {
    await kind.run(backend, claim);
  } catch (error) {
    if (claim.signal.aborted) return;
    backend.log.warn({ error, queue: kind.queue, attempt: claim.attempt }, 'A job failed');
    if (kind.giveUp && claim.attempt >= ATTEMPTS_AFTER_ERRORS) await kind.giveUp(backend, claim, error);
    else await claim.retryLater();
  }
}

/** Takes jobs from the queues until `stop`, which hands the unfinished ones back. */
export function startWorkers(backend: Backend, kinds: JobKind[]): { stop(): Promise<void> } {
  const { jobs, log, policy } = backend;
  const running = new Set<Claim>();
  const alarm = new EventEmitter().setMaxListeners(0);
  const wakeAll = () => kinds.forEach(({ queue }) => alarm.emit(queue));
  const note = (error: unknown) => log.error({ error }, 'The job queue could not be reached');
  let stopping = false;

  async function runNext(kind: JobKind): Promise<boolean> {
    const [job] = await jobs.boss.fetch<JobData>(kind.queue, { includeMetadata: true });
    if (!job) return false;
    const claim = new Claim(backend, kind.queue, job);
    running.add(claim);
    try {
      if (!stopping) await attempt(backend, kind, claim);
      if (stopping) await claim.handBack();
    } catch (error) {
      // The job's lease runs out, and it is tried again.
      note(error);
    }
    claim.stop();
    running.delete(claim);
    return true;
  }

  async function work(kind: JobKind): Promise<void> {
    while (!stopping) {
      const woken = once(alarm, kind.queue);
      if (!(await runNext(kind))) await woken;
    }
  }

  jobs.on('added', (queue) => alarm.emit(queue));
  jobs.on('dropped', (id) => running.forEach((claim) => claim.job.id === id && claim.stop()));
  const poll = setInterval(wakeAll, POLL_MS);
  const heartbeat = setInterval(
    () =>
      Promise.all([...running].map((claim) => claim.renew()))
        .then(() => jobs.boss.expire())
        .catch(note),
    (policy.leaseSeconds * 1000) / 5,
  );
  const loops = kinds.flatMap((kind) => Array.from({ length: kind.places }, () => work(kind)));

  return {
    async stop() {
      stopping = true;
      clearInterval(poll);
      clearInterval(heartbeat);
      running.forEach((claim) => claim.stop());
      wakeAll();
      await Promise.all(loops);
    },
  };
}
