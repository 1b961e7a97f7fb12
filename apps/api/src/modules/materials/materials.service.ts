import { isWrittenFrom } from '@pilfer/shared/bank';
import { LIMITS, type Material, type Processing } from '@pilfer/shared/schemas';
import type { Backend } from '../../backend';
import { fileKey, imageKey, uploadFolder } from '../../services/files';
import { AccountRows, withLedger } from '../../services/ledger';
import { deleted, notFound, Problem } from '../../utils/problem';
import { mergeChanges } from '../sync/sync.service';
import { findIntake } from './materials.intake';
import { queueReading } from './materials.reading';
import { awaitsReview, isWriting, queueModelRun } from './materials.writing';

async function findMaterial(rows: AccountRows, id: string) {
  const material = await rows.get('material', id);
  const intake = await findIntake(rows, id);
  if (material) return { material, upload: intake?.upload };
  throw (await rows.anyDeleted([id, intake?.courseId ?? id])) ? deleted('material') : notFound('material');
}

export function retitle(backend: Backend, accountId: string, id: string, edit: Pick<Material, 'title' | 'stamp'>) {
  return withLedger(backend.database, accountId, async (ledger) => {
    const { material } = await findMaterial(ledger, id);
    await mergeChanges(backend, ledger, [{ table: 'material', row: { ...material, ...edit } }]);
  });
}

export function readAgain(backend: Backend, accountId: string, id: string): Promise<Processing> {
  return withLedger(backend.database, accountId, async (ledger) => {
    const { material, upload } = await findMaterial(ledger, id);
    if (!upload) throw new Problem(409, 'no-files', 'The server has no files for this material. Add it again.');
    const processing = await ledger.get('processing', id);
    return processing?.status === 'extracting' ? processing : queueReading(backend, ledger, material);
  });
}

export function askForQuestions(backend: Backend, accountId: string, id: string): Promise<Processing> {
  return withLedger(backend.database, accountId, async (ledger) => {
    await findMaterial(ledger, id);
    if (!backend.model) throw new Problem(409, 'no-model', 'This server has no model to write more questions with.');
    const processing = await ledger.get('processing', id);
    if (processing && (isWriting(processing) || processing.status === 'extracting')) return processing;
    const notes = await ledger.get('notes', id);
    const bank = await ledger.get('bank', id);
    if (notes && awaitsReview(notes)) throw new Problem(409, 'needs-review', 'Check the text first.');
    if (!notes || !isWrittenFrom(bank, notes)) {
      throw new Problem(409, 'not-ready', 'The server does not have the text of this material yet.');
    }
    if (bank.questions.length >= LIMITS.questionsPerMaterial) {
      throw new Problem(409, 'bank-full', `A material holds up to ${LIMITS.questionsPerMaterial} questions.`);
    }
    return queueModelRun(backend, ledger, notes);
  });
}

export async function fetchOriginal(backend: Backend, accountId: string, id: string, index: number) {
  const { upload } = await findMaterial(new AccountRows(backend.database.orm, accountId), id);
  const file = upload?.files[index];
  if (!upload || !file) throw notFound('file');
  return { ...file, bytes: await backend.files.get(fileKey(uploadFolder(accountId, id, upload.id), index)) };
}

export async function fetchImage(backend: Backend, accountId: string, id: string, key: string): Promise<Uint8Array> {
  const rows = new AccountRows(backend.database.orm, accountId);
  const { upload } = await findMaterial(rows, id);
  const { figures = [], pageImages = [] } = (await rows.get('processing', id)) ?? {};
  if (!upload || ![...figures, ...pageImages].some(({ image }) => image.key === key)) throw notFound('image');
  return backend.files.get(imageKey(uploadFolder(accountId, id, upload.id), key));
}
