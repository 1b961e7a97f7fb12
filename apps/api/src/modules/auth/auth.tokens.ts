import type { KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import * as z from 'zod';

const accessClaims = z.object({ use: z.literal('access'), signInId: z.uuid() });
const refreshClaims = z.object({ use: z.literal('refresh'), signInId: z.uuid(), turn: z.int() });

function claimsOf<Claims>(schema: z.ZodType<Claims>, token: string, secret: KeyObject): Claims | undefined {
  try {
    return schema.parse(jwt.verify(token, secret, { algorithms: ['HS256'] }));
  } catch {
    return undefined;
  }
}

export const makeAccessToken = (secret: KeyObject, signInId: string, seconds: number): string =>
  jwt.sign({ use: 'access', signInId }, secret, { expiresIn: seconds });

/** The same turn always gives the same token, so a reply that was lost can be sent again. */
export const makeRefreshToken = (secret: KeyObject, signInId: string, turn: number): string =>
  jwt.sign({ use: 'refresh', signInId, turn }, secret, { noTimestamp: true });

export const readAccessToken = (secret: KeyObject, token: string) => claimsOf(accessClaims, token, secret);
export const readRefreshToken = (secret: KeyObject, token: string) => claimsOf(refreshClaims, token, secret);
