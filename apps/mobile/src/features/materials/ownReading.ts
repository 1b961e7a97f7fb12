import { notesSchema, type NotePage } from '@pilfer/shared/schemas';
import { FIRST_STAMP } from '@pilfer/shared/sync';
import { recogniseLines } from '@/lib/recogniser';
import { commit, discard, readPages, type NotesHead, type Row } from '@/store/records';
import type { Thunk } from '@/store/types';

const READING_FILE = 'own-reading.json';

/** The phone's own reading has the first stamp, so that any other version of the text beats it. */
export const isOwnReading = (notes: NotesHead | undefined) => notes?.stamp === FIRST_STAMP;

/** Reads queued photos on the phone, where it can. It reports no confidence, so every page needs review. */
export const readOnPhone =
  ({ id, courseId, files: queued }: Row<'upload'>): Thunk<Promise<void>> =>
  async (dispatch, getState, { files }) => {
    if (!recogniseLines || queued.some(({ type }) => !type.startsWith('image/'))) return;
    await files.remove(id, READING_FILE);
    if (isOwnReading(getState().records.tables.notes[id])) await dispatch(discard([{ table: 'notes', id }]));
    const pages: NotePage[] = [];
    for (const [at, { key }] of queued.entries()) {
      const uri = await files.uriOf(id, key);
      if (uri === null) return;
      pages.push({ number: at + 1, text: (await recogniseLines(uri)).join('\n'), needsReview: true });
    }
    if (pages.every(({ text }) => text === '') || !getState().records.tables.material[id]) return;
    await files.write(id, READING_FILE, JSON.stringify(pages));
    // As if from the server, which keeps it out of the outbox.
    await dispatch(
      commit(() => [{ table: 'notes', row: { id, courseId, by: 'reader', pages, stamp: FIRST_STAMP } }], 'server'),
    );
  };

/** A material's text, with the phone's reading of each page that the server doubted: it is better at handwriting. */
export const readBestPages =
  (head: NotesHead): Thunk<Promise<NotePage[]>> =>
  async (dispatch, _getState, { files }) => {
    const pages = await dispatch(readPages(head));
    if (!head.needsReview || (await files.uriOf(head.id, READING_FILE)) === null) return pages;
    const own = notesSchema.shape.pages.parse(JSON.parse(await files.readText(head.id, READING_FILE)));
    return pages.map((page) => (page.needsReview ? { ...page, text: own[page.number - 1]?.text || page.text } : page));
  };
