import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { DestinationStream, LevelWithSilent, Logger } from 'pino';
import { createApp } from './app';
import type { Backend } from './backend';
import type { Database } from './config/database';
import { createLogger } from './config/logger';
import { DEFAULT_POLICY, type Policy } from './config/policy';
import { loadSecret } from './config/secret';
import { readJob } from './modules/materials/materials.reading';
import { modelJob } from './modules/materials/materials.writing';
import { folderStore, memoryStore, s3Store, type FileStore, type S3Settings } from './services/files';
import { startHousekeeping } from './services/housekeeping';
import { JobQueue } from './services/jobs/queue';
import { sweepJob } from './services/jobs/sweep';
import { startWorkers } from './services/jobs/workers';
import { smtpMailer, terminalMailer, type SmtpSettings } from './services/mail';
import { createModel, type ModelSettings } from './services/model';
import { createReader } from './services/reading';
import { createStarterWriter } from './services/starter/writer';
import { listen } from './utils/listen';

export type ServerOptions = {
  host?: string;
  /** One port, or several to try in turn. Any free one by default. */
  port?: number | number[];
  /** Holds the rows and files that have no other home. Without it they are kept in memory. */
  dataDir?: string;
  webDir?: string;
  databaseUrl?: string;
  s3?: S3Settings;
  smtp?: SmtpSettings;
  model?: ModelSettings;
  secret?: string;
  trustedProxies?: number;
  logLevel?: LevelWithSilent;
  logTo?: DestinationStream;
  /** Loads the question writer at the start, and not with the first upload. */
  warmStart?: boolean;
  policy?: Partial<Policy>;
  /** Parts to use in place of those that the settings name. Whoever made them closes them. */
  parts?: Partial<Pick<Backend, 'database' | 'files' | 'mailer' | 'reader' | 'starter'>>;
};

export type RunningServer = { url: string; close(): Promise<void> };

type Closer = () => unknown;

async function openDatabase({ databaseUrl, dataDir }: ServerOptions, log: Logger): Promise<Database> {
  if (databaseUrl) return (await import('./config/postgres-database')).openPostgres(databaseUrl, log);
  return (await import('./config/embedded-database')).openEmbeddedDatabase(dataDir && join(dataDir, 'database'));
}

async function openFiles({ s3, dataDir }: ServerOptions): Promise<FileStore> {
  if (s3) return s3Store(s3);
  return dataDir ? folderStore(join(dataDir, 'files')) : memoryStore();
}

async function openBackend(options: ServerOptions, closers: Closer[]): Promise<Backend> {
  const { parts = {}, dataDir } = options;
  const owned = <Part extends { close(): unknown }>(part: Part): Part => {
    closers.push(() => part.close());
    return part;
  };
  const log = createLogger(options.logLevel ?? 'warn', options.logTo);
  const policy = { ...DEFAULT_POLICY, ...options.policy };
  const incomingDir = dataDir ? join(dataDir, 'incoming') : await mkdtemp(join(tmpdir(), 'pilfer-'));
  await mkdir(incomingDir, { recursive: true, mode: 0o700 });
  if (!dataDir) closers.push(() => rm(incomingDir, { recursive: true, force: true }));
  const database = parts.database ?? owned(await openDatabase(options, log));
  return {
    database,
    files: parts.files ?? (await openFiles(options)),
    incomingDir,
    jobs: await JobQueue.open(database, policy),
    mailer: parts.mailer ?? (options.smtp ? smtpMailer(options.smtp) : terminalMailer),
    reader: parts.reader ?? owned(createReader()),
    starter: parts.starter ?? owned(createStarterWriter()),
    model: options.model ? createModel(options.model) : null,
    secret: await loadSecret(database.orm, options.secret),
    policy,
    log,
  };
}

/** Starts the API and its workers in this process. */
export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const closers: Closer[] = [];
  const closeAll = async () => {
    for (const close of closers.reverse()) await close();
  };
  try {
    const backend = await openBackend(options, closers);
    const { readJobs, modelJobs } = backend.policy;
    closers.push(await startHousekeeping(backend));
    closers.push(startWorkers(backend, [readJob(readJobs), modelJob(modelJobs), sweepJob]).stop);
    const http = await listen(createApp(backend, options), options.host ?? '127.0.0.1', [options.port ?? 0].flat());
    closers.push(http.close);
    if (options.warmStart && readJobs > 0) backend.starter.warmUp();
    let closing: Promise<void> | undefined;
    return { url: http.url, close: () => (closing ??= closeAll()) };
  } catch (error) {
    await closeAll();
    throw error;
  }
}
