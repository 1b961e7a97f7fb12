import { driver } from './device';
import { createShield } from './shield';

export const shield = createShield(driver);

export { preview } from './device';
export { appIdsOf } from './selection';
export { planInForce } from './shield';
export type {
  ChooseApps,
  Grant,
  InstalledApp,
  Permission,
  Preview,
  Selection,
  SettingsPage,
  Shield,
  ShieldCall,
  ShieldStatus,
} from './types';
