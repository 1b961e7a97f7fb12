import { uploadReplySchema } from '@pilfer/shared/schemas';
import { selectMayUpload } from '@/features/account/selectors';
import { syncRequested } from '@/features/sync/slice';
import { CallFailure } from '@/lib/api/failure';
import { attachFile } from '@/lib/localFile/attach';
import { commit, discard, type Row } from '@/store/records';
import { SaveFailure } from '@/store/records/commit';
import type { AppState, Services, Thunk } from '@/store/types';
import { checkAdmission, materialRow, type NewMaterial } from './actions';
import { readOnPhone } from './ownReading';
import { selectMaterial } from './selectors';
import { uploadMoved } from './slice';

type Upload = Row<'upload'>;
type Source = { uri: string; type: string };

/** Enough for 20 MB on a poor mobile connection. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

async function keepAll(id: string, sources: Source[], { files, newId }: Services): Promise<Upload['files']> {
  const kept: Upload['files'] = [];
  try {
    for (const { uri, type } of sources) {
      const key = `upload-${newId()}`;
      await files.keep(id, key, uri);
      kept.push({ key, type });
    }
  } catch (error) {
    throw new SaveFailure(error);
  }
  return kept;
}

/** A failure here costs nothing, as the server reads the same pages. */
const tryOwnReading =
  (id: string): Thunk =>
  (dispatch, getState) => {
    const upload = getState().records.tables.upload[id];
    if (upload) dispatch(readOnPhone(upload)).catch(() => undefined);
  };

/** Adds a material whose files wait on the phone until they can be uploaded. Resolves with its id. */
export const queueFiles =
  (material: NewMaterial, sources: Source[]): Thunk<Promise<string>> =>
  async (dispatch, getState, services) => {
    checkAdmission(getState(), material);
    const id = services.newId();
    const files = await keepAll(id, sources, services);
    await dispatch(
      commit(({ stamp, now }) => [
        { table: 'upload', row: { id, courseId: material.courseId, files, refusal: null } },
        materialRow(id, material, now, stamp()),
      ]),
    );
    dispatch(tryOwnReading(id));
    return id;
  };

/** Queues new pages in place of those that could not be read. */
export const replaceFiles =
  (id: string, fingerprint: string, sources: Source[]): Thunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    const files = await keepAll(id, sources, services);
    await dispatch(
      commit(({ state, stamp }) => {
        const material = selectMaterial(state, id);
        if (!material) return [];
        return [
          { table: 'material', row: { ...material, fingerprint, stamp: stamp() } },
          { table: 'upload', row: { id, courseId: material.courseId, files, refusal: null } },
        ];
      }),
    );
    dispatch(tryOwnReading(id));
  };

/** Commits the server's account of a material, and asks for the sync that follows its work. */
const takeProcessing =
  (reply: unknown): Thunk<Promise<void>> =>
  async (dispatch) => {
    const row = uploadReplySchema.parse(reply);
    await dispatch(
      commit(({ state }) => (selectMaterial(state, row.id) ? [{ table: 'processing', row }] : []), 'server'),
    );
    dispatch(syncRequested());
  };

const isCurrent = (state: AppState, upload: Upload) => state.records.tables.upload[upload.id] === upload;
const markRefusal = (upload: Upload, refusal: string | null) =>
  commit(({ state }) => (isCurrent(state, upload) ? [{ table: 'upload', row: { ...upload, refusal } }] : []));

const send =
  (upload: Upload): Thunk<Promise<void>> =>
  async (dispatch, getState, { api, files }) => {
    const { id } = upload;
    const material = selectMaterial(getState(), id);
    const form = new FormData();
    form.append('material', JSON.stringify(material));
    for (const [at, { key, type }] of upload.files.entries()) {
      const uri = await files.uriOf(id, key);
      if (uri === null) throw new CallFailure('refused', 'The file is no longer on this phone. Add it again.');
      await attachFile(form, 'files', { uri, type, name: `${at + 1}.${type.split('/')[1]}` });
    }
    const reply = await api.call({
      method: 'POST',
      url: '/materials',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => dispatch(uploadMoved({ id, share: progress })),
    });
    await dispatch(takeProcessing(reply));
    if (!isCurrent(getState(), upload)) return;
    // New pages reuse the image keys of those that they replace.
    await dispatch(
      discard([
        { table: 'picture', id },
        { table: 'upload', id },
      ]),
    );
    await Promise.allSettled(upload.files.map(({ key }) => files.remove(id, key)));
  };

const nextUpload = (state: AppState) =>
  Object.values(state.records.tables.upload).find(
    ({ id, refusal }) => refusal === null && selectMaterial(state, id) && selectMayUpload(state, id),
  );

/** Uploads what may leave the phone, one at a time. Rejects at the first failure that is worth trying again. */
export const drainUploads = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  for (let upload = nextUpload(getState()); upload; upload = nextUpload(getState())) {
    dispatch(uploadMoved({ id: upload.id, share: 0 }));
    try {
      await dispatch(send(upload));
    } catch (error) {
      if (!(error instanceof CallFailure && error.kind === 'refused')) throw error;
      await dispatch(markRefusal(upload, error.message));
    } finally {
      dispatch(uploadMoved(null));
    }
  }
};

/** Sends a refused upload again, or has the server read its stored files again. */
export const retryMaterial =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const upload = getState().records.tables.upload[id];
    if (upload) return dispatch(markRefusal(upload, null));
    return dispatch(takeProcessing(await api.call({ method: 'POST', url: `/materials/${id}/retry` })));
  };

export const askModel =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { api }) =>
    dispatch(takeProcessing(await api.call({ method: 'POST', url: `/materials/${id}/questions` })));
