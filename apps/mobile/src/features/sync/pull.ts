import { bankSchema, changeSchema, pullReplySchema, questionSchema, type Change } from '@pilfer/shared/schemas';
import * as z from 'zod';
import { selectAccount, selectSyncOwner } from '@/features/account/selectors';
import { commit } from '@/store/records';
import type { Thunk } from '@/store/types';

const TIMEOUT_MS = 60_000;

const looseBankSchema = z.object({
  table: z.literal('bank'),
  row: bankSchema.extend({ questions: z.array(z.unknown()) }),
});

/** A bad change is dropped alone, and so is a bad question in a bank. */
function soundPartOf(item: unknown): Change | [] {
  const whole = changeSchema.safeParse(item).data;
  if (whole) return whole;
  const bank = looseBankSchema.safeParse(item).data?.row;
  if (!bank) return [];
  const questions = bank.questions.filter((question) => questionSchema.safeParse(question).success);
  return changeSchema.safeParse({ table: 'bank', row: { ...bank, questions } }).data ?? [];
}

export const pullChanges =
  (owner: string, fromStart: boolean): Thunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    let since = fromStart ? undefined : (selectAccount(getState())?.cursor ?? undefined);
    let more = true;
    while (more && selectSyncOwner(getState()) === owner) {
      const page = pullReplySchema.safeParse(
        await api.call({ url: '/sync', params: { since }, timeout: TIMEOUT_MS }),
      ).data;
      if (!page) throw new Error('The server’s answer could not be read.');
      const changes = page.changes.flatMap(soundPartOf);
      await dispatch(
        commit(({ state }) => {
          const account = selectAccount(state);
          if (!account || selectSyncOwner(state) !== owner) return [];
          if (account.cursor === page.cursor) return changes;
          // The cursor goes last, so that a write which is cut short fetches the page again.
          return [...changes, { table: 'account', row: { ...account, cursor: page.cursor } }];
        }, 'server'),
      );
      ({ cursor: since, more } = page);
    }
  };
