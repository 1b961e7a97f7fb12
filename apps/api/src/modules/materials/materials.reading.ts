import { isWrittenFrom, placeDrafts } from '@pilfer/shared/bank';
import type { NotePage, Notes, Processing, Refusal } from '@pilfer/shared/schemas';
import type { Backend } from '../../backend';
import type { Upload } from '../../models/intake.model';
import { fileKey, imageKey, uploadFolder } from '../../services/files';
import type { Claim } from '../../services/jobs/claim';
import type { JobKind } from '../../services/jobs/workers';
import { AccountRows, serverStamp, type Ledger } from '../../services/ledger';
import { transcribePage } from '../../services/model';
import { RefusedFile, type Reading } from '../../services/reading';
import type { StarterDrafts } from '../../services/starter/writer';
import { findIntake, NOTHING_READ, saveProcessing, type MaterialRef } from './materials.intake';
import { awaitsReview, followNotes, saveBank } from './materials.writing';

const WRITE_LIMIT_MS = 3 * 60 * 1000;
const TRANSCRIBE_LIMIT_MS = 3 * 60 * 1000;

export async function queueReading(backend: Backend, ledger: Ledger, material: MaterialRef): Promise<Processing> {
  await backend.jobs.drop(ledger, ['read'], [material.id]);
  await backend.jobs.add(ledger, 'read', { materialId: material.id });
  return saveProcessing(ledger, material, { status: 'extracting', ...NOTHING_READ });
}

async function readUpload(backend: Backend, claim: Claim, material: MaterialRef, upload: Upload, folder: string) {
  const files = await Promise.all(
    upload.files.map(async ({ name }, index) => ({ name, bytes: await backend.files.get(fileKey(folder, index)) })),
  );
  const reading = await backend.reader.read(files, {
    signal: claim.signal,
    onProgress: (pagesRead, pageCount) =>
      claim.report((ledger) => saveProcessing(ledger, material, { pagesRead, pageCount })),
  });
  for (const [name, bytes] of Object.entries(reading.images)) await backend.files.put(imageKey(folder, name), bytes);
  return reading;
}

/** The model's reading of a doubtful page is a better start, but the student still confirms it. */
async function transcribeDoubtful({ model, log }: Backend, claim: Claim, reading: Reading): Promise<NotePage[]> {
  if (!model) return reading.pages;
  const signal = claim.within(TRANSCRIBE_LIMIT_MS);
  const pages = reading.pages.map((page) => ({ ...page }));
  try {
    for (const page of pages.filter(({ needsReview }) => needsReview)) {
      const key = reading.pageImages.find((shown) => shown.page === page.number)?.image.key;
      const image = key && reading.images[key];
      if (image) page.text = (await transcribePage(model, image, signal)) ?? page.text;
    }
  } catch (error) {
    claim.signal.throwIfAborted();
    log.warn({ error }, 'The model could not read a page');
  }
  return pages;
}

/** A bank that the phone wrote from its own text stays, and gains the diagrams. */
async function saveStarterBank(ledger: Ledger, notes: Notes, { questions, labels }: StarterDrafts): Promise<void> {
  const held = await ledger.get('bank', notes.id);
  const textual = isWrittenFrom(held, notes)
    ? held.questions.filter(({ type }) => type !== 'label')
    : placeDrafts(questions, notes, 'built-in');
  await saveBank(ledger, notes, [...textual, ...placeDrafts(labels, notes, 'built-in')], held);
}

const studentsOwn = (notes: Notes | undefined) => (notes?.by === 'student' ? notes : undefined);

async function saveReading(backend: Backend, claim: Claim, material: MaterialRef, reading: Reading): Promise<void> {
  const { id, courseId } = material;
  const { figures, pageImages } = reading;
  const typed = studentsOwn(await new AccountRows(backend.database.orm, claim.data.accountId).get('notes', id));
  const pages = typed?.pages ?? (await transcribeDoubtful(backend, claim, reading));
  const drafts = awaitsReview({ pages })
    ? undefined
    : await backend.starter.write({ pages, figures }, claim.within(WRITE_LIMIT_MS));

  await claim.finish(async (ledger) => {
    const held = await ledger.get('notes', id);
    const notes = studentsOwn(held) ?? { id, courseId, by: 'reader', pages, stamp: serverStamp(held) };
    await ledger.merge([{ table: 'notes', row: notes }]);
    // Text that the student saved in the meantime comes with its own bank.
    if (drafts && studentsOwn(held)?.stamp === typed?.stamp) await saveStarterBank(ledger, notes, drafts);
    const pageCount = Math.max(0, ...reading.pages.map(({ number }) => number));
    await saveProcessing(ledger, material, { status: 'ready', pagesRead: pageCount, pageCount, figures, pageImages });
    await followNotes(backend, ledger, id);
  });
}

function refuse(backend: Backend, claim: Claim, error: Refusal): Promise<void> {
  return claim.finish(async (ledger) => {
    const processing = await ledger.get('processing', claim.materialId);
    if (processing) await saveProcessing(ledger, processing, { status: 'failed', error });
    await followNotes(backend, ledger, claim.materialId);
  });
}

const giveUp = (backend: Backend, claim: Claim) =>
  refuse(backend, claim, { code: 'unreadable', message: 'The server could not finish reading this. Try again.' });

async function run(backend: Backend, claim: Claim): Promise<void> {
  if (!(await claim.takeTurn())) return;
  const rows = new AccountRows(backend.database.orm, claim.data.accountId);
  const intake = await findIntake(rows, claim.materialId);
  if (!intake?.upload) return giveUp(backend, claim);
  const folder = uploadFolder(rows.accountId, intake.id, intake.upload.id);
  backend.starter.warmUp();
  try {
    await saveReading(backend, claim, intake, await readUpload(backend, claim, intake, intake.upload, folder));
  } catch (error) {
    if (error instanceof RefusedFile && !claim.signal.aborted) await refuse(backend, claim, error.refusal);
    else throw error;
  } finally {
    // Images may have been stored just after a deletion swept the folder.
    if ((await findIntake(rows, intake.id))?.upload?.id !== intake.upload.id) await backend.files.removeFolder(folder);
  }
}

export const readJob = (places: number): JobKind => ({ queue: 'read', places, run, giveUp });
