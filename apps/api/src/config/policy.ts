import { randomInt } from 'node:crypto';

/** The numbers that the server runs by. Only the stand-in and tests change those that have no setting. */
export const DEFAULT_POLICY = {
  newCode: () => String(randomInt(1_000_000)).padStart(6, '0'),
  codeMinutes: 10,
  codeTries: 5,
  codesPerHour: 6,
  /** For each network address, which a whole campus may share. */
  signInCallsPerMinute: 60,
  /** For each account: uploads, retries, question runs and outlines. */
  heavyCallsPerHour: 300,
  tokenSeconds: 60 * 60,
  signInDays: 365,
  /** How many jobs this process runs at once. */
  readJobs: 2,
  modelJobs: 4,
  /** How long a job stays with a process that has gone silent. */
  leaseSeconds: 30,
  retrySeconds: 2,
};

export type Policy = typeof DEFAULT_POLICY;
