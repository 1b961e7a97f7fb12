import { isWrittenFrom, reviseBank } from '@pilfer/shared/bank';
import type { Bank, Notes, Processing, Question } from '@pilfer/shared/schemas';
import type { Backend } from '../../backend';
import type { Claim } from '../../services/jobs/claim';
import type { JobKind } from '../../services/jobs/workers';
import { AccountRows, serverStamp, type Ledger } from '../../services/ledger';
import { ModelFailure, runModel } from '../../services/model';
import { findIntake, saveIntake, saveProcessing, writingIs } from './materials.intake';

const RUN_LIMIT_MS = 2 * 60 * 60 * 1000;
/** The detail of any other fault may quote the notes. */
const LOGGED_IN_DETAIL: ModelFailure['fault'][] = ['misconfigured', 'unreachable', 'slow', 'garbled', 'nothing-kept'];

export const awaitsReview = ({ pages }: Pick<Notes, 'pages'>) => pages.some((page) => page.needsReview);
export const isWriting = ({ writing }: Processing) => writing.state === 'queued' || writing.state === 'running';
const hasModelQuestions = ({ questions }: Bank) => questions.some(({ writer }) => writer === 'model');

export async function saveBank(ledger: Ledger, notes: Notes, questions: Question[], held: Bank | undefined) {
  await ledger.merge([{ table: 'bank', row: reviseBank(notes, questions, held, serverStamp(held)) }]);
}

export async function queueModelRun(backend: Backend, ledger: Ledger, notes: Notes): Promise<Processing> {
  await saveIntake(ledger, notes, { modelledStamp: notes.stamp });
  await backend.jobs.add(ledger, 'model', { materialId: notes.id });
  return saveProcessing(ledger, notes, writingIs('queued'));
}

/** Drops a run on text that has since changed, and gives each version of the text one run once it has a bank. */
export async function followNotes(backend: Backend, ledger: Ledger, id: string): Promise<void> {
  const modelledStamp = (await findIntake(ledger, id))?.modelledStamp;
  if (!modelledStamp && !backend.model) return;
  const notes = await ledger.get('notes', id);
  if (!notes || notes.stamp === modelledStamp) return;
  if (modelledStamp) {
    await backend.jobs.drop(ledger, ['model'], [id]);
    await saveIntake(ledger, notes, { modelledStamp: null });
    await saveProcessing(ledger, notes, writingIs('none'));
  }
  if (!backend.model || awaitsReview(notes) || (await ledger.get('processing', id))?.status === 'extracting') return;
  const bank = await ledger.get('bank', id);
  if (isWrittenFrom(bank, notes) && !hasModelQuestions(bank)) await queueModelRun(backend, ledger, notes);
}

/** Keeps any questions that joined the bank while the model worked. */
async function saveRun(ledger: Ledger, notes: Notes, startedFrom: Bank, written: Question[]): Promise<void> {
  const held = await ledger.get('bank', notes.id);
  const known = new Set(startedFrom.questions.map(({ id }) => id));
  const joined = held?.questions.filter(({ id }) => !known.has(id)) ?? [];
  await saveBank(ledger, notes, [...written, ...joined], held);
}

function endRun(claim: Claim, outcome: Pick<Processing, 'writing'>): Promise<void> {
  return claim.finish(async (ledger) => {
    const processing = await ledger.get('processing', claim.materialId);
    if (processing) await saveProcessing(ledger, processing, outcome);
  });
}

function giveUp({ log }: Backend, claim: Claim, error: unknown): Promise<void> {
  if (!(error instanceof ModelFailure))
    return endRun(claim, writingIs('failed', 'The questions could not be written. Try again.'));
  const { fault, detail, message } = error;
  log.warn({ fault, ...(LOGGED_IN_DETAIL.includes(fault) && { detail }) }, 'A run of the model failed');
  return endRun(claim, writingIs('failed', message));
}

async function run(backend: Backend, claim: Claim): Promise<void> {
  if (!(await claim.takeTurn())) return;
  const rows = new AccountRows(backend.database.orm, claim.data.accountId);
  const notes = await rows.get('notes', claim.materialId);
  const bank = await rows.get('bank', claim.materialId);
  if (!backend.model || !notes || !isWrittenFrom(bank, notes)) return endRun(claim, writingIs('none'));

  const writing = writingIs('running').writing;
  await claim.save((ledger) => saveProcessing(ledger, notes, { writing }));
  const onProgress = (done: number, total: number) => {
    Object.assign(writing, { done, total });
    claim.report((ledger) => saveProcessing(ledger, notes, { writing }));
  };
  try {
    const written = await runModel(
      backend.model,
      { notes, bank, more: hasModelQuestions(bank) },
      { signal: claim.within(RUN_LIMIT_MS), owner: rows.accountId, onProgress },
    );
    await claim.finish(async (ledger) => {
      await saveRun(ledger, notes, bank, written);
      await saveProcessing(ledger, notes, { writing: { ...writing, state: 'done', done: writing.total } });
    });
  } catch (error) {
    if (error instanceof ModelFailure && !error.retryable && !claim.signal.aborted) await giveUp(backend, claim, error);
    else throw error;
  }
}

export const modelJob = (places: number): JobKind => ({ queue: 'model', places, run, giveUp });
