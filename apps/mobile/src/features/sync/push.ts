import { changeSchema, PUSH_LIMITS } from '@pilfer/shared/schemas';
import { selectSyncOwner } from '@/features/account/selectors';
import { CallFailure } from '@/lib/api/failure';
import { markSent, readPages, type Held } from '@/store/records';
import type { Thunk } from '@/store/types';
import { selectSendable } from './selectors';

/** Well under the server's limit, so that a batch gets through a slow connection in time. */
const BATCH_BYTES = PUSH_LIMITS.bytes / 8;
const TIMEOUT_MS = 60_000;

type Parcel = { held: Held; change: unknown; bytes: number };

/** Null for a row that cannot be read or is not valid, which would make the server refuse its whole batch. */
const parcelOf =
  (held: Held): Thunk<Promise<Parcel | null>> =>
  async (dispatch) => {
    try {
      const row = held.table === 'notes' ? { ...held.row, pages: await dispatch(readPages(held.row)) } : held.row;
      const change = changeSchema.parse({ table: held.table, row });
      return { held, change, bytes: new TextEncoder().encode(JSON.stringify(change)).length };
    } catch {
      return null;
    }
  };

/** Resolves with how many changes the server refused. A refused batch is halved, to find them. */
const send =
  (batch: Parcel[], owner: string): Thunk<Promise<number>> =>
  async (dispatch, getState, { api }) => {
    if (batch.length === 0 || selectSyncOwner(getState()) !== owner) return 0;
    try {
      const changes = batch.map(({ change }) => change);
      await api.call({ method: 'POST', url: '/sync', data: { changes }, timeout: TIMEOUT_MS });
    } catch (error) {
      if (!(error instanceof CallFailure && (error.code === 'invalid' || error.status === 413))) throw error;
      if (batch.length === 1) return 1;
      const half = batch.length >> 1;
      return (await dispatch(send(batch.slice(0, half), owner))) + (await dispatch(send(batch.slice(half), owner)));
    }
    if (selectSyncOwner(getState()) === owner) await dispatch(markSent(batch.map(({ held }) => held)));
    return 0;
  };

/** What is held back stays in the outbox. */
export const pushOutbox =
  (owner: string): Thunk<Promise<{ heldBack: number; sentNotes: boolean }>> =>
  async (dispatch, getState) => {
    let batch: Parcel[] = [];
    let bytes = 0;
    let heldBack = 0;
    let hasNotes = false;
    for (const { table, id } of selectSendable(getState())) {
      const row = getState().records.tables[table][id];
      if (!row) continue;
      const parcel = await dispatch(parcelOf({ table, row } as Held));
      if (!parcel) {
        heldBack += 1;
        continue;
      }
      if (batch.length === PUSH_LIMITS.changes || bytes + parcel.bytes > BATCH_BYTES) {
        heldBack += await dispatch(send(batch, owner));
        [batch, bytes] = [[], 0];
      }
      batch.push(parcel);
      bytes += parcel.bytes;
      hasNotes ||= table === 'notes' || table === 'bank';
    }
    heldBack += await dispatch(send(batch, owner));
    return { heldBack, sentNotes: hasNotes && heldBack === 0 };
  };
