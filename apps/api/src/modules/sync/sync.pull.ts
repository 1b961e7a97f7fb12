import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Orm } from '../../config/database';
import { syncedRows } from '../../models/row.model';
import type { Caller } from '../auth/auth.service';

export const PAGE = { rows: 500, bytes: 1024 * 1024 };

/** A cursor from another account, or from past the end of a restored backup, starts again from the beginning. */
function positionOf(cursor: string | undefined, { accountId, head }: Caller): number {
  const [owner, digits = ''] = cursor?.split('.') ?? [];
  return owner === accountId && /^\d+$/.test(digits) && Number(digits) <= head ? Number(digits) : 0;
}

function rowsAfter(orm: Orm, accountId: string, after: number) {
  const { table, body, position, bytes } = syncedRows;
  const next = orm
    .select({ table, body, position, before: sql`sum(${bytes}) over (order by ${position}) - ${bytes}`.as('before') })
    .from(syncedRows)
    .where(and(eq(syncedRows.accountId, accountId), gt(position, after)))
    .orderBy(position)
    .limit(PAGE.rows)
    .as('next');
  return orm.select().from(next).where(lt(next.before, PAGE.bytes)).orderBy(next.position);
}

/** One page, as the JSON text of `pullReplySchema`. */
export async function pullPage(orm: Orm, caller: Caller, cursor: string | undefined): Promise<string> {
  const after = positionOf(cursor, caller);
  const rows = after < caller.head ? await rowsAfter(orm, caller.accountId, after) : [];
  const reached = rows.at(-1)?.position ?? caller.head;
  const changes = rows.map(({ table, body }) => `{"table":"${table}","row":${body}}`);
  return `{"changes":[${changes.join()}],"cursor":"${caller.accountId}.${reached}","more":${reached < caller.head}}`;
}
