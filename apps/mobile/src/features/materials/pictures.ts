import { selectMayUpload } from '@/features/account/selectors';
import { CallFailure } from '@/lib/api/failure';
import { commit } from '@/store/records';
import type { AppState, Thunk } from '@/store/types';
import { selectMaterial } from './selectors';

/** The images of a material's label questions and doubtful pages that the phone lacks. */
function missingKeys({ records: { tables } }: AppState, id: string): Set<string> {
  const figures = (tables.bank[id]?.questions ?? []).flatMap((question) =>
    question.type === 'label' ? [question] : [],
  );
  const pages = tables.notes[id]?.needsReview ? (tables.processing[id]?.pageImages ?? []) : [];
  const held = tables.picture[id]?.keys ?? [];
  return new Set([...pages, ...figures].map(({ image }) => image.key).filter((key) => !held.includes(key)));
}

const fetchPicture =
  (id: string, key: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { api, files }) => {
    const body = await api.call({
      url: `/materials/${id}/images/${key}`,
      responseType: 'arraybuffer',
      timeout: 60_000,
    });
    if (!selectMaterial(getState(), id)) return;
    await files.write(id, key, new Uint8Array(body as ArrayBuffer));
    await dispatch(
      commit(({ state }) => {
        const keys = [...(state.records.tables.picture[id]?.keys ?? []), key];
        return [{ table: 'picture', row: { id, courseId: selectMaterial(state, id)?.courseId, keys } }];
      }),
    );
  };

export const fetchPictures = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  for (const id of Object.keys(getState().records.tables.material)) {
    if (!selectMayUpload(getState(), id)) continue;
    for (const key of missingKeys(getState(), id)) {
      await dispatch(fetchPicture(id, key)).catch((error: unknown) => {
        if (!(error instanceof CallFailure && error.kind === 'refused')) throw error;
      });
    }
  }
};

export const pictureUri =
  (id: string, key: string): Thunk<Promise<string | null>> =>
  (_dispatch, _getState, { files }) =>
    files.uriOf(id, key);

/** The file on this phone that shows a page: the photo that awaits upload, or else the server's image of it. */
export function selectPageKey({ records: { tables } }: AppState, id: string, page: number): string | undefined {
  const queued = tables.upload[id]?.files[page - 1];
  if (queued) return queued.key;
  const image = tables.processing[id]?.pageImages.find((held) => held.page === page)?.image;
  return tables.picture[id]?.keys.find((key) => key === image?.key);
}
