import { Platform } from 'react-native';
import { tokenVault } from '../tokens';
import { createApi } from './client';

// The preview is served by the API itself.
const address = process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? '' : null);

export const api = createApi(address, tokenVault);
