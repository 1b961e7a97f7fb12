import * as SecureStore from 'expo-secure-store';
import { parseTokens, TOKENS_KEY, type TokenVault } from './types';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: async () => parseTokens(await SecureStore.getItemAsync(TOKENS_KEY, options)),
  write: (tokens) =>
    tokens
      ? SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), options)
      : SecureStore.deleteItemAsync(TOKENS_KEY, options),
};
