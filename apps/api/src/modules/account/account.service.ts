import { eq } from 'drizzle-orm';
import type { Backend } from '../../backend';
import { accounts, emailCodes } from '../../models/account.model';
import { removeFoldersAfter } from '../../services/jobs/sweep';
import { withLedger } from '../../services/ledger';

/** Every other table follows by cascade. */
export function eraseAccount(backend: Backend, accountId: string): Promise<void> {
  return withLedger(backend.database, accountId, async (ledger) => {
    await backend.jobs.drop(ledger, ['read', 'model', 'sweep']);
    await removeFoldersAfter(backend, ledger, [accountId]);
    const erased = await ledger.orm.delete(accounts).where(eq(accounts.id, accountId)).returning();
    for (const { email } of erased) await ledger.orm.delete(emailCodes).where(eq(emailCodes.email, email));
  });
}
