import { randomUUID } from 'node:crypto';
import { acceptGrant, requestCode, verifyCode } from '@/features/account/actions';
import { syncOnce } from '@/features/sync/run';
import { createApi } from '@/lib/api/client';
import { commit } from '@/store/records';
import { memoryDisk, openPhone } from './memoryPhone';

export const newAddress = () => `${randomUUID()}@example.com`;

/** A memory phone on a real server. Every signed call passes through `link.carry`, which a test may replace. */
export async function linkedPhone(url, { disk = memoryDisk(), now = undefined } = {}) {
  const link = { calls: [], carry: (_request, deliver) => deliver() };
  const api = (vault) => {
    const real = createApi(url, vault);
    const call = (request) => (link.calls.push(request), link.carry(request, (sent = request) => real.call(sent)));
    return { ...real, call };
  };
  const phone = await openPhone({ disk, now, api });
  const grantFor = async (email) => {
    await phone.dispatch(requestCode(email));
    return phone.dispatch(verifyCode(email, '123456'));
  };
  return {
    ...phone,
    link,
    grantFor,
    signIn: async (email, keepLocal = []) => phone.dispatch(acceptGrant(await grantFor(email), keepLocal)),
    sync: () => phone.dispatch(syncOnce()),
    save: (...writes) => phone.dispatch(commit(() => writes)),
    outbox: () => Object.values(phone.getState().records.outbox),
  };
}
