import { entries } from '../entries';
import { parseTokens, TOKENS_KEY, type TokenVault } from './types';

// A browser has no keychain.
export const tokenVault: TokenVault = {
  read: async () => parseTokens(await entries.get(TOKENS_KEY)),
  write: (tokens) => (tokens ? entries.write([[TOKENS_KEY, JSON.stringify(tokens)]]) : entries.remove([TOKENS_KEY])),
};
