import { FIRST_STAMP } from '@pilfer/shared/sync';
import { createAction, type Action } from '@reduxjs/toolkit';
import { keyOf, type Stored } from './format';
import { TABLES, type Row, type RowName, type Table } from './tables';

export type Tables = { [Name in Table]: Record<string, Row<Name>> };

/** A copy of what is on disk. It changes only after the disk has. */
export type RecordsState = {
  status: 'loading' | 'ready' | 'too-new' | 'unreadable';
  tables: Tables;
  /** The rows that the server lacks, by key. */
  outbox: Record<string, RowName>;
  /** The keys of entries that could not be read. They are left on disk. */
  damaged: string[];
  latestStamp: string;
};

const EMPTY: RecordsState = {
  status: 'loading',
  tables: Object.fromEntries(Object.keys(TABLES).map((table) => [table, {}])) as Tables,
  outbox: {},
  damaged: [],
  latestStamp: FIRST_STAMP,
};

export const recordsLoaded = createAction<{ put: Stored[]; damaged: string[] }>('records/loaded');
export const recordsRefused = createAction<'too-new' | 'unreadable'>('records/refused');
export const recordsChanged = createAction<{ put: Stored[]; removed: RowName[] }>('records/changed');

function changed(state: RecordsState, put: Stored[], removed: RowName[]): RecordsState {
  const tables: Record<Table, Record<string, unknown>> = { ...state.tables };
  const outbox = { ...state.outbox };
  let { latestStamp } = state;
  const writable = (table: Table) =>
    tables[table] === state.tables[table] ? (tables[table] = { ...tables[table] }) : tables[table];

  for (const { table, row, unsent } of put) {
    if (tables[table][row.id] !== row) writable(table)[row.id] = row;
    if (unsent) outbox[keyOf(table, row.id)] = { table, id: row.id };
    else Reflect.deleteProperty(outbox, keyOf(table, row.id));
    if ('stamp' in row && row.stamp > latestStamp) latestStamp = row.stamp;
  }
  for (const { table, id } of removed) {
    Reflect.deleteProperty(writable(table), id);
    Reflect.deleteProperty(outbox, keyOf(table, id));
  }
  return { ...state, tables: tables as Tables, outbox, latestStamp };
}

// Written without Immer, which would walk and freeze a semester of rows at every launch.
export function recordsReducer(state = EMPTY, action: Action): RecordsState {
  if (recordsLoaded.match(action))
    return { ...changed(EMPTY, action.payload.put, []), damaged: action.payload.damaged, status: 'ready' };
  if (recordsRefused.match(action)) return { ...EMPTY, status: action.payload };
  if (recordsChanged.match(action)) return changed(state, action.payload.put, action.payload.removed);
  return state;
}
