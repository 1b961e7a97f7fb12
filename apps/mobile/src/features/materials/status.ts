import { isWrittenFrom } from '@pilfer/shared/bank';
import { countOf } from '@pilfer/shared/basics';
import type { Processing } from '@pilfer/shared/schemas';
import { selectMayUpload, selectSignedIn } from '@/features/account/selectors';
import type { AppState } from '@/store/types';
import { isOwnReading } from './ownReading';

export const NO_CONNECTION = 'Waiting for connection';

export type Stage = 'offline' | 'signed-out' | 'kept-local' | 'working' | 'failed' | 'review' | 'empty' | 'ready';
/** `share` is how far the work has got, where that is known. */
export type Status = { stage: Stage; detail: string; share?: number };

function queuedStatus(state: AppState, id: string): Status {
  const { sending, delay } = state.intake;
  if (!state.sync.online) return { stage: 'offline', detail: NO_CONNECTION };
  if (!selectSignedIn(state)) return { stage: 'signed-out', detail: 'Waiting on this phone' };
  if (!selectMayUpload(state, id))
    return { stage: 'kept-local', detail: 'Kept on this phone, so it has not been read' };
  if (sending?.id === id) return { stage: 'working', detail: 'Uploading', share: sending.share };
  return delay === null ? { stage: 'working', detail: 'Waiting its turn' } : { stage: 'offline', detail: delay };
}

function readingStatus(state: AppState, { pagesRead, pageCount }: Processing): Status {
  if (!state.sync.online) return { stage: 'offline', detail: NO_CONNECTION };
  if (!selectSignedIn(state)) return { stage: 'signed-out', detail: 'Uploaded, and waiting for you to sign in' };
  if (pageCount === 0) return { stage: 'working', detail: 'Reading', share: 0 };
  const detail = `Reading page ${Math.min(pagesRead + 1, pageCount)} of ${pageCount}`;
  return { stage: 'working', detail, share: pagesRead / pageCount };
}

/** What is happening to a material's files, or null once they have been read. */
function filesStatus(state: AppState, id: string): Status | null {
  const upload = state.records.tables.upload[id];
  const processing = state.records.tables.processing[id];
  if (upload) return upload.refusal === null ? queuedStatus(state, id) : { stage: 'failed', detail: upload.refusal };
  if (processing?.status === 'extracting') return readingStatus(state, processing);
  return processing?.error ? { stage: 'failed', detail: processing.error.message } : null;
}

/** Where a material has got to on its way to questions. The student's own text outranks the fate of its files. */
export function selectStatus(state: AppState, id: string): Status {
  const notes = state.records.tables.notes[id];
  const bank = state.records.tables.bank[id];
  const files = notes?.by === 'student' ? null : filesStatus(state, id);
  if (isOwnReading(notes) && files?.stage !== 'working') return { stage: 'review', detail: 'Read on this phone' };
  if (files) return files;
  if (!notes) return { stage: 'working', detail: 'Waiting for the phone that added it' };
  if (notes.needsReview) return { stage: 'review', detail: 'Some of this was hard to read' };
  if (!isWrittenFrom(bank, notes)) return { stage: 'working', detail: 'Writing questions' };
  if (bank.questions.length === 0) return { stage: 'empty', detail: 'No questions yet. Add more to the text.' };
  const concepts = new Set(bank.questions.map(({ conceptId }) => conceptId)).size;
  return { stage: 'ready', detail: `${countOf(bank.questions.length, 'question')} · ${countOf(concepts, 'concept')}` };
}
