import { readFile } from 'node:fs/promises';
import type { Processing } from '@pilfer/shared/schemas';
import type { Backend } from '../../backend';
import { fileKey, uploadFolder } from '../../services/files';
import { removeFoldersAfter } from '../../services/jobs/sweep';
import { withLedger, type Ledger } from '../../services/ledger';
import { deleted, Problem } from '../../utils/problem';
import { findIntake, saveIntake } from './materials.intake';
import { queueReading } from './materials.reading';
import type { Arrival } from './materials.receive';

/** Answers an upload whose files the server already holds, and reads them again if that failed before. */
async function answerRepeat(backend: Backend, ledger: Ledger, { material, digest }: Arrival) {
  if (await ledger.anyDeleted([material.id, material.courseId])) throw deleted('material');
  if ((await findIntake(ledger, material.id))?.upload?.digest !== digest) return undefined;
  await ledger.merge([{ table: 'material', row: material }]);
  const processing = await ledger.get('processing', material.id);
  return processing?.status === 'failed' ? queueReading(backend, ledger, material) : processing;
}

async function adoptUpload(backend: Backend, ledger: Ledger, arrival: Arrival, id: string): Promise<Processing> {
  const { material, digest } = arrival;
  const discard = (uploadId: string) =>
    removeFoldersAfter(backend, ledger, [uploadFolder(ledger.accountId, material.id, uploadId)]);
  const repeat = await answerRepeat(backend, ledger, arrival);
  if (repeat) return discard(id).then(() => repeat);

  const earlier = (await findIntake(ledger, material.id))?.upload;
  if (earlier) await discard(earlier.id);
  const files = arrival.files.map(({ name, type }) => ({ name, type }));
  await saveIntake(ledger, material, { upload: { id, digest, files } });
  await ledger.merge([{ table: 'material', row: material }]);
  return queueReading(backend, ledger, material);
}

/** The files are stored before the reply. Other files under the same id are a retake, and replace the first. */
export async function storeUpload(backend: Backend, accountId: string, arrival: Arrival): Promise<Processing> {
  const { database, files } = backend;
  const repeat = await withLedger(database, accountId, async (ledger) => {
    const answer = await answerRepeat(backend, ledger, arrival);
    // Noted before any file is stored, so that a deletion finds the files even if the process dies below.
    if (!answer) await saveIntake(ledger, arrival.material);
    return answer;
  });
  if (repeat) return repeat;

  const uploadId = crypto.randomUUID();
  const folder = uploadFolder(accountId, arrival.material.id, uploadId);
  let stored = 0;
  try {
    for (const { path } of arrival.files) {
      await files.put(fileKey(folder, stored), await readFile(path));
      stored += 1;
    }
    return await withLedger(database, accountId, (ledger) => adoptUpload(backend, ledger, arrival, uploadId));
  } catch (error) {
    // A commit that reports a fault may still have gone through, and then the files must stay.
    if (stored < arrival.files.length || error instanceof Problem) await files.removeFolder(folder);
    throw error;
  }
}
