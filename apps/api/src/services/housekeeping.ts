import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Backend } from '../backend';
import { forgetExpired } from '../modules/auth/auth.service';

const HOUR_MS = 60 * 60 * 1000;

async function removeAbandonedUploads(folder: string, ageMs: number): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const found = await stat(path).catch(() => undefined);
    if (found && found.mtimeMs <= Date.now() - ageMs) await rm(path, { recursive: true, force: true });
  }
}

/** Clears away expired codes and sign-ins, and uploads that a killed process left. Returns the way to stop it. */
export async function startHousekeeping(backend: Backend): Promise<() => void> {
  const tidy = (uploadAgeMs: number) =>
    Promise.all([forgetExpired(backend), removeAbandonedUploads(backend.incomingDir, uploadAgeMs)]).catch(
      (error: unknown) => backend.log.warn({ error }, 'Housekeeping failed'),
    );
  await tidy(backend.database.exclusive ? 0 : HOUR_MS);
  const timer = setInterval(() => tidy(HOUR_MS), HOUR_MS);
  return () => clearInterval(timer);
}
