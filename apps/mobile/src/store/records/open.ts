import { notesSchema, type NotePage } from '@pilfer/shared/schemas';
import type { Thunk } from '../types';
import { commit, eraseRows } from './commit';
import { decode, keyOf, notesFileOf, RECORD_PREFIX, SALVAGE_PREFIX, type Stored } from './format';
import { recordsChanged, recordsLoaded, recordsRefused } from './slice';
import { sweep } from './sweep';
import { ONLY, type NotesHead } from './tables';

/** Reads the phone's data into the store. Data that is unreadable or too new is left as it is. */
export const openRecords = (): Thunk<Promise<void>> => async (dispatch, getState, services) => {
  const put: Stored[] = [];
  const damaged: string[] = [];
  try {
    for (const entry of await services.entries.readAll(RECORD_PREFIX)) {
      const stored = decode(entry);
      if (stored === 'too-new') return void dispatch(recordsRefused('too-new'));
      if (stored === 'damaged') damaged.push(entry[0]);
      else put.push(stored);
    }
  } catch {
    return void dispatch(recordsRefused('unreadable'));
  }
  dispatch(recordsLoaded({ put, damaged }));

  const swept = sweep(getState().records.tables, []);
  if (swept.length) dispatch(recordsChanged({ put: [], removed: swept }));
  const { tables } = getState().records;
  await Promise.allSettled([
    eraseRows(swept, services),
    dispatch(nameDevice()),
    // Files left by an import or a deletion that was cut short. A damaged entry may still own some.
    services.files.materialIds().then(async (ids) => {
      const owned = (id: string) => tables.material[id] ?? tables.notes[id] ?? damaged.find((key) => key.endsWith(id));
      for (const id of ids.filter((id) => !owned(id))) await services.files.remove(id);
    }),
  ]);
};

const nameDevice =
  (): Thunk<Promise<void>> =>
  (dispatch, _getState, { newId }) =>
    dispatch(
      commit(({ state: { records } }) => {
        if (records.tables.device[ONLY]) return [];
        const onboarded = Object.keys(records.tables.course).length > 0;
        return [{ table: 'device', row: { id: ONLY, deviceId: newId().slice(-10), onboarded } }];
      }),
    );

/** Removes every row and file, and starts again as a new install. */
export const eraseRecords =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { diskTurns, entries, files }) => {
    await diskTurns(async () => {
      const found = [...(await entries.readAll(RECORD_PREFIX)), ...(await entries.readAll(SALVAGE_PREFIX))];
      // The owner goes last, or an erasure cut short would leave rows for the next account to inherit.
      const owner = keyOf('account', ONLY);
      await entries.remove(found.map(([key]) => key).filter((key) => key !== owner));
      for (const id of await files.materialIds()) await files.remove(id);
      await entries.remove([owner]);
      dispatch(recordsLoaded({ put: [], damaged: [] }));
    });
    await dispatch(nameDevice());
  };

export const readPages =
  ({ id, stamp }: NotesHead): Thunk<Promise<NotePage[]>> =>
  async (_dispatch, _getState, { files }) => {
    try {
      return notesSchema.shape.pages.parse(JSON.parse(await files.readText(id, notesFileOf(stamp))));
    } catch (cause) {
      throw new Error('The text of this material could not be read from the phone.', { cause });
    }
  };
