import { ShieldError } from '../error';
import type { Driver } from '../types';

/** A phone build without the native module, such as Expo Go. It keeps no plan, so the locks always read as off. */
export const missingDriver: Driver = {
  kind: 'missing',
  read: async () => null,
  write: async () => undefined,
  health: async () => ({
    permission: 'not-asked',
    missing: [],
    stalled: false,
    needsPick: false,
    details: { 'Native module': 'not in this build' },
  }),
  requestPermission: async () => undefined,
  pickApps: () => Promise.reject(new ShieldError('This build of Pilfer cannot lock apps. Studying still works.')),
  openSettings: async () => undefined,
  watch: () => undefined,
};
