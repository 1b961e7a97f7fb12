import { grantSchema } from '@pilfer/shared/schemas';
import axios, { type AxiosRequestConfig } from 'axios';
import type { Tokens, TokenVault } from '../tokens/types';
import { asCallFailure, CallFailure, signedOut } from './failure';

const TIMEOUT_MS = 15_000;

export type Api = {
  /** A call that needs no account. Resolves with the reply's body. */
  open(request: AxiosRequestConfig): Promise<unknown>;
  /** A call with the bearer token, refreshed once on a 401. Resolves with the reply's body. */
  call(request: AxiosRequestConfig): Promise<unknown>;
  vault: TokenVault;
};

const isUnauthorised = (error: unknown) => error instanceof CallFailure && error.status === 401;

/** A null address is a phone build that names no server. */
export function createApi(baseURL: string | null, vault: TokenVault, config?: AxiosRequestConfig): Api {
  const http = axios.create({ baseURL: baseURL ?? undefined, timeout: TIMEOUT_MS, ...config });
  let refreshing: Promise<Tokens> | null = null;

  async function open(request: AxiosRequestConfig): Promise<unknown> {
    if (baseURL === null) throw new CallFailure('refused', 'This build of the app has no server to sign in to.');
    try {
      return (await http.request<unknown>(request)).data;
    } catch (error) {
      throw asCallFailure(error);
    }
  }

  async function refresh(stale: Tokens): Promise<Tokens> {
    const held = await vault.read();
    // A call that began under one account is never repeated under another.
    if (!held || held.accountId !== stale.accountId) throw signedOut();
    if (held.token !== stale.token) return held;
    const reply = await open({ method: 'POST', url: '/auth/refresh', data: { refreshToken: held.refreshToken } });
    const { token, refreshToken } = grantSchema.parse(reply);
    // The student may have signed out while the reply was on its way.
    if ((await vault.read())?.refreshToken !== held.refreshToken) throw signedOut();
    const fresh = { ...held, token, refreshToken };
    await vault.write(fresh);
    return fresh;
  }

  async function call(request: AxiosRequestConfig): Promise<unknown> {
    const send = ({ token }: Tokens) =>
      open({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });
    const tokens = await vault.read();
    if (!tokens) throw signedOut();
    try {
      return await send(tokens);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
    }
    try {
      refreshing ??= refresh(tokens).finally(() => (refreshing = null));
      return await send(await refreshing);
    } catch (error) {
      throw isUnauthorised(error) ? signedOut() : error;
    }
  }

  return { open, call, vault };
}
