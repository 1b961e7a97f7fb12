import type { Change, Deletion } from '@pilfer/shared/schemas';
import type { Backend } from '../../backend';
import { materialFolder } from '../../services/files';
import { removeFoldersAfter } from '../../services/jobs/sweep';
import { serverStamp, withLedger, type Ledger } from '../../services/ledger';
import { closeIntakes } from '../materials/materials.intake';
import { followNotes } from '../materials/materials.writing';

const isServersOwn = (change: Change) =>
  change.table === 'processing' || (change.table === 'notes' && change.row.by === 'reader');

async function bury(backend: Backend, ledger: Ledger, ids: string[]): Promise<void> {
  const removed = await ledger.bury(ids);
  const materials = removed.flatMap(({ table, id, courseId }) =>
    table === 'material' && courseId !== null ? [{ id, courseId }] : [],
  );
  const materialIds = await closeIntakes(ledger, ids, materials);
  await backend.jobs.drop(ledger, ['read', 'model'], materialIds);
  const folders = materialIds.map((id) => materialFolder(ledger.accountId, id));
  await removeFoldersAfter(backend, ledger, folders);
}

/** The one way in for a phone's edits, whichever route brought them. */
export async function mergeChanges(backend: Backend, ledger: Ledger, changes: Change[]): Promise<void> {
  const winners = await ledger.merge(changes.filter((change) => !isServersOwn(change)));
  const idsIn = (...tables: Change['table'][]) => [
    ...new Set(winners.filter(({ table }) => tables.includes(table)).map(({ row }) => row.id)),
  ];
  const deletedIds = idsIn('deletion');
  if (deletedIds.length > 0) await bury(backend, ledger, deletedIds);
  for (const id of idsIn('notes', 'bank')) await followNotes(backend, ledger, id);
}

export const pushChanges = (backend: Backend, accountId: string, changes: Change[]): Promise<void> =>
  withLedger(backend.database, accountId, (ledger) => mergeChanges(backend, ledger, changes));

/** Works for an id that has not arrived yet, which then never will. */
export const deleteForGood = (backend: Backend, accountId: string, of: Deletion['of'], id: string): Promise<void> =>
  pushChanges(backend, accountId, [{ table: 'deletion', row: { id, of, stamp: serverStamp() } }]);
