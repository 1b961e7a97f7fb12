import { nextStamp, ownersOf, supersedes } from '@pilfer/shared/sync';
import type { Entry } from '@/lib/entries/types';
import type { AppState, Services, Thunk } from '../types';
import { encode, keyOf, notesFileOf, SALVAGE_PREFIX, type Stored } from './format';
import { recordsChanged, type RecordsState, type Tables } from './slice';
import { isSynced, ONLY, TABLES, type Held, type RowName, type Write } from './tables';
import { sweep } from './sweep';

/** Sees the newest state: no other write runs between it and the disk. Each `stamp()` is later than the last. */
type Build = (tools: { state: AppState; stamp: () => string; now: number }) => Write[];

export class SaveFailure extends Error {
  constructor(cause: unknown) {
    super('That could not be saved. Free some space on this phone and try again.', { cause });
  }
}

/** Drops what was deleted, and what an existing or an earlier-listed version beats. */
function winners(writes: Write[], tables: Tables): Write[] {
  const kept = new Map<string, Write>();
  for (const write of writes) {
    const { table, row } = write;
    const key = keyOf(table, row.id);
    if (isSynced(table) && 'stamp' in row) {
      const rival = kept.get(key)?.row ?? tables[table][row.id];
      if (rival && 'stamp' in rival && !supersedes(row, rival)) continue;
    }
    if (!ownersOf(table, row).some((id) => tables.deletion[id])) kept.set(key, write);
  }
  return [...kept.values()];
}

async function fileAway(write: Write, { files }: Services): Promise<Held> {
  if (write.table !== 'notes') return write;
  const { pages, ...head } = write.row;
  await files.write(head.id, notesFileOf(head.stamp), JSON.stringify(pages));
  return {
    table: 'notes',
    row: { ...head, pageCount: pages.length, needsReview: pages.some((page) => page.needsReview) },
  };
}

async function salvageCopies(put: Stored[], { damaged }: RecordsState, { entries }: Services): Promise<Entry[]> {
  const copies: Entry[] = [];
  for (const key of put.map(({ table, row }) => keyOf(table, row.id)).filter((key) => damaged.includes(key))) {
    if ((await entries.get(SALVAGE_PREFIX + key)) === null)
      copies.push([SALVAGE_PREFIX + key, (await entries.get(key)) ?? '']);
  }
  return copies;
}

/**
 * Saves rows to disk, then to the store. When it resolves they survive a crash; when it rejects the store is unchanged.
 * Rows are written in the order given, and iOS writes them one by one: list what completes a thing last.
 */
export const commit =
  (build: Build, from: 'phone' | 'server' = 'phone'): Thunk<Promise<void>> =>
  (dispatch, getState, services) =>
    services.diskTurns(async () => {
      const state = getState();
      const { tables, status } = state.records;
      if (status !== 'ready') throw new Error('Your data has not been opened.');
      const now = services.now();
      let latest = state.records.latestStamp;
      const stamp = () => (latest = nextStamp(latest, now, tables.device[ONLY]?.deviceId ?? '0'));
      const writes = winners(build({ state, stamp, now }), tables);
      if (!writes.length) return;

      const put: Stored[] = [];
      try {
        for (const write of writes) {
          const held = await fileAway(write, services);
          // A row that would not be read back must not be acknowledged.
          TABLES[held.table].parse(held.row);
          put.push({ ...held, unsent: from === 'phone' && isSynced(held.table) });
        }
        await services.entries.write([...(await salvageCopies(put, state.records, services)), ...put.map(encode)]);
      } catch (error) {
        throw new SaveFailure(error);
      }

      const deletes = put.some(({ table }) => table === 'deletion');
      const swept = deletes ? sweep(tables, put) : [];
      dispatch(recordsChanged({ put, removed: swept }));
      const oldNotes = put.flatMap(({ table, row }) => (table === 'notes' && tables.notes[row.id]) || []);
      // The write has succeeded. Whatever this leaves behind is swept at the next launch.
      await Promise.allSettled([
        eraseRows(swept, services),
        ...oldNotes.map(({ id, stamp }) => services.files.remove(id, notesFileOf(stamp))),
      ]);
    });

export async function eraseRows(rows: RowName[], { entries, files }: Services): Promise<void> {
  await entries.remove(rows.map(({ table, id }) => keyOf(table, id)));
  for (const { table, id } of rows) if (table === 'material') await files.remove(id);
}

/** Removes rows of the tables that never sync. Synced rows go by committing a `deletion`. */
export const discard =
  (rows: RowName[]): Thunk<Promise<void>> =>
  (dispatch, _getState, services) =>
    services.diskTurns(async () => {
      await eraseRows(rows, services);
      dispatch(recordsChanged({ put: [], removed: rows }));
    });

/** Takes rows out of the outbox, unless they have changed since they were sent. */
export const markSent =
  (sent: Held[]): Thunk<Promise<void>> =>
  (dispatch, getState, { diskTurns, entries }) =>
    diskTurns(async () => {
      const { tables } = getState().records;
      const put = sent
        .filter(({ table, row }) => tables[table][row.id] === row)
        .map((held) => ({ ...held, unsent: false }));
      await entries.write(put.map(encode));
      dispatch(recordsChanged({ put, removed: [] }));
    });
