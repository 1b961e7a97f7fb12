import { grantSchema, type Grant } from '@pilfer/shared/schemas';
import { CallFailure } from '@/lib/api/failure';
import { commit, ONLY, type Row } from '@/store/records';
import type { Thunk } from '@/store/types';
import { selectAccount, selectSignedIn } from './selectors';

const editAccount = (fields: Partial<Row<'account'>>) =>
  commit(({ state }) => {
    const account = selectAccount(state);
    return account ? [{ table: 'account', row: { ...account, ...fields } }] : [];
  });

export const requestCode =
  (email: string): Thunk<Promise<unknown>> =>
  (_dispatch, _getState, { api }) =>
    api.open({ method: 'POST', url: '/auth/code', data: { email } });

export const verifyCode =
  (email: string, code: string): Thunk<Promise<Grant>> =>
  async (_dispatch, _getState, { api }) => {
    const grant = grantSchema.safeParse(await api.open({ method: 'POST', url: '/auth/verify', data: { email, code } }));
    if (!grant.success) throw new Error('The server’s answer could not be read. Try again.');
    return grant.data;
  };

/** Ends a sign-in on the server. Offline that fails unseen, which is safe once the phone holds no token for it. */
export const revoke =
  (refreshToken: string): Thunk =>
  (_dispatch, _getState, { api }) =>
    void api.open({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } }).catch(() => {});

/** Signs the phone in. The materials in `keepLocal` stay off the server. */
export const acceptGrant =
  ({ token, refreshToken, account: { id, email } }: Grant, keepLocal: string[] = []): Thunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const before = selectAccount(getState());
    if (before && before.accountId !== id) throw new Error('This phone holds another account’s data.');
    await api.vault.write({ token, refreshToken, accountId: id });
    const keptLocal = [...(before?.keptLocal ?? []), ...keepLocal];
    const cursor = before?.cursor ?? null;
    await dispatch(
      commit(() => [
        { table: 'account', row: { id: ONLY, accountId: id, email, state: 'signed-in', cursor, keptLocal } },
      ]),
    );
  };

/** The data and the outbox stay, for the same account's next sign-in. */
export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { api }) => {
    await dispatch(editAccount({ state: 'signed-out' }));
    const tokens = await api.vault.read().catch(() => null);
    await api.vault.write(null);
    if (tokens) dispatch(revoke(tokens.refreshToken));
  };

export const markExpired = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (selectSignedIn(getState())) await dispatch(editAccount({ state: 'expired' }));
};

export const uploadKeptMaterials = () => editAccount({ keptLocal: [] });

/** Resolves only once the server has erased the account. */
export const deleteOnServer =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { api }) => {
    try {
      await api.call({ method: 'DELETE', url: '/account' });
    } catch (error) {
      if (error instanceof CallFailure && error.kind === 'signed-out') await dispatch(markExpired());
      throw error;
    }
  };
