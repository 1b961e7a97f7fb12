import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { Database } from './config/database';
import type { Policy } from './config/policy';
import type { FileStore } from './services/files';
import type { JobQueue } from './services/jobs/queue';
import type { Mailer } from './services/mail';
import type { Model } from './services/model';
import type { Reader } from './services/reading';
import type { StarterWriter } from './services/starter/writer';

/** The parts that routes and jobs work with. */
export type Backend = {
  database: Database;
  files: FileStore;
  /** Where uploads wait while they arrive. */
  incomingDir: string;
  jobs: JobQueue;
  mailer: Mailer;
  reader: Reader;
  starter: StarterWriter;
  model: Model | null;
  secret: KeyObject;
  policy: Policy;
  log: Logger;
};
