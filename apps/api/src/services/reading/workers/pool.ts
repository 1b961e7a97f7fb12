import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { RefusedFile, refusals } from '../refusal';
import type { Reply, Tasks } from './reading.worker';

/** No single page, and no PDF's text, needs this long. */
const TASK_LIMIT_MS = 90_000;
/** WebAssembly memory never shrinks, so a process that has grown past this is replaced. */
const KEEP_BELOW_BYTES = 420 * 2 ** 20;
const MEMORY_CAPS = ['--max-old-space-size=512', '--wasm-max-mem-pages=12288'];

// Processes, not threads: only a process can be killed inside native code, or crash alone.
function startWorker(): ChildProcess {
  const extension = extname(fileURLToPath(import.meta.url));
  const loader =
    extension === '.ts' ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href] : [];
  return fork(fileURLToPath(new URL(`reading.worker${extension}`, import.meta.url)), {
    execArgv: [...loader, ...MEMORY_CAPS],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    // glibc otherwise keeps an arena of freed image buffers for each thread.
    env: { ...process.env, MALLOC_ARENA_MAX: '2' },
  });
}

const isAlive = (worker: ChildProcess) => worker.exitCode === null && worker.signalCode === null;

/** Warm worker processes. Reads take turns, so a short one never waits for the whole of a long one. */
export class WorkerPool {
  private readonly workers = new Set<ChildProcess>();
  private readonly idle: ChildProcess[] = [];
  /** Each read is known by its signal. */
  private readonly waiting: { read: AbortSignal; begin(): void }[] = [];
  private readonly running: AbortSignal[] = [];

  constructor(private readonly size: number) {}

  async run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    read: AbortSignal,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    await this.turnFor(read);
    try {
      read.throwIfAborted();
      const reply = await this.ask({ name, input }, read);
      if ('refusal' in reply) throw new RefusedFile(reply.refusal);
      if ('fault' in reply) throw new Error(`Reading failed: ${reply.fault}`);
      return reply.result as Awaited<ReturnType<Tasks[Name]>>;
    } finally {
      this.running.splice(this.running.indexOf(read), 1);
      this.admit();
    }
  }

  async close(): Promise<void> {
    await Promise.all(
      [...this.workers].filter(isAlive).map((worker) => {
        worker.ref();
        worker.kill('SIGKILL');
        return once(worker, 'exit');
      }),
    );
  }

  private turnFor(read: AbortSignal): Promise<void> {
    return new Promise((begin) => {
      this.waiting.push({ read, begin });
      this.admit();
    });
  }

  private admit(): void {
    const load = (read: AbortSignal) => (read.aborted ? -1 : this.running.filter((other) => other === read).length);
    while (this.running.length < this.size && this.waiting.length) {
      const next = this.waiting.reduce((best, entry) => (load(entry.read) < load(best.read) ? entry : best));
      // The rest of this read goes to the back, so that reads also alternate on a single worker.
      const rest = this.waiting.splice(0).filter((entry) => entry !== next);
      this.waiting.push(...rest.sort((a, b) => Number(a.read === next.read) - Number(b.read === next.read)));
      this.running.push(next.read);
      next.begin();
    }
  }

  private take(): ChildProcess {
    const warm = this.idle.pop();
    if (warm) return warm.connected ? warm : this.take();
    const worker = startWorker();
    this.workers.add(worker);
    worker.on('error', () => worker.kill('SIGKILL')).once('exit', () => this.workers.delete(worker));
    // The timer of a running task keeps the program alive; an idle worker must not.
    worker.unref();
    worker.channel?.unref();
    return worker;
  }

  private async ask(request: object, read: AbortSignal): Promise<Reply> {
    const worker = this.take();
    const { promise, release } = replyOf(worker, read);
    try {
      worker.send(request);
      const reply = await promise;
      if ('fault' in reply || reply.rss > KEEP_BELOW_BYTES) worker.kill('SIGKILL');
      else this.idle.push(worker);
      return reply;
    } catch (error) {
      worker.kill('SIGKILL');
      throw error;
    } finally {
      release();
    }
  }
}

function replyOf(worker: ChildProcess, read: AbortSignal) {
  let release = () => {};
  const promise = new Promise<Reply>((resolve, reject) => {
    const giveUp = () => reject(refusals.tooComplex());
    // Only a crash is the file's doing. A worker that was stopped, or could not start, leaves the read worth retrying.
    const exit = (code: number | null, signal: string | null) =>
      code === 1 || signal === 'SIGINT' || signal === 'SIGTERM'
        ? reject(new Error(`A reading worker ended with ${signal ?? 'an error'}.`))
        : giveUp();
    const abort = () => reject(read.reason);
    const timer = setTimeout(giveUp, TASK_LIMIT_MS);
    worker.once('message', resolve).once('exit', exit).once('error', reject);
    read.addEventListener('abort', abort);
    release = () => {
      clearTimeout(timer);
      worker.off('message', resolve).off('exit', exit).off('error', reject);
      read.removeEventListener('abort', abort);
    };
  });
  return { promise, release };
}
