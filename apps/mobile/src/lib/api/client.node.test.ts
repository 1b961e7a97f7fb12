import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';
import { expect, test } from 'vitest';
import { createApi } from './client';

const GRANT = { token: 'fresh', refreshToken: 'second', account: { id: randomUUID(), email: 'a@example.com' } };

/** A client with a stale token, on a server that takes only "fresh". `meanwhile` runs before each reply. */
function staleClient(meanwhile = (_url, _held) => {}) {
  const held = { tokens: { token: 'stale', refreshToken: 'first', accountId: 'a' } };
  const urls = [];
  const adapter = async (config) => {
    urls.push(config.url);
    meanwhile(config.url, held);
    if (config.url === '/auth/refresh') return { status: 200, data: GRANT };
    if (config.headers.Authorization === 'Bearer fresh') return { status: 200, data: 'done' };
    throw new AxiosError('refused', undefined, config, null, { status: 401 });
  };
  const vault = { read: async () => held.tokens, write: async (tokens) => void (held.tokens = tokens) };
  return { api: createApi('', vault, { adapter }), held, urls };
}

test('parallel 401s share one refresh', async () => {
  const { api, held, urls } = staleClient();
  expect(await Promise.all(['/a', '/b', '/c'].map((url) => api.call({ url })))).toEqual(['done', 'done', 'done']);
  expect(urls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
  expect(held.tokens).toEqual({ token: 'fresh', refreshToken: 'second', accountId: 'a' });
});

test('a refresh that times out is no sign-out', async () => {
  const { api, held } = staleClient((url) => {
    if (url === '/auth/refresh') throw new AxiosError('slow', 'ECONNABORTED');
  });
  await expect(api.call({ url: '/a' })).rejects.toMatchObject({ kind: 'unreachable' });
  expect(held.tokens.refreshToken).toBe('first');
});

test('a refresh does not undo a sign-out', async () => {
  const { api, held } = staleClient((url, phone) => url === '/auth/refresh' && (phone.tokens = null));
  await expect(api.call({ url: '/a' })).rejects.toMatchObject({ kind: 'signed-out' });
  expect(held.tokens).toBeNull();
});

test('a call is not repeated under another account', async () => {
  const { api, urls } = staleClient(
    (_url, phone) => (phone.tokens = { token: 'fresh', refreshToken: 'x', accountId: 'b' }),
  );
  await expect(api.call({ url: '/a' })).rejects.toMatchObject({ kind: 'signed-out' });
  expect(urls).toEqual(['/a']);
});
