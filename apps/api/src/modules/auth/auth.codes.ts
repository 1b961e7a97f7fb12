import { createHmac } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Backend } from '../../backend';
import { emailCodes } from '../../models/account.model';
import { Problem } from '../../utils/problem';

const hashOf = ({ secret }: Backend, email: string, code: string) =>
  createHmac('sha256', secret).update(`code ${email} ${code}`).digest('base64url');

export const hourHasPassed = lt(emailCodes.firstSentAt, sql`now() - interval '1 hour'`);

/** Replaces any earlier code. The reply is the same whether or not the address has an account. */
export async function mailCode(backend: Backend, email: string): Promise<void> {
  const { database, policy, mailer, log } = backend;
  const code = policy.newCode();
  const fresh = {
    hash: hashOf(backend, email, code),
    expiresAt: sql`now() + ${policy.codeMinutes} * interval '1 minute'`,
    triesLeft: policy.codeTries,
  };
  const stored = await database.orm
    .insert(emailCodes)
    .values({ email, ...fresh, sent: 1, firstSentAt: sql`now()` })
    .onConflictDoUpdate({
      target: emailCodes.email,
      set: {
        ...fresh,
        sent: sql`case when ${hourHasPassed} then 1 else ${emailCodes.sent} + 1 end`,
        firstSentAt: sql`case when ${hourHasPassed} then now() else ${emailCodes.firstSentAt} end`,
      },
      setWhere: sql`${hourHasPassed} or ${emailCodes.sent} < ${policy.codesPerHour}`,
    })
    .returning({ sent: emailCodes.sent });
  if (stored.length === 0) {
    throw new Problem(429, 'too-many-codes', 'That is a lot of codes. Use the latest one, or ask again in an hour.');
  }
  await mailer({ to: email, code, minutes: policy.codeMinutes }).catch(async (error: unknown) => {
    log.error({ error }, 'A sign-in code could not be sent');
    // A code that was neither sent nor guessed at is withdrawn, so an outage does not use up the hour's codes.
    await database.orm
      .update(emailCodes)
      .set({ triesLeft: 0, sent: sql`${emailCodes.sent} - 1` })
      .where(
        and(eq(emailCodes.email, email), eq(emailCodes.hash, fresh.hash), eq(emailCodes.triesLeft, fresh.triesLeft)),
      );
    throw new Problem(502, 'mail-failed', 'The e-mail could not be sent. Check the address and try again.');
  });
}

/** One statement both spends the try and checks the code, so guesses sent together gain nothing. */
export async function spendCode(backend: Backend, email: string, code: string): Promise<void> {
  const isRight = sql<boolean>`${emailCodes.hash} = ${hashOf(backend, email, code)}`;
  const [tried] = await backend.database.orm
    .update(emailCodes)
    .set({ triesLeft: sql`case when ${isRight} then 0 else ${emailCodes.triesLeft} - 1 end` })
    .where(and(eq(emailCodes.email, email), gt(emailCodes.triesLeft, 0), gt(emailCodes.expiresAt, sql`now()`)))
    .returning({ isRight, triesLeft: emailCodes.triesLeft });
  if (tried?.isRight) return;
  throw tried?.triesLeft
    ? new Problem(400, 'wrong-code', 'That code is not right. Check the latest e-mail and try again.')
    : new Problem(400, 'expired-code', 'That code no longer works. Ask for a new one.');
}
