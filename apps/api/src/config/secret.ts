import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { secrets } from '../models/secret.model';
import type { Orm } from './database';

/** The key that signs tokens and hashes codes. Made on the first start, in the database, so every process shares it. */
export async function loadSecret(orm: Orm, given: string | undefined): Promise<KeyObject> {
  if (given !== undefined) return createSecretKey(given, 'utf8');
  const [held] = await orm
    .insert(secrets)
    .values({ name: 'tokens', value: randomBytes(32).toString('base64url') })
    .onConflictDoUpdate({ target: secrets.name, set: { name: 'tokens' } })
    .returning();
  if (!held) throw new Error('The secret was not stored');
  return createSecretKey(held.value, 'utf8');
}
