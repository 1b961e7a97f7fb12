import { isWrittenFrom, placeDrafts, reviseBank } from '@pilfer/shared/bank';
import { createGate } from '@pilfer/shared/gate';
import { labelDrafts } from '@pilfer/shared/labels';
import { LIMITS, type Draft, type Figure, type NotePage } from '@pilfer/shared/schemas';
import { writeQuestions } from '@pilfer/shared/writer';
import { commit, readPages, type NotesHead } from '@/store/records';
import type { Thunk } from '@/store/types';

const SLICE_MS = 30;

/** Hands the thread back only when a slice is used up, as each timer costs a frame. */
function createPause() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    since = performance.now();
  };
}

/** The built-in writer's questions for a text and its figures. */
export async function draftsFor(pages: NotePage[], figures: Figure[] = []): Promise<Draft[]> {
  const asked = labelDrafts(figures, pages);
  const gate = asked.length > 0 && createGate(pages);
  const labels = asked.filter((draft) => gate && gate(draft).ok);
  const { questions } = await writeQuestions(pages, { pause: createPause() });
  return [...questions, ...labels];
}

/** Adds to the bank of this version of the notes, unless they have changed since. */
const addToBank = (notes: NotesHead, drafts: Draft[]) =>
  commit(({ state: { records }, stamp }) => {
    if (records.tables.notes[notes.id]?.stamp !== notes.stamp) return [];
    const bank = records.tables.bank[notes.id];
    const questions = [
      ...(isWrittenFrom(bank, notes) ? bank.questions : []),
      ...placeDrafts(drafts, notes, 'built-in'),
    ];
    return [{ table: 'bank', row: reviseBank(notes, questions, bank, stamp()) }];
  });

/** Writes questions for the student's notes that a crash left without any. */
export const writeMissingBanks = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { notes, bank, processing } = getState().records.tables;
  const bare = Object.values(notes).filter(
    (head) => head.by === 'student' && !head.needsReview && !isWrittenFrom(bank[head.id], head),
  );
  await Promise.allSettled(
    bare.map(async (head) => {
      const drafts = await draftsFor(await dispatch(readPages(head)), processing[head.id]?.figures);
      await dispatch(addToBank(head, drafts));
    }),
  );
};

/** Another run of the built-in writer, on the parts covered least. Resolves with how many questions it added. */
export const writeMoreOnPhone =
  (id: string): Thunk<Promise<number>> =>
  async (dispatch, getState) => {
    const { notes, bank } = getState().records.tables;
    const head = notes[id];
    const existing = bank[id]?.questions ?? [];
    const most = Math.min(LIMITS.questionsPerRun, LIMITS.questionsPerMaterial - existing.length);
    if (!head || most <= 0) return 0;
    const { questions } = await writeQuestions(await dispatch(readPages(head)), {
      pause: createPause(),
      existing,
      most,
    });
    if (questions.length > 0) await dispatch(addToBank(head, questions));
    return questions.length;
  };
