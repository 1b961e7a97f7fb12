import { ownersOf } from '@pilfer/shared/sync';
import type { Tables } from './slice';
import type { Held, RowName, Table } from './tables';

const everyRow = (tables: Tables): Held[] =>
  (Object.keys(tables) as Table[]).flatMap((table) =>
    Object.values(tables[table]).map((row) => ({ table, row }) as Held),
  );

/** The rows, held or arriving, that a deletion takes with it. */
export function sweep(tables: Tables, arriving: Held[]): RowName[] {
  const rows = [...everyRow(tables), ...arriving];
  const deleted = new Set(rows.filter(({ table }) => table === 'deletion').map(({ row }) => row.id));
  return rows
    .filter(({ table, row }) => ownersOf(table, row).some((id) => deleted.has(id)))
    .map(({ table, row }) => ({ table, id: row.id }));
}
