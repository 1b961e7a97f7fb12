import { createLocalDriver } from './drivers/local';

export const { driver, preview } = createLocalDriver(globalThis.localStorage);
