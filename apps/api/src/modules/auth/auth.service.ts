import type { Grant } from '@pilfer/shared/schemas';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Backend } from '../../backend';
import { accounts, emailCodes, signIns } from '../../models/account.model';
import { signedOut } from '../../utils/problem';
import { hourHasPassed, spendCode } from './auth.codes';
import { makeAccessToken, makeRefreshToken, readAccessToken, readRefreshToken } from './auth.tokens';

/** Who sent a request. `head` lets a pull with nothing new skip the rows. */
export type Caller = { accountId: string; head: number };

const signInExpiry = ({ policy }: Backend) => sql`now() + ${policy.signInDays} * interval '1 day'`;
const isCurrent = gt(signIns.expiresAt, sql`now()`);

const grantOf = ({ secret, policy }: Backend, signInId: string, turn: number, account: Grant['account']): Grant => ({
  token: makeAccessToken(secret, signInId, policy.tokenSeconds),
  refreshToken: makeRefreshToken(secret, signInId, turn),
  account,
});

export async function signInWithCode(backend: Backend, email: string, code: string): Promise<Grant> {
  await spendCode(backend, email, code);
  return backend.database.transaction(async (tx) => {
    const [account] = await tx
      .insert(accounts)
      .values({ email })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning({ id: accounts.id, email: accounts.email });
    if (!account) throw signedOut();
    const id = crypto.randomUUID();
    await tx.insert(signIns).values({ id, accountId: account.id, expiresAt: signInExpiry(backend) });
    return grantOf(backend, id, 0, account);
  });
}

/**
 * A token stays good until its successor has been used, so a lost reply signs nobody out.
 * One that turns up later than that has been copied, and ends the sign-in.
 */
export async function rotateTokens(backend: Backend, refreshToken: string): Promise<Grant> {
  const claims = readRefreshToken(backend.secret, refreshToken);
  if (!claims) throw signedOut();
  const turn = claims.turn + 1;
  const [account] = await backend.database.orm
    .update(signIns)
    .set({ turn, expiresAt: signInExpiry(backend) })
    .from(accounts)
    .where(and(eq(signIns.id, claims.signInId), eq(accounts.id, signIns.accountId), lte(signIns.turn, turn), isCurrent))
    .returning({ id: accounts.id, email: accounts.email });
  if (account) return grantOf(backend, claims.signInId, turn, account);
  await endSignIn(backend, refreshToken);
  throw signedOut();
}

export async function endSignIn({ database, secret }: Backend, refreshToken: string): Promise<void> {
  const claims = readRefreshToken(secret, refreshToken);
  if (claims) await database.orm.delete(signIns).where(eq(signIns.id, claims.signInId));
}

/** Makes the check that every request passes, with its one query prepared. */
export function createCallerCheck({ database, secret }: Backend): (authorization?: string) => Promise<Caller> {
  const findCaller = database.orm
    .select({ accountId: accounts.id, head: accounts.head })
    .from(signIns)
    .innerJoin(accounts, eq(accounts.id, signIns.accountId))
    .where(eq(signIns.id, sql.placeholder('signInId')))
    .prepare('find_caller');
  return async (authorization = '') => {
    const claims = /^Bearer /i.test(authorization) && readAccessToken(secret, authorization.slice('Bearer '.length));
    const [caller] = claims ? await findCaller.execute(claims) : [];
    if (!caller) throw signedOut();
    return caller;
  };
}

export async function forgetExpired({ database: { orm } }: Backend): Promise<void> {
  await orm.delete(signIns).where(lt(signIns.expiresAt, sql`now()`));
  await orm.delete(emailCodes).where(and(hourHasPassed, lt(emailCodes.expiresAt, sql`now()`)));
}
