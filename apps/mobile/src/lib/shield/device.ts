import { shieldModule } from '../../../modules/shield';
import { missingDriver } from './drivers/missing';
import { createNativeDriver } from './drivers/native';
import type { Preview } from './types';

export const driver = shieldModule ? createNativeDriver(shieldModule) : missingDriver;
/** Only the browser preview has a pretend phone. */
export const preview = null as Preview | null;
