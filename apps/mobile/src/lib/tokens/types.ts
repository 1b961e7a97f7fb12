import * as z from 'zod';

export const tokensSchema = z.object({ token: z.string(), refreshToken: z.string(), accountId: z.string().optional() });
export type Tokens = z.infer<typeof tokensSchema>;
export const TOKENS_KEY = 'pilfer.tokens';

export type TokenVault = {
  read(): Promise<Tokens | null>;
  /** Null forgets them. */
  write(tokens: Tokens | null): Promise<void>;
};

export const parseTokens = (stored: string | null): Tokens | null =>
  stored === null ? null : tokensSchema.parse(JSON.parse(stored));
