import type { Backend } from '../../backend';
import type { Ledger } from '../ledger';
import type { JobKind } from './workers';

async function sweep({ files, jobs }: Backend, jobId: string, folders: string[]): Promise<void> {
  for (const folder of folders) await files.removeFolder(folder);
  await jobs.boss.deleteJob('sweep', jobId);
}

/** Removes stored files as soon as the transaction commits. A job sees to it if that fails or the process dies. */
export async function removeFoldersAfter(backend: Backend, ledger: Ledger, folders: string[]): Promise<void> {
  if (folders.length === 0) return;
  const later = new Date(Date.now() + backend.policy.leaseSeconds * 1000);
  const jobId = await backend.jobs.add(ledger, 'sweep', { folders }, later);
  ledger.afterCommit.push(() =>
    sweep(backend, jobId, folders).catch((error: unknown) => backend.log.warn({ error }, 'Files are left to remove')),
  );
}

export const sweepJob: JobKind = {
  queue: 'sweep',
  places: 1,
  run: (backend, { job, data }) => sweep(backend, job.id, data.folders ?? []),
};
