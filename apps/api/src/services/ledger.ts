import type { Change, Deletion, SyncedRow, SyncedTable } from '@pilfer/shared/schemas';
import { FIRST_STAMP, isBuried, nextStamp, ownersOf, supersedes } from '@pilfer/shared/sync';
import { and, eq, inArray, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { Database, Orm } from '../config/database';
import { accounts } from '../models/account.model';
import { syncedRows, type RowVersion } from '../models/row.model';
import { signedOut } from '../utils/problem';

const keyOf = (table: SyncedTable, id: string) => `${table} ${id}`;

const versionOf = ({ stamp, by, notesBy, notesStamp, revision }: RowVersion): RowVersion => ({
  stamp,
  by,
  notesBy,
  notesStamp,
  revision,
});

export const serverStamp = (replaced?: { stamp: string }): string =>
  nextStamp(replaced?.stamp ?? FIRST_STAMP, Date.now(), 'server');

/** Reads one account's rows. */
export class AccountRows {
  constructor(
    readonly orm: Orm,
    readonly accountId: string,
  ) {}

  protected within(...conditions: (SQL | undefined)[]) {
    return and(eq(syncedRows.accountId, this.accountId), ...conditions);
  }

  async get<Table extends SyncedTable>(table: Table, id: string): Promise<SyncedRow<Table> | undefined> {
    const [found] = await this.orm
      .select({ body: syncedRows.body })
      .from(syncedRows)
      .where(this.within(eq(syncedRows.id, id), eq(syncedRows.table, table)));
    return found && JSON.parse(found.body);
  }

  async anyDeleted(ids: string[]): Promise<boolean> {
    const deletions = this.within(inArray(syncedRows.id, ids), eq(syncedRows.table, 'deletion'));
    return (await this.orm.$count(syncedRows, deletions)) > 0;
  }
}

/** Writes one account's rows, inside a transaction that holds the account's lock. */
export class Ledger extends AccountRows {
  readonly afterCommit: (() => unknown)[] = [];

  constructor(
    tx: Orm,
    accountId: string,
    private head: number,
  ) {
    super(tx, accountId);
  }

  /** Keeps the changes that win by the shared merge rule, and returns them. */
  async merge(changes: Change[]): Promise<Change[]> {
    const held = await this.versionsOf(changes.flatMap(({ table, row }) => [row.id, ...ownersOf(table, row)]));
    const winners = new Map<string, Change>();
    for (const change of changes) {
      const key = keyOf(change.table, change.row.id);
      if (!supersedes(change.row, held.get(key))) continue;
      held.set(key, change.row);
      winners.set(key, change);
    }
    // `isBuried` asks only whether a deletion exists.
    const deletionOf = (id: string) => held.get(keyOf('deletion', id)) as Deletion | undefined;
    const kept = [...winners.values()].filter((change) => !isBuried(change, deletionOf));
    await this.store(kept);
    return kept;
  }

  /** Removes the rows that these ids own, and returns what went. */
  bury(ids: string[]) {
    const owned = or(inArray(syncedRows.id, ids), inArray(syncedRows.courseId, ids));
    return this.orm
      .delete(syncedRows)
      .where(this.within(owned, notInArray(syncedRows.table, ['session', 'deletion'])))
      .returning({ table: syncedRows.table, id: syncedRows.id, courseId: syncedRows.courseId });
  }

  private async versionsOf(ids: string[]): Promise<Map<string, RowVersion>> {
    const found = await this.orm
      .select({ table: syncedRows.table, id: syncedRows.id, version: syncedRows.version })
      .from(syncedRows)
      .where(this.within(inArray(syncedRows.id, [...new Set(ids)])));
    return new Map(found.map(({ table, id, version }) => [keyOf(table, id), version]));
  }

  private async store(changes: Change[]): Promise<void> {
    if (changes.length === 0) return;
    // Positions follow the clock, so that writes after a restored backup land past every cursor from before it.
    this.head = Math.max(this.head, Date.now() * 1000);
    const values = changes.map(({ table, row }) => {
      const body = JSON.stringify(row);
      return {
        accountId: this.accountId,
        id: row.id,
        table,
        courseId: ownersOf(table, row)[1] ?? null,
        position: ++this.head,
        version: versionOf(row),
        bytes: Buffer.byteLength(body),
        body,
      };
    });
    await this.orm
      .insert(syncedRows)
      .values(values)
      .onConflictDoUpdate({
        target: [syncedRows.accountId, syncedRows.id, syncedRows.table],
        set: {
          courseId: sql`excluded.course_id`,
          position: sql`excluded.position`,
          version: sql`excluded.version`,
          bytes: sql`excluded.bytes`,
          body: sql`excluded.body`,
        },
      });
    await this.orm.update(accounts).set({ head: this.head }).where(eq(accounts.id, this.accountId));
  }
}

/** Runs `work` as one transaction, while nothing else writes to the account. */
export async function withLedger<Result>(
  database: Database,
  accountId: string,
  work: (ledger: Ledger) => Promise<Result>,
): Promise<Result> {
  const { result, afterCommit } = await database.transaction(async (tx) => {
    const [account] = await tx
      .select({ head: accounts.head })
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update');
    if (!account) throw signedOut();
    const ledger = new Ledger(tx, accountId, account.head);
    return { result: await work(ledger), afterCommit: ledger.afterCommit };
  });
  for (const step of afterCommit) await step();
  return result;
}
